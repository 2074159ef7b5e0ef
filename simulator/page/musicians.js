import { getRoom } from '#core/room'
import { SAMPLE_RATE } from '#core/utils'
import { BAND_PARTS, synthesiseBand } from '../audio/index.js'

const GLANCE_MS = 100
const MONITOR_GAIN = 0.4

/** Loops sounds through the computer's speakers, from `atSeconds` into each. Returns the function that stops them. */
function monitor (context, sounds, atSeconds) {
  const level = new window.GainNode(context, { gain: MONITOR_GAIN })
  level.connect(context.destination)
  const sources = sounds.map(samples => {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE)
    buffer.copyToChannel(samples, 0)
    const source = new window.AudioBufferSourceNode(context, { buffer, loop: true })
    source.connect(level)
    source.start(0, Math.max(0, atSeconds) % buffer.duration)
    return source
  })
  return () => sources.forEach(source => source.stop())
}

/** What plays into the phones, and when: the built-in band, any part of which a user's file can replace. */
export function createMusicians ({ scenario, scheduler, phones }, initialWhen) {
  const parts = synthesiseBand({ seed: scenario.seed, phones: scenario.phones.slice(0, BAND_PARTS.length) })
  const state = { when: initialWhen, isHeard: true }
  let isPlaying = false
  let context, stopMonitor

  const running = () => phones.filter(phone => phone.isRunning())
  const isTakeRunning = () => running().some(phone => getRoom(phone.state()).state === 'recording')
  const shouldPlay = () => state.when === 'always' || (state.when === 'takes' && isTakeRunning())

  function cue () {
    isPlaying = shouldPlay()
    phones.forEach((phone, index) => phone.setHears(isPlaying ? parts[index] : null))
    stopMonitor?.()
    stopMonitor = null
    if (!isPlaying || !state.isHeard) return
    context ??= new window.AudioContext()
    const sounds = running().map(phone => parts[phone.index]).filter(Boolean)
    stopMonitor = monitor(context, sounds, scheduler.nowMs() / 1000 - scenario.musicFromSeconds)
  }

  function glance () {
    if (shouldPlay() !== isPlaying) cue()
    scheduler.after(GLANCE_MS, glance)
  }

  glance()
  return {
    change (changes) {
      Object.assign(state, changes)
      cue()
    },
    replacePart (index, samples) {
      parts[index] = samples
      cue()
    }
  }
}
