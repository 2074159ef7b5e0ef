import { SAMPLE_RATE, createEmitter } from '#core/utils'
import { createAppState } from '#device/app-state.js'
import { createAudioDevice } from '#device/audio/index.js'
import { createClock } from '#device/clock.js'
import { createStage } from '#simulator/audio/index.js'
import { createProcess } from '#simulator/phone/process.js'
import { createRandom } from '#simulator/random.js'
import { createScheduler } from '#simulator/scheduler.js'

const PHONE = { os: 'ios', at: [0, 0], micLatencyMs: 0, speakerLatencyMs: 0, speakerDb: -35 }

/** The audio adapters on the stage, with no app above them. Every phone's clock reads room time. */
export function createRig ({ phones = [{}], seed = 1, codec, ...fields } = {}) {
  const scheduler = createScheduler()
  const random = createRandom(seed)
  const scenario = { noiseDb: -120, musicFromSeconds: 0, ...fields, phones: phones.map(phone => ({ ...PHONE, ...phone })) }
  const stage = createStage({ scheduler, scenario, random, codec })
  const errors = []

  function launch ({ os, osVersion = 37, isAllowed = true }, index) {
    const sound = stage.phone(index)
    const written = new Map()
    const process = Object.assign(createProcess({ scheduler, random: random.fork(index), reportError: error => errors.push(error) }), {
      uptimeMs: scheduler.nowMs,
      hasMicrophonePermission: () => isAllowed,
      writeFile: (path, bytes) => written.set(path, bytes)
    })
    const setTimeout = (run, ms) => scheduler.after(ms, () => process.post(run))
    const clock = createClock({ performance: { now: scheduler.nowMs }, setTimeout, clearTimeout: cancel => cancel() })
    const libraries = { ...sound.createLibraries(process), setTimeout, Platform: { OS: os, Version: osVersion } }
    const stateChanged = createEmitter()
    const AppState = { currentState: 'active', addEventListener: (_, listener) => stateChanged.on(listener) }
    const device = createAudioDevice(libraries, {
      app: createAppState({ AppState }),
      clock,
      crashReports: { report: error => errors.push(error) },
      files: { absolute: path => `/${path}` },
      os
    })

    function setLocked (isLocked) {
      sound.setLocked(isLocked)
      process.post(() => stateChanged.emit(AppState.currentState = isLocked ? 'background' : 'active'))
    }

    return { ...sound, ...device, setLocked, audioApi: libraries.audioApi, process, written }
  }

  const run = ms => scheduler.runTo(scheduler.nowMs() + ms)

  async function finish (promise) {
    let isSettled = false
    Promise.allSettled([promise]).then(() => { isSettled = true })
    if (!await scheduler.runTo(scheduler.nowMs() + 60000, () => isSettled)) throw new Error('It never settled')
    return promise
  }

  /** Opens the phone's microphone, and keeps all that it gives. */
  async function listen (phone) {
    const buffers = []
    const events = []
    await finish(phone.microphone.open({
      onBuffer: (samples, capturedAtMs) => buffers.push({ samples, capturedAtMs, arrivedAtMs: scheduler.nowMs() }),
      onInterruption: type => events.push(type),
      onRouteChange: () => events.push('route')
    }))
    return { buffers, events, samples: () => join(buffers.map(buffer => buffer.samples)) }
  }

  return { scheduler, phones: scenario.phones.map(launch), errors, run, finish, listen, close: stage.close }
}

export function join (arrays) {
  const joined = new arrays[0].constructor(arrays.reduce((length, array) => length + array.length, 0))
  let at = 0
  for (const array of arrays) {
    joined.set(array, at)
    at += array.length
  }
  return joined
}

export const makeSound = (seconds, sampleAt) => new Float32Array(Math.round(seconds * SAMPLE_RATE)).map((_, frame) => sampleAt(frame / SAMPLE_RATE))
export const makeTone = (hz, seconds, level = 0.5) => makeSound(seconds, time => level * Math.sin(2 * Math.PI * hz * time))
export const energyOf = samples => samples.reduce((sum, sample) => sum + sample * sample, 0)
export const levelDb = samples => 10 * Math.log10(energyOf(samples) / samples.length)
export const worstDifference = (samples, expectedAt) => samples.reduce((worst, sample, frame) => Math.max(worst, Math.abs(sample - expectedAt(frame))), 0)
