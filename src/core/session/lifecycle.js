import { call, put, select } from 'redux-saga/effects'
import { getOwnRoomTake, getRunningTakeId, openTake, recordingActions } from '#core/recording'
import { getRoom } from '#core/room'
import { getTakesLoaded } from '#core/takes'
import { getServices, until } from '#core/utils'
import { hostTake } from './host-lifecycle.js'
import { joinTake } from './member-lifecycle.js'

/** Takes this phone through each of the room's takes that it is in, from wherever a launch finds that take. */
export function * followTakes () {
  const { ownClock } = yield getServices()
  yield ownClock.loaded
  yield until(getTakesLoaded)
  let lastId = null

  function getNextTake (state) {
    const { isHost, state: roomState } = getRoom(state)
    const roomTake = getOwnRoomTake(state)
    const isUnfinished = roomState === 'gathering' && (isHost || roomTake?.id !== lastId)
    return (getRunningTakeId(state) || isUnfinished) && roomTake
  }

  while (true) {
    yield put(recordingActions.becameIdle())
    const roomTake = yield until(getNextTake)
    const { isHost } = yield select(getRoom)
    // A member that missed the take has no record of it. The host always needs one, to gather into.
    if (isHost || roomTake.stopAtHostMs === null) yield call(openTake, roomTake)
    yield call(isHost ? hostTake : joinTake, roomTake.id)
    lastId = roomTake.id
  }
}
