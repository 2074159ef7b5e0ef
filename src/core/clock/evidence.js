import { redrawTimeMap, trimTimeMap } from '#core/time-map'
import { createEmitter, msToFrames } from '#core/utils'
import { createArrivals } from './arrivals.js'
import { sameClock } from './epochs.js'
import { fitMicrophone } from './microphone-fit.js'
import { createPingHistory } from './pings.js'
import { placeMark, timingLines } from './timing-file.js'

const KEPT_FRAMES = msToFrames(300 * 1000)
const BATCH_FRAMES = msToFrames(1000)
// By then all the evidence that bears on a mark is in, and the oldest of it is about to go.
const MARK_SETTLES_FRAMES = msToFrames(200 * 1000)
const SETTLE_TOGETHER_FRAMES = msToFrames(60 * 1000)
export const MAX_MARKS = 120
// A running track's time map is redrawn from its newest audio alone, to keep that turn short.
const LIVE_BATCHES = 90

/**
 * The last few minutes of pings and buffer arrivals, the fits that they give now, and their feed to a timing file.
 * @param {{ isHost: () => boolean, ownClockId: () => string }} phone the clock is the one that stamps the buffers
 */
export function createEvidence ({ isHost, ownClockId }) {
  const arrivals = createArrivals()
  const microphoneLines = createEmitter()
  const pinged = createEmitter()
  let pings = createPingHistory(null)
  let batches = []
  let marks = []
  let batchEndFrame = BATCH_FRAMES
  let opening = 0

  const hostClocks = () => isHost() ? sameClock(ownClockId()) : pings.fit()
  const fitRecent = (count = batches.length) => fitMicrophone([...batches.slice(-count), arrivals.peek()])

  /** The function from a frame of this opening to host time, or null while either fit is missing. */
  function fitFrames () {
    const hostClock = hostClocks()?.on()
    const microphone = fitRecent()
    return hostClock && microphone ? frame => hostClock.toHostMs(microphone.localMsAt(frame)) : null
  }

  function settleMarks (beforeFrame = Infinity) {
    if (!marks.some(mark => mark.frame < beforeFrame)) return
    const fits = [hostClocks(), fitRecent()]
    const settle = mark => ({ label: mark.label, atHostMs: placeMark(mark, ...fits).atHostMs })
    marks = marks.map(mark => mark.frame < beforeFrame ? settle(mark) : mark)
  }

  function closeBatch () {
    const batch = arrivals.take()
    if (batch.length === 0) return
    batchEndFrame = batch[batch.length - 2] + BATCH_FRAMES
    batches.push(batch)
    while (batches[0][0] < batch[0] - KEPT_FRAMES) batches.shift()
    microphoneLines.emit(timingLines.arrivals, batch)
    const settledFrame = batch[0] - MARK_SETTLES_FRAMES
    if (marks.some(mark => mark.frame < settledFrame)) settleMarks(settledFrame + SETTLE_TOGETHER_FRAMES)
  }

  function addBuffer (firstFrame, endFrame, capturedAtMs) {
    if (firstFrame === 0) {
      closeBatch()
      settleMarks()
      batches = []
      batchEndFrame = BATCH_FRAMES
      opening++
    }
    arrivals.add(endFrame, capturedAtMs)
    if (endFrame >= batchEndFrame) closeBatch()
  }

  /** Pings from before this phone's clock broke say nothing of the offset after it. */
  function pingsOn (ownId) {
    if (pings.ownClockId !== ownId) {
      settleMarks()
      pings = createPingHistory(ownId)
    }
    return pings
  }

  /** @param {{ ownId: string, hostId: string }} clocks the two that the pings ran between */
  function addRound (round, { ownId, hostId }) {
    pingsOn(ownId).add(hostId, round)
    pinged.emit(ownId, { clockId: hostId, rounds: [round] })
  }

  /** Takes back the pings of an earlier launch on the same clock. */
  function restore (ownId, epochs) {
    pingsOn(ownId).merge(epochs)
    for (const epoch of epochsOn(ownId)) pinged.emit(ownId, epoch)
  }

  const epochsOn = ownId => pings.ownClockId === ownId ? pings.epochs() : []
  const hostClocksOn = ownId => isHost() ? sameClock(ownId) : pings.ownClockId === ownId ? pings.fit() : null

  function addMark (label, frame) {
    const mark = { label, frame, clockId: hostClocks().on().clockId }
    marks = [...marks, mark].slice(-MAX_MARKS)
    microphoneLines.emit(timingLines.mark, mark)
  }

  function placeMarks () {
    const fits = marks.some(mark => 'frame' in mark) ? [hostClocks(), fitRecent()] : []
    return marks.map(mark => placeMark(mark, ...fits))
  }

  function forgetRoom () {
    pings = createPingHistory(null)
    marks = []
  }

  /** The evidence for one track, which starts at this frame of the present opening. */
  function follow ({ startAtHostMs, firstFrame }) {
    const followed = opening
    const ownId = ownClockId()
    let writtenClockId = null
    let pending = [
      timingLines.head({ startAtHostMs, firstFrame, isHost: isHost(), ownClockId: ownId }),
      ...batches.map(timingLines.arrivals),
      ...marks.map(timingLines.mark)
    ]

    function addEpoch (pingedOn, epoch) {
      if (pingedOn !== ownId) return
      pending.push(
        epoch.clockId === writtenClockId ? epoch.rounds.map(timingLines.round).join('') : timingLines.epoch(epoch)
      )
      writtenClockId = epoch.clockId
    }

    for (const epoch of epochsOn(ownId)) addEpoch(ownId, epoch)
    const stops = [
      pinged.on(addEpoch),
      // Another opening counts its frames from zero again.
      microphoneLines.on((toLine, value) => { if (opening === followed) pending.push(toLine(value)) })
    ]

    return {
      ownClockId: ownId,
      /** What to append to the track's timing file. */
      drain () {
        closeBatch()
        const text = pending.join('')
        pending = []
        return text
      },
      /** Carries what was drawn before on to this frame. Without the host's clock it goes on at the nominal rate. */
      redraw (drawn, frameCount) {
        const fit = opening === followed && hostClocksOn(ownId)
        if (!fit) return { ...drawn, timeMap: trimTimeMap(drawn.timeMap, frameCount), isRough: drawn.clockId !== null }
        const { clockId, toHostMs } = fit.on()
        const microphone = fitRecent(LIVE_BATCHES)
        const localMsAt = frame => microphone.localMsAt(firstFrame + frame)
        const timeMap = redrawTimeMap(drawn.timeMap, {
          msAt: frame => toHostMs(localMsAt(frame)) - startAtHostMs,
          gaps: microphone.gaps.map(({ frame, ms }) => ({ frame: frame - firstFrame, ms })),
          frameCount,
          isNewClock: clockId !== drawn.clockId
        })
        const wasMissed = drawn.clockId === null && frameCount > LIVE_BATCHES * BATCH_FRAMES
        return { clockId, timeMap, isRough: drawn.isRough || wasMissed || fit.isRoughAt(localMsAt(frameCount)) }
      },
      stop () {
        for (const stop of stops) stop()
      }
    }
  }

  return {
    addBuffer,
    addRound,
    restore,
    addMark,
    placeMarks,
    hostClocks,
    hostClocksOn,
    epochsOn,
    fitFrames,
    forgetRoom,
    follow
  }
}
