import { call, put, select } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getDevice, getServices, sleep, until } from '#core/utils'
import { noteNetwork } from './entry-sagas.js'
import { getRoom } from './selectors.js'
import { roomActions } from './slice.js'
import { DamagedRecordError } from './stored-record.js'

const QUICK_READS = 4
const QUICK_RETRY_MS = 250
const SLOW_RETRY_MS = 2000

const DAMAGED =
  'This phone’s record of its last room was damaged. If the band is still playing, join again with the code.'
const UNREADABLE = 'This phone can’t read its storage to see if it was in a room. It keeps trying.'

const isOutside = state => getRoom(state).phase !== 'inside'
const tell = (text, showWhile) => put(noticeActions.noticeRaised({ text, tone: 'bad', isSticky: true }, { showWhile }))

/** The stored seat, or null. While storage fails the app opens as if there were none, says so, and goes on reading. */
function * readSeat () {
  const { crashReports } = yield getDevice()
  const { room } = yield getServices()
  for (let reads = 1; yield select(isOutside); reads++) {
    try {
      const seat = yield room.loadSeat()
      if (reads > QUICK_READS) yield put(noticeActions.noticeWithdrawn(UNREADABLE))
      return seat
    } catch (error) {
      if (error instanceof DamagedRecordError) {
        room.forgetSeat()
        yield put(noticeActions.noticeWithdrawn(UNREADABLE))
        yield tell(DAMAGED, isOutside)
        return null
      }
      if (reads === 1) crashReports.report(error)
    }
    if (reads === QUICK_READS) {
      yield put(roomActions.noSeatFound())
      yield tell(UNREADABLE, isOutside)
    }
    yield sleep(reads < QUICK_READS ? QUICK_RETRY_MS : SLOW_RETRY_MS)
  }
  return null
}

/** The date is not trusted to end a room, but it is reason enough to ask. Anyone else in reach settles the question. */
function * askIfStillWanted ({ isHost, room: { code } }) {
  const showWhile = state => {
    const { phase, members, hostReachable } = getRoom(state)
    return phase === 'inside' && (isHost ? !members.slice(1).some(member => member.reachable) : !hostReachable)
  }
  const leave = { label: isHost ? 'Close room' : 'Leave', tone: 'danger', action: roomActions.leaveConfirmed() }
  yield put(noticeActions.dialogRaised({
    title: `Still using room ${code}?`,
    detail: 'By this phone’s date, it was last used more than 3 hours ago.',
    choices: [{ label: 'Stay' }, leave]
  }, { showWhile }))
}

/** At launch, takes this phone back into the room that it was in. */
export function * resumeMembership () {
  const { network } = yield getDevice()
  const { room } = yield getServices()
  const { displayName } = yield until(state => getProfile(state).loaded && getProfile(state))
  yield call(noteNetwork, yield network.read())
  const seat = yield call(readSeat)
  if (!(yield select(isOutside))) return
  if (seat?.isHotspot && !seat.isOver) yield put(roomActions.hotspotClaimed())
  const isBack = Boolean(seat && displayName) && room.resume(seat)
  if (!isBack) return yield put(roomActions.noSeatFound())
  if (seat.seemsOld) yield call(askIfStillWanted, seat)
}
