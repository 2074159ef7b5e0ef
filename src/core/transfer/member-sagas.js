import { call, fork, put, race, select, take } from 'redux-saga/effects'
import { getRoom } from '#core/room'
import { getTake, getTakesLoaded } from '#core/takes'
import { explainFailure, getDevice, getServices, listen, sleep, until, watch } from '#core/utils'
import { deliverTake, noteSummary, queryTake } from './delivery.js'
import { getHostToSendTo, getLiveTakeId, getMissedTakeId, getNextUnsentId } from './selectors.js'
import { planLive } from './send-plan.js'
import { transferActions } from './slice.js'
import { NotTakenError } from './uploader.js'

const RETRY_MS = 3000
const HOST_PROBLEMS = { storage: 'host_storage', fault: 'host_fault' }

/** Runs `job(link)` once, and returns whether it got to its end. */
function * attempt (hostId, takeId, job, options) {
  const { uploader } = yield getServices()
  const link = uploader.open(hostId, takeId, options)
  const hadTake = Boolean(yield select(getTake, takeId))
  try {
    yield call(job, link)
    return true
  } catch (error) {
    // A take that is deleted while it is being sent takes its files along.
    if (hadTake && !(yield select(getTake, takeId))) return true
    const isOwn = !(error instanceof NotTakenError)
    if (isOwn) yield call(explainFailure, yield getDevice(), error)
    const problem = isOwn ? 'own_fault' : HOST_PROBLEMS[error.outcome]
    if (problem) yield put(transferActions.sendingFailed({ takeId, problem }))
    return false
  } finally {
    link.close()
  }
}

/** The host's Retry, like a new link, brings its summaries again. */
const pause = () => race([sleep(RETRY_MS), take(transferActions.summaryHeard)])

function * persist (...args) {
  while (!(yield call(attempt, ...args))) yield pause()
}

/** Sends each chunk of the running take when it is full, and each tie when it is found. */
function * sendLive (hostId, takeId) {
  if (!takeId) return
  yield watch(
    state => getTake(state, takeId)?.ties,
    function * (ties) {
      if (ties?.length > 0) {
        yield call(persist, hostId, takeId, link => queryTake(link, { id: takeId, hostDeviceId: hostId }))
      }
    }
  )
  const sent = new WeakSet()
  // A track that cannot be placed may lie after the Stop, so it waits until that is known.
  const isDue = track => !sent.has(track) && track.timing !== 'none' && planLive(track)
  while (true) {
    const track = yield until(state => getTake(state, takeId)?.tracks.find(isDue))
    const isSent = yield call(attempt, hostId, takeId, link => link.sendTrack(planLive(track)), { isLive: true })
    if (isSent) sent.add(track)
    else yield pause()
  }
}

/** A take that keeps failing is passed over for a turn, so that it cannot hold up the others. */
function * sendFinished (hostId) {
  const passedIds = new Set()
  const getNext = state => getNextUnsentId(state, hostId, passedIds)
  while (true) {
    const { takeId } = yield race({ takeId: until(getNext), ...passedIds.size > 0 && { rested: pause() } })
    if (!takeId) {
      passedIds.clear()
      continue
    }
    const { isDone } = yield race({
      isDone: call(attempt, hostId, takeId, link => deliverTake(link, takeId)),
      overtaken: until(state => ![takeId, undefined].includes(getNext(state)) && getTake(state, takeId)?.unsent)
    })
    if (isDone === false) passedIds.add(takeId)
  }
}

/** So that the host does not wait for a phone that missed a take, recorded nothing or has deleted its copy. */
function * reportMissed (hostId) {
  while (true) {
    const takeId = yield until(getMissedTakeId)
    yield call(persist, hostId, takeId, link =>
      link.ask('take_sent', { sourceIds: [], hearings: [] }, ['stored', 'declined'])
    )
    yield put(transferActions.summaryHeard({ takeId, isAwaited: false }))
  }
}

function * sendToHost (hostId) {
  if (!hostId) return
  yield watch(getLiveTakeId, takeId => sendLive(hostId, takeId))
  yield fork(sendFinished, hostId)
  yield fork(reportMissed, hostId)
}

export function * sendTracks () {
  const { peers } = yield getServices()
  yield listen(emit => peers.on('take_summary', ({ from, body }) => emit(body, from)), function * (summary, from) {
    yield until(getTakesLoaded)
    if (from === (yield select(getRoom)).hostDeviceId) yield call(noteSummary, summary, from)
  })
  yield watch(getHostToSendTo, sendToHost)
}
