import { createEmitter } from '#core/utils'
import { PINGS_PER_ROUND } from './rounds.js'

// Twice as fast while the rate between the clocks is still little known.
const EARLY_PING_MS = 50
const EARLY_PINGS = 3000
const PING_MS = 100
// The host's thread seals every answer and opens every track. So a large band shares these, and slows down sooner.
const HOST_EARLY_PINGS = 7000
const HOST_PING_MS = 22
// A link that has gone quiet gets a ping now and then, and no backlog to work through on its return.
const MAX_UNANSWERED = 10
const UNANSWERED_PING_MS = 500
const AFTER_BULK_MS = 200
// After a long silence the fit has a loose end, which a burst of pings ties down.
const LONG_SILENCE_MS = 5000
const CATCH_UP_PINGS = 100
const CATCH_UP_MS = 3000

/**
 * A member's pings, from now until `stop()`. `onPing` gets the four timestamps of each, and the id of the host's clock.
 */
export function startPinging ({ clock, peers, levels, hostId, countPingers, onPing }) {
  const caughtUp = createEmitter()
  let owedPings = PINGS_PER_ROUND // sent back to back
  let answered = 0
  let unanswered = 0
  let sentAtMs = -Infinity
  let heardAtMs = Infinity
  let cancelTimer

  const isBehindChunks = atMs => atMs - (peers.lastBulkAtMs() ?? -Infinity) < AFTER_BULK_MS

  function ping () {
    const level = levels.encodeOwn()
    sentAtMs = clock.nowMs()
    if (peers.send(hostId, 'ping', [sentAtMs, level])) unanswered++
  }

  function intervalMs () {
    const isEarly = answered < Math.min(EARLY_PINGS, HOST_EARLY_PINGS / countPingers())
    return isEarly ? EARLY_PING_MS : Math.max(PING_MS, HOST_PING_MS * countPingers())
  }

  function tick () {
    cancelTimer = clock.after(intervalMs(), tick)
    const nowMs = clock.nowMs()
    if (isBehindChunks(nowMs) || (unanswered >= MAX_UNANSWERED && nowMs - sentAtMs < UNANSWERED_PING_MS)) return
    ping()
  }

  function receive ({ body, receivedAtMs: t3 }) {
    const t0 = body[0]
    if (t3 - heardAtMs > LONG_SILENCE_MS) owedPings = CATCH_UP_PINGS
    heardAtMs = t3
    answered++
    unanswered = t0 === sentAtMs ? 0 : Math.max(0, unanswered - 1)
    levels.heardHost(body[3], t3)
    if (isBehindChunks(t0)) return
    onPing({ t0, t1: body[1], t2: body[2], t3, clockId: body[4] })
    if (owedPings === 0) return
    if (--owedPings === 0) caughtUp.emit()
    else if (unanswered === 0) ping()
  }

  /**
   * Resolves at once, unless the host has been silent of late: then after the burst on its return, or at a deadline.
   */
  function catchUp () {
    const isBehind = owedPings > 0 || clock.nowMs() - heardAtMs > LONG_SILENCE_MS
    if (!isBehind) return Promise.resolve()
    peers.redial(hostId)
    return new Promise(resolve => {
      const undo = [caughtUp.on(finish), clock.after(CATCH_UP_MS, finish)]
      function finish () {
        for (const step of undo) step()
        resolve()
      }
    })
  }

  const subscriptions = [
    peers.on('pong', receive),
    peers.onConnect(() => {
      unanswered = 0
      ping()
    })
  ]
  tick()

  function stop () {
    cancelTimer()
    caughtUp.emit()
    for (const unsubscribe of subscriptions) unsubscribe()
  }

  return { catchUp, stop }
}

/** The host's side. Returns the function that stops it. */
export function answerPings ({ clock, peers, levels, ownClock }) {
  return peers.on('ping', ({ from, body, receivedAtMs }) => {
    levels.heardMember(from, body[1], receivedAtMs)
    const codes = levels.encodeAll(receivedAtMs)
    const clockId = ownClock.idSince(receivedAtMs)
    if (clockId) peers.send(from, 'pong', [body[0], receivedAtMs, clock.nowMs(), codes, clockId])
  })
}
