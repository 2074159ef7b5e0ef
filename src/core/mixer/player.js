import { createEmitter, createQueue, framesToMs, msToFrames } from '#core/utils'
import { startPlayback } from './playback.js'
import { connectSoftClipper } from './soft-clipper.js'

// A context is costly to make, so it outlasts a short pause. On leaving, it stays only for the fade-out.
const KEEP_AFTER_PAUSE_MS = 10000
const KEEP_AFTER_CLOSE_MS = 100

/** The system would not give the app its sound, as iOS does during a call. */
export class SoundRefused extends Error {}

const toFrame = ms => Math.round(msToFrames(ms))

/** Plays the open take. The playhead and the meters are read from here each frame, and never enter the store. */
export function createPlayer ({ audio, clock, crashReports }) {
  const stopped = createEmitter()
  const inTurn = createQueue() // the context's own calls may overtake each other
  const session = { readers: [], mix: [], endFrame: 0, loop: null }
  let engine = null // { context, output }
  let playback = null
  let restFrame = 0
  let awaitsLoopEnd = false
  let wish = null // the latest call of play(), until a pause
  let cancelRelease = () => {}

  const positionFrame = () => playback?.positionFrame() ?? restFrame

  function halt () {
    restFrame = positionFrame()
    playback?.stop()
    playback = null
  }

  function begin () {
    const { loop, endFrame } = session
    if (restFrame >= Math.min(endFrame, loop?.toFrame ?? endFrame)) restFrame = loop?.fromFrame ?? 0
    playback = startPlayback({ ...engine, clock, session, fromFrame: restFrame, onEnd: () => end(null), onError: end })
  }

  function end (error) {
    pause()
    // With A set, the playhead waits at the end, so that B can be set there.
    if (!error && !awaitsLoopEnd) restFrame = 0
    stopped.emit(error)
  }

  async function wakeEngine () {
    await audio.setPlaying(true).catch(cause => { throw new SoundRefused(cause.message, { cause }) })
    if (!engine) {
      const context = audio.createContext()
      engine = { context, output: connectSoftClipper(context) }
    }
    await engine.context.resume()
  }

  function play () {
    if (wish) return
    const thisWish = wish = {}
    cancelRelease()
    inTurn(wakeEngine).then(() => wish === thisWish && begin()).catch(error => wish === thisWish && end(error))
  }

  function pause () {
    if (!wish) return
    wish = null
    halt()
    releaseAfter(KEEP_AFTER_PAUSE_MS)
  }

  function releaseAfter (ms) {
    cancelRelease()
    cancelRelease = clock.after(ms, () => inTurn(releaseEngine).catch(crashReports.report))
  }

  // Closing frees the sources that were stopped before their start, and lets the phone's audio hardware rest.
  async function releaseEngine () {
    const context = engine?.context
    engine = null
    await context?.close()
    await audio.setPlaying(false)
  }

  function seek (positionMs) {
    const wasPlaying = playback !== null
    halt()
    restFrame = Math.max(0, Math.min(session.endFrame, toFrame(positionMs)))
    if (wasPlaying && restFrame === session.endFrame && !session.loop) end(null)
    else if (wasPlaying) begin()
  }

  return {
    play,
    pause,
    seek,
    /** `listener(error)` is called when playing ends by itself; the error is null at the end of the take. */
    onStop: stopped.on,
    positionMs: () => framesToMs(positionFrame()),

    /** A member's peak at the playhead, after their trim and fader; 1 is full scale. */
    level (deviceId) {
      const gain = session.mix.find(strip => strip.deviceId === deviceId)?.gain
      return playback && gain ? playback.level(deviceId) * gain : 0
    },

    close () {
      pause()
      releaseAfter(KEEP_AFTER_CLOSE_MS)
      Object.assign(session, { readers: [], loop: null })
      restFrame = 0
    },

    setReaders (readers, durationMs) {
      Object.assign(session, { readers, endFrame: toFrame(durationMs) })
      playback?.replan()
    },

    setMix (mix) {
      session.mix = mix
      playback?.setMix(mix)
    },

    /** @param {null | { fromMs: number, toMs: number | null }} loop */
    setLoop (loop) {
      awaitsLoopEnd = loop?.toMs === null
      session.loop = loop?.toMs ? { fromFrame: toFrame(loop.fromMs), toFrame: toFrame(loop.toMs) } : null
      if (session.loop) seek(loop.fromMs)
      else playback?.replan()
    }
  }
}
