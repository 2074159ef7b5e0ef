import { call, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getLifecycle } from '#core/recording'
import { getRoom } from '#core/room'
import { soundCheckActions } from '#core/sound-check'
import { getAllTakes, getTake, getTakesLoaded, hasAudio, memberOf, takesActions, tracksOf } from '#core/takes'
import { getServices, listen, until, watch } from '#core/utils'
import { summaryOf } from './intake.js'
import { getGathering } from './selectors.js'
import { transferActions } from './slice.js'

/** How far back a member's kept copies get their names when it connects. Awaited takes are told however old. */
const RECENT_TAKES = 20

function getHostedTakes (state) {
  const { deviceId } = getProfile(state)
  return getAllTakes(state).filter(take => take.hostDeviceId === deviceId)
}

const getIsHosting = state => getRoom(state).phase === 'inside' && getRoom(state).isHost && getTakesLoaded(state)

function * tellMember (deviceId) {
  const { peers } = yield getServices()
  const shared = (yield select(getHostedTakes)).filter(take => memberOf(take, deviceId))
  const summaries = shared
    .map(take => summaryOf(take, deviceId))
    .filter((summary, i) => summary.isAwaited || i < RECENT_TAKES)
  for (const summary of summaries) peers.send(deviceId, 'take_summary', summary)
}

/**
 * Members hear of each take's name, Stop and ties, and whether the host waits for them, on connecting and on any
 * change.
 */
function * keepMembersTold (isHosting) {
  if (!isHosting) return
  const { peers } = yield getServices()
  const { deviceId: ownId } = yield select(getProfile)
  const told = new Map()
  yield listen(peers.onConnect, tellMember)
  let takes = yield select(getAllTakes)
  for (const take of takes) told.set(take.id, take)
  for (const { deviceId } of (yield select(getRoom)).members) if (deviceId !== ownId) yield call(tellMember, deviceId)
  while (true) {
    takes = yield until(state => getAllTakes(state) !== takes && getAllTakes(state))
    for (const take of takes) {
      const before = told.get(take.id)
      told.set(take.id, take)
      const isNews = ['name', 'stop', 'ties', 'band'].some(field => take[field] !== before?.[field])
      if (take.hostDeviceId !== ownId || !isNews) continue
      for (const { deviceId } of take.band) {
        if (deviceId !== ownId) peers.send(deviceId, 'take_summary', summaryOf(take, deviceId))
      }
    }
  }
}

function * setWaiting (deviceId, state) {
  const gathering = yield select(getGathering)
  const take = gathering && (yield select(getTake, gathering.takeId))
  const member = take && memberOf(take, deviceId)
  if (member && member.state !== 'complete') yield put(takesActions.memberChanged({ takeId: take.id, deviceId, state }))
}

function * retry ({ payload: deviceId }) {
  const { peers } = yield getServices()
  yield call(setWaiting, deviceId, 'awaited')
  if (peers.isConnected(deviceId)) yield call(tellMember, deviceId)
  else peers.redial(deviceId)
}

function * askToDiscard () {
  const gathering = yield select(getGathering)
  if (!gathering) return
  yield put(
    noticeActions.dialogRaised(
      {
        title: 'Discard this take?',
        detail: 'Its tracks are removed from this phone. This cannot be undone.',
        choices: [
          { label: 'Keep' },
          { label: 'Discard', tone: 'danger', action: transferActions.discardConfirmed(gathering.takeId) }
        ]
      },
      { showWhile: state => getGathering(state)?.takeId === gathering.takeId }
    )
  )
}

function * announceLateTrack ({ payload: { takeId, deviceId, state } }) {
  const take = yield select(getTake, takeId)
  const isLate = state === 'complete' && take && take.band.length > 1 && deviceId !== take.hostDeviceId &&
    (yield select(getLifecycle)).takeId !== takeId
  if (!isLate) return
  const { displayName } = memberOf(take, deviceId)
  yield put(noticeActions.noticeRaised(tracksOf(take, deviceId).some(hasAudio)
    ? { text: `${displayName}’s track joined “${take.name}”`, tone: 'good' }
    : { text: `${displayName}’s phone has no recording of “${take.name}”`, tone: 'bad' }))
}

/** The lobby's hearings are stored at the start, so that they outlive a kill. A check during gathering adds its own. */
function * noteHearings () {
  const { soundCheck } = yield getServices()
  const { isHost, state, take } = yield select(getRoom)
  if (isHost && state !== 'open') {
    yield put(takesActions.hearingsGathered({ takeId: take.id, hearings: soundCheck.hearings() }))
  }
}

export function * gatherTracks () {
  yield takeEvery(transferActions.retryTapped, retry)
  yield takeEvery(transferActions.skipTapped, ({ payload: deviceId }) => setWaiting(deviceId, 'skipped'))
  yield takeEvery(transferActions.discardTapped, askToDiscard)
  yield takeEvery(takesActions.memberChanged, announceLateTrack)
  yield takeEvery([takesActions.created, soundCheckActions.roundFinished], noteHearings)
  yield watch(getIsHosting, keepMembersTold)
}
