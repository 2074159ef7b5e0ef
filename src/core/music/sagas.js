import { call, put, select } from 'redux-saga/effects'
import { getLevels, getOpenTakeId } from '#core/mixer'
import { takesActions } from '#core/takes'
import { getServices, until, watch } from '#core/utils'
import { getMusicToHear } from './selectors.js'

/** Lines up by the music those tracks of a take that the sweeps did not, and keeps what it found with the take. */
export function * alignByMusic (takeId) {
  const { hearMusic } = yield getServices()
  const music = yield select(getMusicToHear, takeId)
  if (!music) return
  const lags = yield call(hearMusic, music)
  if (lags) yield put(takesActions.musicMeasured({ takeId, music: { heard: music.heard, lags } }))
}

function * alignOpenTake () {
  yield watch(getOpenTakeId, function * (takeId) {
    if (!takeId) return
    // The Mixer opens first.
    yield until(getLevels, takeId)
    yield watch(state => getMusicToHear(state, takeId)?.heard, function * () { yield call(alignByMusic, takeId) })
  })
}

export const musicSagas = [alignOpenTake]
