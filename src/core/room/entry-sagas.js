import { call, put, select, takeLatest } from 'redux-saga/effects'
import { checkCode, getProfile } from '#core/profile'
import { getDevice, getServices, until } from '#core/utils'
import { describeProblem } from './problems.js'
import { getNetwork, getRoom } from './selectors.js'
import { roomActions } from './slice.js'

// Each step here returns the kind of problem that stops the phone getting in, or null.

export function * noteNetwork (network) {
  const { room } = yield getServices()
  room.setNetwork(network)
  yield put(roomActions.networkRead({ kind: network.kind, address: network.address }))
}

const askMicrophone = async ({ permissions }) =>
  await permissions.microphone() === 'granted' ? null : 'microphone_denied'
const askLocalNetwork = async ({ permissions }) =>
  await permissions.localNetwork() === 'granted' ? null : 'local_network_denied'

function * checkPhone () {
  const device = yield getDevice()
  if (!(yield select(getProfile)).displayName) return 'no_name'
  yield call(noteNetwork, yield device.network.read())
  if (!(yield select(getNetwork)).usable) return 'no_wifi'
  return yield askMicrophone(device)
}

/** Uses the time that the typing takes. A host may already dial, and so tell a hotspot's owner where it is. */
function * prepareToJoin () {
  const device = yield getDevice()
  const { room } = yield getServices()
  yield room.listen()
  device.discovery.scanAhead()
  return (yield askMicrophone(device)) ?? (yield askLocalNetwork(device))
}

function * create ({ isLocal }) {
  const device = yield getDevice()
  const { room } = yield getServices()
  yield put(roomActions.attemptBegan('creating'))
  const problem = (yield call(checkPhone)) ?? (yield askLocalNetwork(device))
  if (problem) return problem
  if (!(yield room.listen())) return 'cannot_listen'
  if (!isLocal && device.config.relayUrl) return yield room.create()
  room.createLocally()
  return null
}

function * join (text) {
  const device = yield getDevice()
  const { room } = yield getServices()
  const { code } = checkCode(text)
  if (!code) return 'bad_code'
  const wasRefused = (yield select(getRoom)).problem?.code === 'local_network_denied'
  yield put(roomActions.attemptBegan('joining'))
  // Android's question covers the screen, and the search's time must not run out beneath it.
  const asksFirst = wasRefused || device.network.needsAndroidPermission
  const problem = (yield call(checkPhone)) ?? (asksFirst ? yield askLocalNetwork(device) : null)
  if (problem) return problem
  // A member that cannot listen can still dial.
  yield room.listen()
  // iOS takes a second to answer about the local network, so the question runs beside the join.
  const refusal = askLocalNetwork(device)
  const outcome = room.join(code)
  const failure = yield Promise.race([outcome, refusal.then(problem => problem ?? outcome)])
  room.cancel()
  return failure && ((yield refusal) ?? failure)
}

const STEPS = {
  [roomActions.createTapped.type]: () => call(create, { isLocal: false }),
  [roomActions.localRoomChosen.type]: () => call(create, { isLocal: true }),
  [roomActions.joinTapped.type]: () => call(prepareToJoin),
  [roomActions.codeEntered.type]: text => call(join, text),
  [roomActions.attemptCancelled.type]: () => null
}

/** A new attempt, or a cancel, ends the one before. */
export function * enterRooms () {
  const { room } = yield getServices()
  yield takeLatest(Object.keys(STEPS), function * (action) {
    yield until(state => getRoom(state).phase !== 'starting')
    if ((yield select(getRoom)).phase === 'inside') return
    room.cancel()
    const problem = yield STEPS[action.type](action.payload)
    if (problem) yield put(roomActions.attemptFailed(describeProblem(problem, action)))
  })
}
