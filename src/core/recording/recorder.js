import { getInput } from '#core/input'
import { getProfile } from '#core/profile'
import { MAX_TRACKS, TAKE_LIMIT_MS, getTake, tracksOf } from '#core/takes'
import { wait } from '#core/utils'
import { startCapture } from './capture.js'
import { GUARD_MS, NO_STORAGE_BYTES } from './limits.js'
import { getLifecycle } from './selectors.js'
import { recordingActions } from './slice.js'

const LAST_BUFFER_MS = 600
const RETRY_MS = 1000

/**
 * Records this phone's part of a take, from just before the start until `finish()`. Whatever takes the microphone or
 * the disk away ends a track, and a further one starts with the first buffer after they are back.
 */
export function startRecorder (app, takeId, newTrackId) {
  const { device: { clock, crashReports, files }, services: { input }, store } = app
  const endings = []
  let capture = null
  let isPaused = false
  let finishing = null

  const startAtLocalMs = () => getLifecycle(store.getState()).startAtLocalMs

  function showProblem (problem) {
    const isNew = getLifecycle(store.getState()).writeProblem !== problem
    if (isNew && !finishing) store.dispatch(recordingActions.writeProblemChanged(problem))
  }

  function endTrack (endedBy) {
    const ended = capture
    capture = null
    if (ended) endings.push(ended.end(endedBy))
  }

  async function pause (cause) {
    endTrack(cause)
    showProblem(cause)
    isPaused = true
    const lacksRoom = async () =>
      !finishing && cause === 'storage' && await files.freeBytes().catch(crashReports.report) < NO_STORAGE_BYTES
    do await wait(clock, RETRY_MS)
    while (await lacksRoom())
    isPaused = false
  }

  function beginTrack (firstFrame) {
    const take = getTake(store.getState(), takeId)
    if (!take) return
    if (tracksOf(take, getProfile(store.getState()).deviceId).length >= MAX_TRACKS) {
      return showProblem('too_many_tracks')
    }
    const begun = startCapture(app, take, {
      id: newTrackId(),
      firstFrame,
      // The date cannot be trusted, so this is recorded.
      // But it may be another day, and is sent only if it can be placed.
      isStray: startAtLocalMs() === null && clock.dateMs() - Date.parse(take.createdAt) > TAKE_LIMIT_MS,
      onWritten: () => { if (capture === begun) showProblem(null) },
      onFailure: cause => { if (capture === begun) pause(cause) }
    })
    capture = begun
  }

  function followInput () {
    if (!capture) return
    const { state, isOpen, opening } = getInput(store.getState())
    if (!isOpen || opening !== capture.opening) endTrack(state === 'call' ? 'call' : 'microphone')
  }

  function onBuffer (samples, firstFrame, capturedAtMs) {
    const isDue = () => capturedAtMs >= (startAtLocalMs() ?? -Infinity) - GUARD_MS
    if (!capture && !isPaused && !finishing?.isFutile && getInput(store.getState()).isOpen && isDue()) {
      beginTrack(firstFrame)
    }
    capture?.write(samples)
    if (capturedAtMs >= finishing?.atMs) finishing.end()
  }

  const stops = [input.onBuffer(onBuffer), store.subscribe(followInput)]

  /** Goes on for the guard, then resolves when every track is whole. */
  function finish (endedBy) {
    if (finishing) return finishing.done
    // Buffers that a frozen thread has not yet seen may still hold the take, unless it had not started.
    const isFutile = !getInput(store.getState()).isOpen || clock.nowMs() < (startAtLocalMs() ?? -Infinity)
    finishing = { atMs: clock.nowMs() + GUARD_MS, isFutile }
    finishing.done = new Promise(resolve => {
      finishing.end = () => {
        for (const stop of stops.splice(0)) stop()
        endTrack(endedBy)
        resolve(Promise.all(endings))
      }
    })
    stops.push(clock.after(isFutile ? 0 : LAST_BUFFER_MS, finishing.end))
    return finishing.done
  }

  return { finish }
}
