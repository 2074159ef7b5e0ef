import { all, call } from 'redux-saga/effects'
import { getDevice, getServices, sleep } from '#core/utils'
import { LISTEN_MS, OWN_LISTEN_MS } from './ear.js'
import { HEARD, LISTEN, PLAY, PLAYED, REPORT } from './messages.js'

// A phone may start its call only this soon after the host asks. Record may be tapped just after the asking and the
// news be held up, but a take starts 1500 ms after the tap: that leaves 800 ms for the speaker's latency and the echo.
export const PLAY_WITHIN_MS = 300
const REPLY_MS = 1000
const ASKINGS = 3

/** Sends a message of this round, and resolves to the reply, or to null. */
function ask ({ clock, post }, deviceId, [message, reply], body, withinMs) {
  return new Promise(resolve => {
    const undo = [
      post.on(reply, (answer, from) => { if (from === deviceId && answer.round === body.round) finish(answer) }),
      clock.after(withinMs, () => finish(null))
    ]
    function finish (answer) {
      for (const step of undo) step()
      resolve(answer)
    }
    if (!post.send(deviceId, message, body)) finish(null)
  })
}

/** Returns the caller's answer, or null if it gave none in time. */
function * askToPlay (link, deviceId, round) {
  for (let asking = 0; asking < ASKINGS; asking++) {
    const body = { round, byHostMs: link.clock.nowMs() + PLAY_WITHIN_MS }
    const played = yield call(ask, link, deviceId, [PLAY, PLAYED], body, PLAY_WITHIN_MS + OWN_LISTEN_MS + REPLY_MS)
    if (!played?.wasLate) return played
  }
  return null
}

/** On the host: each caller plays in turn while the others listen, and then all report. Returns who did not hear themselves. */
export function * conductRound (callers) {
  const { clock, random } = yield getDevice()
  const { soundCheck: { post } } = yield getServices()
  const link = { clock, post }
  const round = random.uuid().slice(0, 8)
  const mute = []

  for (const from of callers) {
    const played = yield call(askToPlay, link, from, round)
    if (!played) continue
    const { atHostMs } = played
    if (atHostMs === null) {
      mute.push(from)
      continue
    }
    for (const deviceId of callers) post.send(deviceId, LISTEN, { round, from, atHostMs })
    yield sleep(Math.min(LISTEN_MS, atHostMs + LISTEN_MS - clock.nowMs()))
  }
  yield all(callers.map(deviceId => call(ask, link, deviceId, [REPORT, HEARD], { round }, REPLY_MS)))
  return mute
}
