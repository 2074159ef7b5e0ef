import { SAMPLE_RATE, msToFrames } from '#core/utils'
import { createDesk } from './desk.js'
import { connectSource, startAtFrame } from './graph.js'
import { levelAt, loadLiveBlock } from './live-block.js'

// Blocks start short, so that sound comes soon, and double up to the longest.
const FIRST_BLOCK_FRAMES = msToFrames(400)
const LONGEST_BLOCK_FRAMES = msToFrames(2000)
const AHEAD_FRAMES = msToFrames(3000)
const START_LEAD_FRAMES = msToFrames(40)
const RELOAD_FRAMES = msToFrames(250)
const FEED_MS = 100

/**
 * One spell of playing, from Play or a seek until it is stopped or the take ends. All tracks are scheduled
 * together, block by block, on the audio clock; a block that comes late moves them all alike.
 * @param {{ readers: object[], mix: object[], endFrame: number, loop: null | object }} session is read afresh for
 *   each block; a loop is `{ fromFrame, toFrame }`
 */
export function startPlayback ({ context, clock, output, session, fromFrame, onEnd, onError }) {
  const desk = createDesk({ context, clock, output })
  let blocks = [] // scheduled and not yet over, in order: { fromFrame, frames, atFrame, sources, levels }
  let last = null // the latest of them, kept when it is over
  let isLoading = false
  let isStopped = false

  const nowFrame = () => Math.round(context.currentTime * SAMPLE_RATE)
  const endsAt = block => block.atFrame + block.frames
  const takeEndOf = block => block.fromFrame + block.frames
  const followerOf = block => takeEndOf(block) === session.loop?.toFrame ? session.loop.fromFrame : takeEndOf(block)

  function nextSpan () {
    const { loop, endFrame } = session
    const from = last ? followerOf(last) : fromFrame
    const limit = from < loop?.toFrame ? loop.toFrame : endFrame
    const longest = Math.min(LONGEST_BLOCK_FRAMES, last ? 2 * last.longest : FIRST_BLOCK_FRAMES)
    const frames = Math.min(longest, limit - from)
    return { fromFrame: from, frames, longest, fadesIn: !last || last.fadesOut, fadesOut: from + frames === limit }
  }

  function schedule (span, tracks) {
    // A member may have left the take while the block was loading.
    const present = tracks.filter(({ deviceId }) => desk.channel(deviceId))
    const sources = present.map(({ deviceId, buffer }) => connectSource(context, desk.channel(deviceId), buffer))
    const atFrame = Math.max(last ? endsAt(last) : 0, nowFrame() + START_LEAD_FRAMES)
    for (const source of sources) startAtFrame(source, atFrame)
    // A late source does not catch up, so a stall among those starts would leave the tracks apart.
    if (nowFrame() > atFrame) return stopSources({ sources }, 0)
    // Timers stop on a locked Android, but audio events go on.
    if (sources.length > 0) sources[0].onEnded = clock.wake
    const levels = new Map(tracks.map(track => [track.deviceId, track.levels]))
    last = { ...span, atFrame, sources, levels }
    blocks.push(last)
  }

  async function load (span) {
    const after = last
    isLoading = true
    const tracks = await loadLiveBlock(context, session.readers, span)
    isLoading = false
    if (isStopped) return
    if (last === after && nextSpan().fromFrame === span.fromFrame) schedule(span, tracks)
    feed()
  }

  function feed () {
    const now = nowFrame()
    blocks = blocks.filter(block => endsAt(block) > now)
    if (isLoading || (last && endsAt(last) - now > AHEAD_FRAMES)) return
    const span = nextSpan()
    if (span.frames > 0) load(span).catch(onError)
    else if (blocks.length === 0) onEnd()
  }

  // Disconnecting a source as well would keep it, and its audio, for good.
  function stopSources ({ sources }, atSeconds) {
    for (const source of sources) source.stop(atSeconds)
  }

  desk.setMix(session.mix)
  const stopFeeding = clock.every(FEED_MS, feed)
  feed()

  return {
    setMix: desk.setMix,

    /** Loads again what has not begun to sound, after a change to the loop or the tracks. */
    replan () {
      const keepUntil = nowFrame() + RELOAD_FRAMES
      const kept = blocks.filter((block, index) => index === 0 || block.atFrame <= keepUntil)
      for (const block of blocks.slice(kept.length)) stopSources(block, 0)
      blocks = kept
      last = kept[kept.length - 1] ?? last
      feed()
    },

    positionFrame () {
      const now = nowFrame()
      const block = blocks.find(block => endsAt(block) > now)
      if (block) return block.fromFrame + Math.max(0, now - block.atFrame)
      return last ? takeEndOf(last) : fromFrame
    },

    /** A member's peak at the playhead, before its fader. */
    level (deviceId) {
      const now = nowFrame()
      const block = blocks.find(block => endsAt(block) > now)
      return block ? levelAt(block.levels.get(deviceId), now - block.atFrame) : 0
    },

    stop () {
      isStopped = true
      stopFeeding()
      const silentAtSeconds = desk.close()
      for (const block of blocks) stopSources(block, silentAtSeconds)
    }
  }
}
