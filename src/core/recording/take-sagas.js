import { call, fork, join, put, race, select } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { TAKE_LIMIT_MS, defaultName, deleteTake, getAllTakes, getTake, getTakesLoaded, newTake, takesActions } from '#core/takes'
import { getDevice, getServices, sleep, until, watch } from '#core/utils'
import { startCapture } from './capture.js'
import { shelveCapture } from './own-track.js'
import { getOwnRoomTake } from './selectors.js'
import { recordingActions } from './slice.js'

const CLOCK_POLL_MS = 100
/** Two clocks part by less than this in an hour. */
const CLOCK_SLACK_MS = 1000

function getRunningTakeId (state) {
  const take = getOwnRoomTake(state)
  return take?.stopAtHostMs === null ? take.id : null
}

const untilOver = takeId => until(state => getRunningTakeId(state) !== takeId)

function * recoverCaptures () {
  const { crashReports } = yield getDevice()
  for (const { id, capture } of yield select(getAllTakes)) {
    if (!capture) continue
    try {
      yield call(shelveCapture, id, { interrupted: true })
    } catch (error) {
      // Its files wait for the next launch. One unreadable take must not stop this phone from recording.
      crashReports.report(error)
    }
    const take = yield select(getTake, id)
    if (take?.tracks.length > 0) yield put(noticeActions.noticeRaised({ text: `Recovered “${take.name}”`, tone: 'good' }))
  }
  yield put(recordingActions.recovered())
}

/** A phone that was just launched knows the host's clock only once it has reached the host. */
function * findStart (startAtHostMs) {
  const { hostClock } = yield getServices()
  while (hostClock.toLocalMs(startAtHostMs) === null) yield sleep(CLOCK_POLL_MS)
  return hostClock.toLocalMs(startAtHostMs)
}

/**
 * After a relaunch the monotonic clock may have slept or been reset, and the date may have been changed.
 * The date is believed when it gives a possible time and the other is short, since a take that ends early loses audio.
 */
function recallStart (clock, { startedAtLocalMs, createdAt }) {
  const byClockMs = clock.nowMs() - startedAtLocalMs
  const byDateMs = clock.dateMs() - Date.parse(createdAt)
  const isClockShort = byClockMs < byDateMs - CLOCK_SLACK_MS
  const isDatePossible = byDateMs <= TAKE_LIMIT_MS || byClockMs < -CLOCK_SLACK_MS * 2
  return clock.nowMs() - (isClockShort && isDatePossible ? byDateMs : byClockMs)
}

function * createTake ({ id, startAtHostMs, memberIds }, startedAtLocalMs) {
  const { clock, random } = yield getDevice()
  const { deviceId, displayName } = yield select(getProfile)
  const { isHost, sessionId, hostDeviceId, members } = yield select(getRoom)
  const inTake = members.filter(member => isHost ? memberIds.includes(member.deviceId) : member.deviceId === deviceId)
  const startDateMs = clock.dateMs() + startedAtLocalMs - clock.nowMs()
  const take = newTake({
    id,
    name: defaultName(startDateMs, yield select(getAllTakes)),
    createdAt: new Date(startDateMs).toISOString(),
    sessionId,
    hostDeviceId,
    startAtHostMs,
    startedAtLocalMs,
    band: inTake.length > 0 ? inTake : [{ deviceId, displayName }],
    capture: { trackId: random.uuid() },
    unsent: !isHost
  })
  yield put(takesActions.created(take))
  return take
}

function * shelveWhenEnded (takeId, capture) {
  const { frameCount, cutBy } = yield capture.ended
  if (cutBy) yield put(recordingActions.trackWasCut(cutBy))
  yield call(shelveCapture, takeId, { frameCount, interrupted: cutBy !== null })
}

function * recordOwnTrack (roomTake) {
  const { id: takeId, startAtHostMs } = roomTake
  const device = yield getDevice()
  const { startAtLocalMs } = yield race({ startAtLocalMs: call(findStart, startAtHostMs), over: untilOver(takeId) })
  if (startAtLocalMs === undefined) return
  const { capture: { trackId } } = yield call(createTake, roomTake, startAtLocalMs)
  yield put(recordingActions.began({ takeId, startAtLocalMs, cutBy: null }))
  const capture = startCapture(device, yield getServices(), { trackId, startAtHostMs, startAtLocalMs })
  const shelving = yield fork(shelveWhenEnded, takeId, capture)
  // The limit holds here too, for a phone that cannot hear the host's Stop.
  yield race([untilOver(takeId), sleep(startAtLocalMs + TAKE_LIMIT_MS + CLOCK_SLACK_MS - device.clock.nowMs())])
  yield put(recordingActions.finishingBegan())
  capture.finish()
  yield join(shelving)
}

function * offerToSave ({ id, name }) {
  yield put(noticeActions.dialogRaised({
    title: 'The room has ended',
    detail: `Your part is safe on this phone. Save it as a single-track take, “${name}”?`,
    choices: [
      { label: 'Delete', tone: 'danger', action: takesActions.deleteTapped(id) },
      { label: 'Save as a take', tone: 'main', action: takesActions.kept(id) }
    ]
  }))
}

function * followTake (roomTake) {
  const { clock } = yield getDevice()
  const begun = yield select(getTake, roomTake.id)
  try {
    if (begun) yield put(recordingActions.began({ takeId: begun.id, startAtLocalMs: recallStart(clock, begun), cutBy: 'relaunch' }))
    else yield call(recordOwnTrack, roomTake)
    yield untilOver(roomTake.id)
  } finally {
    yield put(recordingActions.ended())
  }
  const take = yield select(getTake, roomTake.id)
  if (take?.unsent && !take.isStopped && (yield select(getRoom)).phase !== 'inside') yield call(offerToSave, take)
}

export function * followTakes () {
  yield until(state => getTakesLoaded(state) && getProfile(state).loaded)
  yield call(recoverCaptures)
  while (true) {
    yield until(getRunningTakeId)
    yield call(followTake, yield select(getOwnRoomTake))
  }
}

/** The take on this phone whose Stop is known to the room and not yet on record. */
function getJustStoppedId (state) {
  const roomTake = getOwnRoomTake(state)
  return roomTake && roomTake.stopAtHostMs !== null && getTake(state, roomTake.id)?.isStopped === false ? roomTake.id : null
}

/** A Stop during the countdown leaves nothing to keep. */
const getEmptyTakeId = state => getAllTakes(state).find(take => take.isStopped && take.durationMs === 0 && !take.capture)?.id

export function * noteStops () {
  yield watch(getJustStoppedId, function * (takeId) {
    if (!takeId) return
    const { startAtHostMs, stopAtHostMs } = yield select(getOwnRoomTake)
    const durationMs = Math.round((stopAtHostMs - startAtHostMs) * 1000) / 1000
    if (durationMs >= TAKE_LIMIT_MS) yield put(noticeActions.noticeRaised({ text: 'Recording stopped at the 60-minute limit' }))
    yield put(takesActions.stopped({ takeId, durationMs }))
  })
  while (true) yield call(deleteTake, yield until(getEmptyTakeId))
}
