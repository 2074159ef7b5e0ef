import { getInput } from '#core/input'
import { getProfile } from '#core/profile'
import { newTrack, takesActions } from '#core/takes'
import { straightTimeMap } from '#core/time-map'
import { keepTrying } from '#core/utils'
import { CHUNK_BYTES } from './limits.js'
import { closeTrack, placementOf } from './track-fitting.js'
import { createTrackWriter } from './track-writer.js'

/**
 * One track of a take, from this frame of the open microphone until `end()`. It is on the take's record from its first
 * buffer, and again whenever a chunk is full, placed as well as can be done so far.
 */
export function startCapture (app, take, { id, firstFrame, isStray, onWritten, onFailure }) {
  const { device, services: { hostClock, input, timing }, store } = app
  const { opening } = getInput(store.getState())
  const evidence = timing.follow({ startAtHostMs: take.startAtHostMs, firstFrame })
  let drawn = evidence.redraw({ clockId: null, timeMap: straightTimeMap(1), isRough: false }, 1)
  let described = input.describe()
  let frameCount = 0
  let chunks = 0
  let isEnding = false

  const change = changes => store.dispatch(takesActions.trackChanged({ takeId: take.id, trackId: id, changes }))

  function noteGrowth (written) {
    onWritten()
    if (isEnding) return
    described = input.describe()
    if (Math.floor(written.byteLength / CHUNK_BYTES) === chunks) return
    chunks = Math.floor(written.byteLength / CHUNK_BYTES)
    drawn = evidence.redraw(drawn, written.frameCount)
    change({ ...written, ...described, ...placementOf(take, drawn) })
  }

  const writer = createTrackWriter(device, id, evidence, { onWritten: noteGrowth, onFailure })
  const track = newTrack(take, {
    id,
    deviceId: getProfile(store.getState()).deviceId,
    state: 'recording',
    endedBy: null,
    byteLength: 0,
    frameCount: 0,
    opening,
    ...described,
    ownClockId: evidence.ownClockId,
    isStray,
    ...placementOf(take, drawn)
  })
  store.dispatch(takesActions.trackAdded({ takeId: take.id, track }))

  return {
    opening,
    write (samples) {
      frameCount += samples.length
      writer.write(samples)
    },
    /** Resolves when the track is whole. It never rejects: what is on disk is read until it can be. */
    async end (endedBy) {
      isEnding = true
      // Catching up with the host's clock can take seconds, and the audio must not wait in memory for it.
      await Promise.all([writer.closeAudio(), hostClock.catchUp()])
      const unwrittenTiming = await writer.closeTiming()
      evidence.stop()
      change(described)
      await keepTrying(device, () => closeTrack(app, track, { endedBy, mostFrames: frameCount, unwrittenTiming }))
    }
  }
}
