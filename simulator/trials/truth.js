// Scores what the phones believe against what the simulator knows, with no codec or export in between.
import { getInput } from '#core/input'
import { getProfile } from '#core/profile'
import { solveTrackLatencies } from '#core/sound-check'
import { msToFrames } from '#core/utils'

const PROBES = 25
// A gap's place is known only to within a buffer or two.
const NEAR_GAP_FRAMES = msToFrames(400)

export const idOf = phone => getProfile(phone.state()).deviceId
export const spreadOf = values => values.length > 0 ? Math.max(...values) - Math.min(...values) : 0

/** The take time of a frame. At a gap it is the time after the gap. */
export function takeMsAt (timeMap, frame) {
  const index = Math.min(timeMap.length - 2, timeMap.findLastIndex(point => point[0] <= frame))
  const [[fromFrame, fromMs], [toFrame, toMs]] = timeMap.slice(index)
  return fromMs + (frame - fromFrame) / (toFrame - fromFrame) * (toMs - fromMs)
}

export const gapFramesOf = timeMap =>
  timeMap.filter(([frame], index) => frame === timeMap[index - 1]?.[0]).map(([frame]) => frame)

/**
 * Call before a take. It notes where each track starts among the microphone's frames, on every launch of every phone.
 * @returns {(take: object, track: object) => { phone: object, firstFrame: number, roomMsAt: (frame: number) => number
 *   }}
 */
export function watchTracks (world) {
  const starts = []
  function watch (phone) {
    const { input, timing } = phone.app.services
    const { follow } = timing
    let latest = null
    input.onBuffer((samples, firstFrame) => {
      if (firstFrame > 0) return
      const opening = phone.truth.openings.at(-1)
      // After a change of route the app counts from zero, while the simulator counts on.
      latest = { opening, base: opening === latest?.opening ? opening.frames - samples.length : 0 }
    })
    timing.follow = track => {
      const { opening, base } = latest ?? { opening: phone.truth.openings.at(-1), base: 0 }
      const roomMsAt = frame => opening.roomMsOfFrame(base + track.firstFrame + frame)
      const truth = { phone, firstFrame: track.firstFrame, roomMsAt }
      const ids = { deviceId: idOf(phone), opening: getInput(phone.state()).opening }
      starts.push({ ...ids, atHostMs: track.startAtHostMs, truth })
      return follow(track)
    }
  }
  for (const phone of world.phones) {
    watch(phone)
    phone.onAppChange(() => phone.isRunning() && watch(phone))
  }
  return (take, track) => {
    const own = starts.filter(start => start.atHostMs === take.startAtHostMs && start.deviceId === track.deviceId)
    // Version 1.0.0 had one track a phone, which named no opening.
    return own.findLast(start => track.opening === undefined || start.opening === track.opening)?.truth
  }
}

/**
 * How late each track plays against the room's time, at the same few moments of the take. NaN where it has no audio.
 * @param {{ timeMap: number[][], latencyMs: number, roomMsAt: (frame: number) => number }[]} tracks
 * @returns {number[][]} by moment, then by track
 */
export function errorsOf (tracks, durationMs) {
  return Array.from({ length: PROBES }, (_, probe) => tracks.map(({ timeMap, latencyMs, roomMsAt }) => {
    const frame = Math.round(msToFrames(durationMs * (probe + 0.5) / PROBES - timeMap[0][1]))
    const isNearGap = gapFramesOf(timeMap).some(gap => Math.abs(gap - frame) < NEAR_GAP_FRAMES)
    if (frame < 0 || frame >= timeMap.at(-1)[0] || isNearGap) return NaN
    return takeMsAt(timeMap, frame) - latencyMs - roomMsAt(frame)
  }))
}

/** The furthest that any two of these tracks lie apart, in ms. */
export const worstPairOf = (tracks, durationMs) =>
  Math.max(...errorsOf(tracks, durationMs).map(errorsMs => spreadOf(errorsMs.filter(Number.isFinite))))

/** Among the phones that would be called in sync now: how many, and how far apart any two really are, in ms. */
export function scoreSoundCheck ({ phones }) {
  const hearings = Object.fromEntries(phones.map(phone => [idOf(phone), phone.app.services.timing.marks()]))
  const solved = solveTrackLatencies({ hearings }, phones.map(phone => ({
    deviceId: idOf(phone),
    opening: getInput(phone.state()).opening,
    ...phone.app.services.input.describe(),
    timing: 'fitted'
  })))
  const errorsMs = phones.flatMap((phone, index) => {
    const frame = phone.truth.openings.at(-1).frames - 1
    const heardAtMs = phone.app.services.timing.fitFrames()(frame) - solved[index].latencyMs
    return solved[index].soundChecked ? [heardAtMs - phone.truth.roomMsOfFrame(frame)] : []
  })
  return { checked: errorsMs.length, errorMs: spreadOf(errorsMs) }
}
