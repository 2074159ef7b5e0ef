import { SAMPLE_RATE, framesToMs } from '#core/utils'

// An interrupted output never reports the end of its sound.
const END_OVERDUE_MS = 1000
// The caller chose its moment to stay clear of a take, so a sound held up for longer is dropped.
const START_OVERDUE_MS = 150

/** Plays short sounds through one output, which runs for as long as anyone needs it. */
export function createSpeaker ({ audio, clock, crashReports }) {
  let output = null

  /** Resolves to the running context and the function that lets go of it. */
  async function keepRunning () {
    output ??= { context: audio.createContext(), holders: 0 }
    const held = output
    held.holders++

    async function release () {
      if (--held.holders > 0) return
      output = null
      await held.context.close()
    }

    // An output that will not start plays nothing, which is no reason to fail the microphone that asked for it.
    await held.context.resume().catch(crashReports.report)
    return { context: held.context, release }
  }

  async function playOn (context, samples) {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
    buffer.getChannelData(0).set(samples)
    const source = context.createBufferSource()
    source.buffer = buffer
    source.connect(context.destination)
    source.start()

    await new Promise(resolve => {
      const cancel = clock.after(framesToMs(samples.length) + END_OVERDUE_MS, () => {
        source.stop()
        resolve()
      })
      source.onEnded = () => {
        cancel()
        resolve()
      }
    })
    // The library keeps a handler, and through it the whole context, until it is taken away.
    source.onEnded = null
  }

  async function play (samples) {
    const askedAtMs = clock.nowMs()
    const { context, release } = await keepRunning()
    try {
      if (clock.nowMs() - askedAtMs <= START_OVERDUE_MS) await playOn(context, samples)
    } finally {
      await release()
    }
  }

  return { play, keepRunning }
}
