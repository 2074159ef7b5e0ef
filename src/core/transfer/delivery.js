import { all, call, put, select } from 'redux-saga/effects'
import { BadMessageError } from '#core/link'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { deleteTake, getTake, startsOf, takesActions } from '#core/takes'
import { getDevice, getServices, sleep } from '#core/utils'
import { hashStart } from './hash-start.js'
import { planTake } from './send-plan.js'
import { transferActions } from './slice.js'
import { NotTakenError } from './uploader.js'

/** Enough pings to place a track that was recorded out of the host's reach. */
const PINGING_MS = 2000
const MOST_RESENDS = 2

export function * noteSummary ({ takeId, name, stop, ties, isAwaited }, hostId) {
  const take = yield select(getTake, takeId)
  if (take && take.hostDeviceId !== hostId) return
  if (take) {
    yield put(takesActions.clocksTied({ takeId, ties }))
    if (stop) yield put(takesActions.stopped({ takeId, stop }))
    if (name !== take.name) yield put(takesActions.hostNamed({ takeId, name }))
    if (isAwaited && !take.unsent) yield put(takesActions.sendingReopened(takeId))
  }
  yield put(transferActions.summaryHeard({ takeId, isAwaited }))
}

/** Tells the host of this phone's ties, and learns its Stop and its own. */
export function * queryTake (link, { id, hostDeviceId }) {
  const { ties } = yield select(getTake, id)
  const { summary } = yield call(link.ask, 'take_query', { ties }, ['wanted'])
  yield call(noteSummary, { ...summary, takeId: id }, hostDeviceId)
}

/** The pings that flow now can place a track, or tie the host's clocks, if this phone's own clock has run on since. */
function * refitTracks (link, takeId) {
  const { hostClock, ownClock, recorder } = yield getServices()
  const take = yield select(getTake, takeId)
  const onThisClock = take.tracks.filter(track => track.ownClockId === ownClock.microphoneId())
  const isHostTied = startsOf(take).has(hostClock.current()?.clockId)
  const tracks = onThisClock.filter(track => track.timing !== 'fitted' || (!isHostTied && track === onThisClock.at(-1)))
  if (tracks.length === 0) return
  yield sleep(PINGING_MS)
  for (const track of tracks) yield call(recorder.refit, track)
  yield call(queryTake, link, take)
}

/** Sends every track, and returns once the host has given its receipt for these very bytes. */
function * sendAndVerify (link, take, uploads) {
  const { files } = yield getDevice()
  const { deviceId } = yield select(getProfile)
  let afreshIds = []
  for (let resends = 0; resends <= MOST_RESENDS; resends++) {
    yield call(link.sendTracks, uploads, afreshIds)
    yield call(
      link.ask,
      'take_sent',
      { sourceIds: uploads.map(({ track }) => track.id), hearings: take.hearings[deviceId] ?? [] },
      ['stored']
    )
    if (uploads.length > 0) yield put(transferActions.takeSent(take.id))
    const hashes = yield all(uploads.map(({ track, size }) => call(hashStart, files, track, size)))
    const tracks = uploads.map(({ track, size }, i) => ({ sourceId: track.id, size, hash: hashes[i] }))
    const reply = yield call(link.ask, 'take_verify', { tracks }, ['receipt', 'mismatch'])
    if (reply.outcome === 'receipt') return
    afreshIds = reply.sourceIds
  }
  throw new NotTakenError('fault')
}

function * keepUnsent (takeId, describe) {
  const take = yield select(getTake, takeId)
  if (!take) return
  yield put(noticeActions.noticeRaised({ text: describe(take.name) }))
  yield put(takesActions.sendingEnded(takeId))
}

function * deliver (link, takeId) {
  const { files } = yield getDevice()
  yield call(queryTake, link, yield select(getTake, takeId))
  yield call(refitTracks, link, takeId)
  const { uploads, mustKeep, isAnyMissing } = yield call(planTake, files, yield select(getTake, takeId))
  yield call(sendAndVerify, link, yield select(getTake, takeId), uploads)

  const { name, kept } = yield select(getTake, takeId)
  const { keepTrack } = yield select(getProfile)
  if (isAnyMissing) {
    yield put(
      noticeActions.noticeRaised({
        text: `Some of “${name}” is missing from this phone, and could not be sent.`,
        tone: 'bad'
      })
    )
  }
  const isGone = isAnyMissing && uploads.length === 0 && !mustKeep
  yield (keepTrack || kept || mustKeep) && !isGone ? put(takesActions.sendingEnded(takeId)) : call(deleteTake, takeId)
}

/** Hands a finished take to the host. Only a receipt deletes the copy here. It throws if it should be tried again. */
export function * deliverTake (link, takeId) {
  try {
    yield call(deliver, link, takeId)
  } catch (error) {
    if (error.outcome === 'declined') {
      yield call(keepUnsent, takeId, name => `The host no longer has “${name}”. Your track stays in Takes.`)
    } else if (error.outcome === 'too_long' || error instanceof BadMessageError) {
      // Asking again would not help, so the host is told to wait no longer.
      if (error instanceof BadMessageError) (yield getDevice()).crashReports.report(error)
      yield call(link.ask, 'take_sent', { sourceIds: [], hearings: [] }, ['stored'])
      yield call(
        keepUnsent,
        takeId,
        name => `The host could not take all of your track for “${name}”. It stays in Takes.`
      )
    } else throw error
  }
}
