import { call, cancel, fork, put, race, select } from 'redux-saga/effects'
import { readTimingFile } from '#core/clock'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import {
  END_SLACK_MS,
  TAKE_LIMIT_MS,
  defaultName,
  deleteTake,
  exactStopMsOf,
  getAllTakes,
  getTake,
  mergeTies,
  newTake,
  readWhole,
  startsOf,
  takesActions,
  trackEndMs,
  trackPaths,
  tracksOf
} from '#core/takes'
import { getDevice, getServices, keepTrying, sleep, until, watch } from '#core/utils'
import { getLifecycle, getOwnRoomTake, getRunningTakeId } from './selectors.js'
import { recordingActions } from './slice.js'

const CLOCK_POLL_MS = 250
/** The fit moves a little with every ping, and neither the timer nor the limit needs to follow that. */
const START_SLACK_MS = 20
/** A track that cannot be read just now becomes whole later, and nobody need wait for it. */
const FINISHING_MS = 5000

const localMsOf = (take, hostClock) => {
  const start = hostClock && startsOf(take).get(hostClock.clockId)
  return start ? hostClock.toLocalMs(start.atHostMs) : null
}

/** Makes this phone's record of the room's take, unless it has one. */
export function * openTake ({ id, clockId, startAtHostMs, memberIds }) {
  if (yield select(getTake, id)) return
  const { clock } = yield getDevice()
  const { hostClock } = yield getServices()
  const { deviceId, displayName } = yield select(getProfile)
  const { isHost, sessionId, hostDeviceId, members } = yield select(getRoom)
  const inTake = members.filter(member => isHost ? memberIds.includes(member.deviceId) : member.deviceId === deviceId)
  const startAtLocalMs = localMsOf({ clockId, startAtHostMs, ties: [] }, hostClock.current()) ?? clock.nowMs()
  const startDateMs = clock.dateMs() + startAtLocalMs - clock.nowMs()
  yield put(takesActions.created(newTake({
    id,
    name: defaultName(startDateMs, yield select(getAllTakes)),
    createdAt: new Date(startDateMs).toISOString(),
    sessionId,
    hostDeviceId,
    clockId,
    startAtHostMs,
    band: inTake.length > 0 ? inTake : [{ deviceId, displayName }],
    unsent: !isHost
  })))
}

/** After a relaunch on the same clock, the pings in the last track's timing file are as good as new ones. */
function * restorePings (take) {
  const device = yield getDevice()
  const { ownClock, timing } = yield getServices()
  const ownId = ownClock.microphoneId()
  const track = take.tracks.findLast(({ ownClockId }) => ownClockId === ownId)
  if (!track || (yield select(getRoom)).isHost) return
  const timingFile = yield call(keepTrying, device, () => readWhole(device.files, trackPaths(track.id).timing))
  if (ownClock.microphoneId() === ownId) timing.restore(ownId, readTimingFile(timingFile).epochs)
}

/** Notes what the pings have learnt of the host's clocks, and so where the take's start lies on this phone's. */
function * findStart (takeId) {
  const { hostClock } = yield getServices()
  const { ties } = (yield select(getTake, takeId)) ?? {}
  if (!ties) return null
  if (mergeTies(ties, hostClock.ties()) !== ties) yield put(takesActions.clocksTied({ takeId, ties: hostClock.ties() }))
  const startAtLocalMs = localMsOf(yield select(getTake, takeId), hostClock.current())
  const shownMs = (yield select(getLifecycle)).startAtLocalMs
  const isSame =
    startAtLocalMs === null || shownMs === null
      ? startAtLocalMs === shownMs
      : Math.abs(startAtLocalMs - shownMs) < START_SLACK_MS
  if (!isSame) yield put(recordingActions.startMoved(startAtLocalMs))
  return startAtLocalMs
}

