import { createEmitter, createQueue } from '#core/utils'
import { createMeter, peakOf } from './meter.js'
import { getInput } from './selectors.js'
import { inputActions } from './slice.js'
import { withTrueRate } from './true-rate.js'

// Silence is counted in ticks and not in time: a stalled JS thread gives one late tick, then every buffer that it held.
const TICK_MS = 250
const TICKS_IN_A_CALL = 2
const TICKS_TO_RESTART = 5

/**
 * The microphone's one owner. While it is wanted, this opens it, notices when a call or a fault takes it, and opens
 * it again. Each start is an opening, with its own id, whose frames count from 0.
 */
function createInput (device, store) {
  const { clock, random } = device
  const microphone = withTrueRate(device.microphone)
  const buffers = createEmitter()
  const starts = createEmitter()
  const inTurn = createQueue()
  let stopWatching = null // null while the microphone is not wanted
  let opening = null
  let isStarting = false
  let isInterrupted = false
  let quietTicks = 0

  const getState = () => getInput(store.getState())

  function enter (state, problem = null) {
    const id = opening?.id ?? null
    if (state === getState().state && id === getState().opening) return
    store.dispatch(inputActions.stateChanged({ state, problem, opening: id }))
  }

  function receive (samples, capturedAtMs) {
    if (!stopWatching) return
    opening ??= { id: random.uuid().slice(0, 8), frames: 0, meter: createMeter() }
    const { meter, frames: firstFrame } = opening
    const peak = peakOf(samples)
    opening.frames += samples.length
    quietTicks = 0
    meter.add(peak, samples.length)
    // Android goes on giving buffers during a call, all zeros. A ring interrupts too, but leaves the sound.
    enter(isInterrupted && peak === 0 ? 'call' : 'open')
    buffers.emit(samples, firstFrame, capturedAtMs)
    if (meter.health() !== getState().health) store.dispatch(inputActions.healthChanged(meter.health()))
  }

  function onRouteChange () {
    opening = null
    if (getState().isOpen) enter('opening')
  }

  function onInterruption (type) {
    isInterrupted = type === 'began'
    // iOS leaves the recorder stopped after an interruption.
    if (!isInterrupted && quietTicks >= TICKS_IN_A_CALL && !isStarting && stopWatching) start()
  }

  function lose (problem) {
    if (stopWatching) enter(isInterrupted ? 'call' : 'failed', problem)
  }

  function start () {
    isStarting = true
    return inTurn(async () => {
      if (!stopWatching) return
      starts.emit()
      try {
        await microphone.open({ onBuffer: receive, onRouteChange, onInterruption })
        opening = null
        if (getState().isOpen) enter('opening')
      } catch (error) {
        lose(error.message)
      }
      quietTicks = 0
      isStarting = false
    })
  }

  function watch () {
    if (isStarting) return
    quietTicks++
    if (isInterrupted && quietTicks >= TICKS_IN_A_CALL) enter('call')
    if (quietTicks < TICKS_TO_RESTART) return
    lose('The microphone gives no sound')
    start()
  }

  /** Never rejects: a microphone that will not start shows as `failed`, and is tried again. */
  function open () {
    if (stopWatching) return inTurn(() => {})
    stopWatching = clock.every(TICK_MS, watch)
    isInterrupted = false
    enter('opening')
    return start()
  }

  function close () {
    if (!stopWatching) return inTurn(() => {})
    stopWatching()
    stopWatching = opening = null
    const closing = inTurn(() => microphone.close())
    enter('closed')
    return closing
  }

  return {
    open,
    close,
    /** The listener gets `(samples, firstFrame, capturedAtMs)`, also during a call. */
    onBuffer: buffers.on,
    /** Fires before each try at starting the microphone. */
    onStart: starts.on,
    /** `{ route, reportedLatencyMs }` for the present opening. The latency may take 2 s to come. */
    describe: microphone.describe,
    /** The recent peak, as a share of full scale. */
    level: () => getState().isOpen ? opening.meter.level() : 0
  }
}

export const createInputServices = ({ device, store }) => ({ input: createInput(device, store) })
