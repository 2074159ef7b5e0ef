import { all, call } from 'redux-saga/effects'
import { getDevice, getServices, sleep } from '#core/utils'
import { LISTEN_MS, OWN_LISTEN_MS } from './ear.js'

// A phone may start its chirp only this soon after the host asks. Record may be tapped just after the asking and the
// news be held up, but a take starts 1500 ms after the tap: that leaves 800 ms for the speaker's latency and the echo.
export const PLAY_WITHIN_MS = 300
const REPLY_MS = 1000
const ASKINGS = 3

/** Returns the caller's answer, or null if it gave none in time. */
function * askToPlay (deviceId) {
  const { clock } = yield getDevice()
  const { peers } = yield getServices()
  const withinMs = PLAY_WITHIN_MS + OWN_LISTEN_MS + REPLY_MS
  for (let asking = 0; asking < ASKINGS; asking++) {
    const played = yield peers.request(
      deviceId,
      'check_play',
      { byHostMs: clock.nowMs() + PLAY_WITHIN_MS },
      { withinMs }
    )
    if (!played?.wasLate) return played
  }
  return null
}

/**
 * On the host: each caller plays in turn while the others listen, and then all report. Returns who did not hear
 * themselves.
 */
export function * conductPass ({ callers, listeners }) {
  const { clock, random } = yield getDevice()
  const { peers } = yield getServices()
  const round = random.uuid().slice(0, 8)
  const mute = []

  for (const from of callers) {
    const played = yield call(askToPlay, from)
    if (!played) continue
    const { atHostMs } = played
    if (atHostMs === null) {
      mute.push(from)
      continue
    }
    for (const deviceId of listeners) peers.send(deviceId, 'check_listen', { round, from, atHostMs })
    yield sleep(Math.min(LISTEN_MS, atHostMs + LISTEN_MS - clock.nowMs()))
  }
  yield all(listeners.map(deviceId => peers.request(deviceId, 'check_report', null, { withinMs: REPLY_MS })))
  return mute
}
