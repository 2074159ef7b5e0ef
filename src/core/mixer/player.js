import { createEmitter, createQueue, framesToMs, msToFrames } from '#core/utils'
import { startPlayback } from './playback.js'
import { connectSoftClipper } from './soft-clipper.js'

// A context is costly to make, so it outlasts a short pause. On leaving, it stays only for the fade-out.
const KEEP_AFTER_PAUSE_MS = 10000
const KEEP_AFTER_CLOSE_MS = 100

const toFrame = ms => Math.round(msToFrames(ms))

/** Plays the open take. The playhead and the meters are read from here each frame, and never enter the store. */
export function createPlayer ({ audio, clock, crashReports }) {
  const stopped = createEmitter()
  const inTurn = createQueue() // the context's own calls may overtake each other
  const session = { readers: [], mix: [], endFrame: 0, loop: null }
  let engine = null // { context, output }
  let playback = null
  let restFrame = 0
  let wish = null // the latest call of play(), until a pause
  let cancelRelease = () => {}

  const positionFrame = () => playback?.positionFrame() ?? restFrame

  function halt () {
    restFrame = positionFrame()
    playback?.stop()
    playback = null
  }

  function begin () {
    if (restFrame >= session.endFrame) restFrame = session.loop?.fromFrame ?? 0
    playback = startPlayback({ ...engine, clock, session, fromFrame: restFrame, onEnd: () => end(null), onError: end })
  }

  function end (error) {
    pause()
    if (!error) restFrame = 0
    stopped.emit(error)
  }

  async function wakeEngine () {
    await audio.setPlaying(true)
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

    /** A track's peak at the playhead, after its fader; 1 is full scale. */
    level: trackId => playback ? playback.level(trackId) * (session.mix.find(strip => strip.trackId === trackId)?.gain ?? 0) : 0,

    close () {
      pause()
      releaseAfter(KEEP_AFTER_CLOSE_MS)
      Object.assign(session, { readers: [], loop: null })
      restFrame = 0
    },

    setTracks (readers, durationMs) {
      Object.assign(session, { readers, endFrame: toFrame(durationMs) })
      playback?.replan()
    },

    setMix (mix) {
      session.mix = mix
      playback?.setMix(mix)
    },

    /** @param {null | { fromMs: number, toMs: number }} loop */
    setLoop (loop) {
      session.loop = loop && { fromFrame: toFrame(loop.fromMs), toFrame: toFrame(loop.toMs) }
      if (loop) seek(loop.fromMs)
      else playback?.replan()
    }
  }
}
