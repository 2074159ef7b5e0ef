import { TRACK_BYTES_PER_MINUTE, getRecording } from '#core/recording'
import {
  TAKE_LIMIT_MS,
  getTake,
  getTrack,
  measureAudio,
  memberOf,
  newTrack,
  takesActions,
  trackPaths,
  tracksOf
} from '#core/takes'
import { straightTimeMap, trimTimeMap } from '#core/time-map'
import { wait } from '#core/utils'
import { fitsAllowance } from './allowance.js'
import { hashStart } from './hash-start.js'
import { createFileReceiver } from './receive-file.js'
import { measureSideFiles, storeSideFiles } from './side-files.js'

/** While the host records, other phones' tracks may not take the room that its own still needs. */
const OWN_TRACK_BYTES = (TAKE_LIMIT_MS / 60000 + 5) * TRACK_BYTES_PER_MINUTE

const OTHERS_FIRST_MS = 1000

const REFUSED = { outcome: 'refused' }
const STORED = { outcome: 'stored' }

/** The host's answer to each request about tracks. Each gets the take, the member's id, the body and the payload. */
export function createTrackIntake ({
  device: { clock, files, random },
  services: { takeStore },
  store: { dispatch, getState }
}) {
  /**
   * The latest `{ size, details }` for each track, by its id here. After a relaunch a chunk is refused, and the member
   * offers again.
   */
  const offers = new Map()

  const findTrack = (take, deviceId, sourceId) => tracksOf(take, deviceId).find(track => track.sourceId === sourceId)
  const change = ({ takeId, id: trackId }, changes) => dispatch(takesActions.trackChanged({ takeId, trackId, changes }))
  const lacksRoom = async () => getRecording(getState()) !== null && await files.freeBytes() < OWN_TRACK_BYTES

  function reopen (track) {
    const take = getTake(getState(), track.takeId)
    change(track, { state: 'arriving', hash: null })
    if (take && memberOf(take, track.deviceId).state === 'complete') {
      dispatch(takesActions.memberChanged({ takeId: take.id, deviceId: track.deviceId, state: 'awaited' }))
    }
  }

  /** Puts on record as much of the offered track as is on disk, so that it plays even if no more ever comes. */
  async function noteArrival ({ takeId, id }) {
    const track = getTrack(getState(), takeId, id)
    if (!track) return
    const { details } = offers.get(id)
    // A member that lost power may offer less than it has already sent.
    const measured = await measureAudio(files, track, Math.max(details.frameCount, track.frameCount))
    const isAll = measured.frameCount === details.frameCount
    change(track, {
      ...details,
      ...measured,
      timeMap: isAll ? details.timeMap : trimTimeMap(details.timeMap, measured.frameCount)
    })
  }

  function addTrack (take, deviceId, sourceId, details) {
    const empty = { byteLength: 0, frameCount: 0, timeMap: straightTimeMap(1) }
    const track = newTrack(take, { ...details, ...empty, id: random.uuid(), deviceId, sourceId, state: 'arriving' })
    dispatch(takesActions.trackAdded({ takeId: take.id, track }))
    return track
  }

  async function offer (take, deviceId, { sourceId, size, track: details }) {
    // The first release did not note a track's id on its member, and had one track a member.
    const known = findTrack(take, deviceId, sourceId) ?? findTrack(take, deviceId, null)
    const others = tracksOf(take, deviceId)
      .filter(track => track !== known)
      .map(track => offers.get(track.id)?.claim ?? track)
    const claim = { byteLength: size, frameCount: details.frameCount }
    if (!fitsAllowance(getState(), take, clock.nowMs(), [...others, claim])) return { outcome: 'too_long' }
    if (await lacksRoom()) return { outcome: 'storage' }

    const track = known ?? addTrack(take, deviceId, sourceId, details)
    offers.set(track.id, { size, details, claim })
    change(track, { sourceId })
    await files.makeFolder(trackPaths(track.id).folder)
    if ((await files.size(track.filePath) ?? 0) < size) reopen(track)
    else await noteArrival(track)
    const nextChunk = await createFileReceiver(files, track.filePath, size).nextChunk()
    return { outcome: 'resume', nextChunk, held: await measureSideFiles(files, track.id) }
  }

  /** Runs `store(track, offer)` for a track that has been offered since this launch. */
  const onOffered = store => async (take, deviceId, body, bytes) => {
    const track = findTrack(take, deviceId, body.sourceId)
    if (!offers.has(track?.id)) return REFUSED
    if (await lacksRoom()) return { outcome: 'storage' }
    return await store(track, offers.get(track.id), body, bytes) ? STORED : REFUSED
  }

  const storeFiles = ({ id }, { details }, { parts }, bytes) =>
    storeSideFiles(files, { id, frameCount: details.frameCount }, parts, bytes)

  async function storeChunk (track, { size }, { index, checksum }, bytes) {
    const isStored = await createFileReceiver(files, track.filePath, size).accept({ index, checksum, bytes })
    if (isStored) await noteArrival(track)
    return isStored
  }

  /** The member has sent all that it has. A track that it does not list stays as it is: incomplete. */
  async function finish (take, deviceId, { sourceIds, hearings }) {
    const tracks = sourceIds.map(sourceId => findTrack(take, deviceId, sourceId))
    for (const track of tracks) {
      if (!offers.has(track?.id) || (await files.size(track.filePath) ?? 0) < offers.get(track.id).size) {
        return REFUSED
      }
    }
    for (const track of tracks) change(track, { state: 'whole' })
    if (hearings.length > 0) {
      dispatch(takesActions.hearingsGathered({ takeId: take.id, hearings: { [deviceId]: hearings } }))
    }
    if (memberOf(take, deviceId).state !== 'complete') {
      dispatch(takesActions.memberChanged({ takeId: take.id, deviceId, state: 'complete' }))
    }
    return STORED
  }

  /** The member deletes its copy on a receipt. So each file is hashed now, and the record is on disk first. */
  async function verify (take, deviceId, { tracks }) {
    // Hashing an hour holds the disk for a while, and the band is waiting for the others' last chunks.
    const isAwaited = member => member.state === 'awaited' && member.deviceId !== take.hostDeviceId
    if (take.band.some(isAwaited)) await wait(clock, OTHERS_FIRST_MS)
    const mismatched = []
    for (const { sourceId, size, hash } of tracks) {
      const track = findTrack(take, deviceId, sourceId)
      if (track?.state !== 'whole' || offers.get(track.id)?.size !== size) return REFUSED
      if (await hashStart(files, track, size) === hash) change(track, { hash })
      else mismatched.push(track)
    }
    for (const track of mismatched) reopen(track)
    if (mismatched.length > 0) return { outcome: 'mismatch', sourceIds: mismatched.map(track => track.sourceId) }
    await takeStore.saveOrFail()
    return { outcome: 'receipt' }
  }

  return {
    track_offer: offer,
    track_files: onOffered(storeFiles),
    track_chunk: onOffered(storeChunk),
    take_sent: finish,
    take_verify: verify
  }
}
