import { createEmitter, createQueue } from '#core/utils'
import { createMeter, peakOf } from './meter.js'
import { getInput } from './selectors.js'
import { inputActions } from './slice.js'

const WATCH_MS = 1000
// Counted in ticks and not in time: a stalled JS thread gives one late tick, and then every buffer that it held.
const DEAD_AFTER_TICKS = 3

/**
 * The microphone, shared by the meter, the sync and the recording. Frames count from `open()`. Until `close()`, a
 * microphone that dies is started again and the count goes on, so to its listeners that is only a gap.
 */
function createInput ({ microphone, clock }, store) {
  const buffers = createEmitter()
  const interruptions = createEmitter()
  const inTurn = createQueue()
  let use = null

  const tell = (forUse, action) => { if (use === forUse) store.dispatch(action) }

  function receive (forUse, samples, arrivedAtMs) {
    if (use !== forUse) return
    const firstFrame = use.frames
    const peak = peakOf(samples)
    use.frames += samples.length
    use.quietTicks = 0
    use.meter.add(peak, samples.length)
    buffers.emit(samples, firstFrame, arrivedAtMs, peak)

    if (!forUse.isFlowing) {
      forUse.isFlowing = true
      tell(forUse, inputActions.started())
    }
    const health = forUse.meter.health()
    if (health !== getInput(store.getState()).health) tell(forUse, inputActions.healthChanged(health))
  }

  function fail (forUse) {
    forUse.isFlowing = false
    if (!getInput(store.getState()).failed) tell(forUse, inputActions.failed())
  }

  function start (forUse) {
    forUse.isStarting = true
    return inTurn(async () => {
      if (use !== forUse) return
      await microphone.open({
        onBuffer: (samples, arrivedAtMs) => receive(forUse, samples, arrivedAtMs),
        onRouteChange () { forUse.isFlowing = false },
        onInterruption: type => { if (use === forUse) interruptions.emit(type) }
      }).catch(() => fail(forUse))
      forUse.quietTicks = 0
      forUse.isStarting = false
    })
  }

  function watchOver (forUse) {
    if (forUse.isStarting || ++forUse.quietTicks < DEAD_AFTER_TICKS) return
    fail(forUse)
    start(forUse)
  }

  /** Never rejects: a microphone that will not start shows as `failed`, and is tried again every few seconds. */
  function open () {
    if (use) return inTurn(() => {})
    const forUse = { frames: 0, quietTicks: 0, isFlowing: false, isStarting: false, meter: createMeter() }
    forUse.stopWatching = clock.every(WATCH_MS, () => watchOver(forUse))
    use = forUse
    return start(forUse)
  }

  function close () {
    if (!use) return inTurn(() => {})
    use.stopWatching()
    use = null
    const closing = inTurn(() => microphone.close())
    store.dispatch(inputActions.closed())
    return closing
  }

  return {
    open,
    close,
    /** The listener gets `(samples, firstFrame, arrivedAtMs, peak)`. */
    onBuffer: buffers.on,
    onInterruption: interruptions.on,
    /** The recent peak, as a share of full scale. */
    level: () => use?.isFlowing ? use.meter.level() : 0
  }
}

export const createInputServices = ({ device, store }) => ({ input: createInput(device, store) })
