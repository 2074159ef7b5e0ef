import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getHasRecovered } from '#core/recording'
import { getRoom } from '#core/room'
import { findTrack, getTake, measureAudio, newTrack, takesActions, trackPaths } from '#core/takes'
import { createQueue } from '#core/utils'
import { chunksIn } from './chunks.js'
import { requestSchemas } from './messages.js'
import { createFileReceiver } from './receive-file.js'
import { transferActions } from './slice.js'

/** The host's answers to members that send tracks. Chunks are too large and too many for Redux, so this is no saga. */
export function startIntake ({ files, random }, { peers, takeStore }, { dispatch, getState }) {
  const receiverOf = incoming => createFileReceiver(files, trackPaths(incoming.trackId).audio, incoming)

  async function save () {
    if (!await takeStore.save()) throw new Error('The take could not be stored')
  }

  /** The member deletes its copy on this, so the take's record must be on disk first. */
  async function receipt ({ hash }) {
    await save()
    return { outcome: 'receipt', hash }
  }

  const answers = {
    track_query: take => ({ outcome: 'wanted', durationMs: take.isStopped ? take.durationMs : null }),

    async track_offer (take, { deviceId, incoming: earlier }, { size, hash }) {
      const incoming = { trackId: earlier?.trackId ?? random.uuid(), size, hash }
      const { folder } = trackPaths(incoming.trackId)
      if (earlier && earlier.hash !== hash) await files.remove(folder)
      dispatch(takesActions.trackOffered({ takeId: take.id, deviceId, incoming }))
      await save()
      await files.makeFolder(folder)
      return { outcome: 'resume', nextChunk: await receiverOf(incoming).nextChunk() }
    },

    async track_chunk (take, { deviceId, incoming }, { index, checksum }, bytes) {
      if (!incoming || !await receiverOf(incoming).accept({ index, checksum, bytes })) return { outcome: 'refused' }
      dispatch(transferActions.progressed({ takeId: take.id, deviceId, progress: (index + 1) / chunksIn(incoming.size) }))
      return { outcome: 'stored' }
    },

    async track_finish (take, { deviceId, displayName, incoming }, { frameCount, timeMap, hearings, interrupted, indexBytes }, sidecars) {
      if (!incoming || !await receiverOf(incoming).verify()) return { outcome: 'refused' }
      const { trackId: id, hash } = incoming
      const paths = trackPaths(id)
      await files.write(paths.index, sidecars.slice(0, indexBytes))
      await files.write(paths.peaks, sidecars.slice(indexBytes))
      const measured = await measureAudio(files, { id, filePath: paths.audio }, frameCount)
      if (!getTake(getState(), take.id)) return { outcome: 'declined' }
      const track = newTrack(take, { id, deviceId, ...measured, timeMap, interrupted, hash })
      dispatch(takesActions.trackAdded({ takeId: take.id, track, hearings: { [deviceId]: hearings } }))
      const room = getRoom(getState())
      if (room.state !== 'gathering' || room.take.id !== take.id) {
        dispatch(noticeActions.noticeRaised({ text: `${displayName}’s track joined “${take.name}”`, tone: 'good' }))
      }
      return receipt(track)
    },

    track_missing (take, { deviceId, displayName, skipped }) {
      if (!skipped) dispatch(noticeActions.noticeRaised({ text: `${displayName}’s phone has no recording of this take`, tone: 'bad' }))
      dispatch(takesActions.skipChanged({ takeId: take.id, deviceId, skipped: true }))
      return { outcome: 'stored' }
    }
  }

  async function answer (type, { from, body, payload = '' }) {
    const state = getState()
    if (!getHasRecovered(state) || getRoom(state).state === 'recording') return { outcome: 'busy' }
    const take = getTake(state, body.takeId)
    const member = take?.hostDeviceId === getProfile(state).deviceId && take.band.find(({ deviceId }) => deviceId === from)
    if (!member) return { outcome: 'declined' }
    const track = findTrack(take, from)
    try {
      return await (track ? receipt(track) : answers[type](take, member, body, payload))
    } catch {
      if (!getTake(getState(), take.id)) return { outcome: 'declined' }
      dispatch(transferActions.storageRanOut({ takeId: take.id, deviceId: from }))
      return { outcome: 'no_space' }
    }
  }

  // One queue a member keeps its chunks in order, and lets members write side by side.
  const queues = new Map()
  for (const type of Object.keys(requestSchemas)) {
    peers.on(type, async message => {
      const { from, reply } = message
      if (!queues.has(from)) queues.set(from, createQueue())
      reply(await queues.get(from)(() => answer(type, message)))
    })
  }
}