/** Follows the start until the take has lasted this long. With no start to count from, what was recorded counts. */
function * reachLength (takeId, lengthMs) {
  const { clock } = yield getDevice()
  const { deviceId } = yield select(getProfile)
  const recordedMs = tracksOf(yield select(getTake, takeId), deviceId).reduce((sum, track) => sum + track.durationMs, 0)
  let latestStartMs = clock.nowMs() - recordedMs
  while (true) {
    latestStartMs = (yield call(findStart, takeId)) ?? latestStartMs
    const leftMs = latestStartMs + lengthMs - clock.nowMs()
    if (leftMs <= 0) return true
    yield sleep(Math.min(CLOCK_POLL_MS, leftMs))
  }
}

const untilOver = takeId => until(state => getRunningTakeId(state) !== takeId)

/** A take that ended in its countdown holds nothing of the band. Only a time on one unbroken clock can say so. */
function isCancelled (take, endedInCountdown) {
  const holdsNothing = take.tracks.every(
    track => track.timing !== 'none' && track.state === 'whole' && trackEndMs(track) < END_SLACK_MS
  )
  return holdsNothing && (endedInCountdown || (exactStopMsOf(take) ?? Infinity) <= 0)
}

/** Marks this phone's own part as complete, and drops a take that has nothing in it and nothing to wait for. */
export function * settleOwnPart (takeId, endedInCountdown = false) {
  const { deviceId } = yield select(getProfile)
  const take = yield select(getTake, takeId)
  if (!take) return
  const awaitsOthers = take.band.some(member => member.deviceId !== deviceId && member.state !== 'complete')
  if (isCancelled(take, endedInCountdown) || (take.tracks.length === 0 && !awaitsOthers)) yield call(deleteTake, takeId)
  else yield put(takesActions.memberChanged({ takeId, deviceId, state: 'complete' }))
}

/**
 * The stages `recording` and `finishing`, which both roles share. `onLimit` runs when the take has lasted `limitMs`.
 * It returns when the take is over and this phone's tracks are whole, or as soon as another take starts.
 */
export function * recordTake (takeId, { limitMs, onLimit }) {
  const { clock } = yield getDevice()
  const { recorder } = yield getServices()
  yield put(recordingActions.stageEntered({ stage: 'recording', takeId }))
  yield call(findStart, takeId)
  const { finish } = recorder.start(takeId)
  try {
    const restoring = yield fork(restorePings, yield select(getTake, takeId))
    const { isAtLimit } = yield race({ over: untilOver(takeId), isAtLimit: call(reachLength, takeId, limitMs) })
    yield cancel(restoring)
    if (isAtLimit && onLimit) yield call(onLimit)
    const endedInCountdown = clock.nowMs() < ((yield select(getLifecycle)).startAtLocalMs ?? -Infinity)
    const finished = finish(isAtLimit ? 'limit' : (yield select(getRoom)).phase === 'inside' ? 'stop' : 'left')
    yield put(recordingActions.stageEntered({ stage: 'finishing', takeId }))
    yield untilOver(takeId)
    yield race([finished, sleep(FINISHING_MS), until(getRunningTakeId)])
    return { endedInCountdown }
  } finally {
    finish('fault')
  }
}

const stopOf = ({ clockId, stopClockId, stopAtHostMs }, take) =>
  stopAtHostMs === null ? null : { clockId: stopClockId ?? clockId ?? take.clockId, atHostMs: stopAtHostMs }

/** The take on this phone whose Stop is known to the room and not yet on record. */
function getJustStopped (state) {
  const roomTake = getOwnRoomTake(state)
  const take = roomTake && getTake(state, roomTake.id)
  return take && roomTake.stopAtHostMs !== null && take.stop?.atHostMs !== roomTake.stopAtHostMs ? roomTake : null
}

export function * noteStops () {
  yield watch(getJustStopped, function * (roomTake) {
    if (!roomTake) return
    const take = yield select(getTake, roomTake.id)
    const stop = stopOf(roomTake, take)
    if (exactStopMsOf({ ...take, stop }) > TAKE_LIMIT_MS - 1) {
      yield put(noticeActions.noticeRaised({ text: 'Recording stopped at the 60-minute limit' }))
    }
    yield put(takesActions.stopped({ takeId: take.id, stop }))
  })
}
