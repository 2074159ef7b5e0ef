import { CANCEL, buffers, eventChannel } from 'redux-saga'
import { call, cancel, fork, getContext, select, take } from 'redux-saga/effects'

export const getDevice = () => getContext('device')
export const getServices = () => getContext('services')

/** Waits on the device's clock. redux-saga's own `delay` uses bare timers, which a locked Android stops. */
export const sleep = ms => call(function * () {
  const { clock } = yield getDevice()
  let stop
  const elapsed = new Promise(resolve => { stop = clock.after(ms, resolve) })
  elapsed[CANCEL] = stop
  yield elapsed
})

/** Waits until the selector gives something truthy, and returns it. */
export const until = (selector, ...args) => call(function * () {
  while (true) {
    const value = yield select(selector, ...args)
    if (value) return value
    yield take('*')
  }
})

/** Runs `saga(value)` now and whenever the selected value changes, cancelling the run before. */
export const watch = (selector, saga) => fork(function * () {
  let value = yield select(selector)
  while (true) {
    const seen = value
    const task = yield fork(saga, seen)
    yield until(state => selector(state) !== seen)
    yield cancel(task)
    value = yield select(selector)
  }
})

/** Hands each outside event to `saga`, in order. `subscribe(emit)` returns the function that unsubscribes. */
export const listen = (subscribe, saga) => fork(function * () {
  const events = eventChannel(emit => subscribe((...values) => emit({ values })), buffers.expanding())
  try {
    while (true) yield call(saga, ...(yield take(events)).values)
  } finally {
    events.close()
  }
})
