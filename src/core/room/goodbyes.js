import * as v from 'valibot'
import { createDialler, proofSchema, toEndpoint } from '#core/link'
import { createRelayClient } from './relay-client.js'
import { createStoredRecord } from './stored-record.js'

const KEPT_GOODBYES = 3
// By then the others have given up by themselves, so a changed date can cost them no more than that wait.
const KEPT_FOR_MS = 24 * 60 * 60 * 1000
// After a goodbye, a launch or a change of network: quick dials at first, then slow ones, then none.
const QUICK_FOR_MS = 60_000
const SLOW_REDIAL_MS = 15_000
const DELIVER_FOR_MS = 10 * 60 * 1000

/**
 * Word that this phone has left or closed a room.
 * @typedef {object} Goodbye
 * @property {string} sessionId
 * @property {string[]} proofs which this phone's every hello then carries
 * @property {{ deviceId: string, endpoint: string | null }[]} untold the phones that have not yet had such a hello
 * @property {object | null} relayRequest what to send the relay, until it has answered
 */
const recordSchema = v.object({
  version: v.literal(1),
  goodbyes: v.array(v.object({
    sessionId: v.string(),
    saidAtMs: v.number(),
    proofs: v.array(proofSchema),
    untold: v.array(v.object({ deviceId: v.string(), endpoint: v.nullable(v.string()) })),
    relayRequest: v.nullable(v.looseObject({ type: v.picklist(['create_room', 'join_room']) }))
  }))
})

/** Hands a goodbye to the relay on a connection of its own. Returns the function that gives up. */
function tellRelay (device, { proofs, relayRequest: { type, ...fields } }, onDone) {
  const relay = createRelayClient(device)
  relay.follow({
    onOpen: () => relay.enter(type, fields),
    // The relay passes a `leave` on only while the host is connected, and sends `members` when the host comes back.
    onReply (reply) {
      if (reply.type === 'error' && ['rate_limited', 'server_full'].includes(reply.code)) relay.retryLater()
      else if (reply.type === 'error' || reply.state === 'closed') onDone()
      else if (reply.type === 'members') relay.send({ type: 'leave', proof: proofs[0] })
    }
  })
  return relay.close
}

/** Keeps goodbyes across launches and delivers them, for a phone that had no network when it left. */
export function createGoodbyes (device, lan) {
  const { clock, config, discovery } = device
  const record = createStoredRecord(device, 'goodbyes', recordSchema)
  let goodbyes = []
  let deliveries = []

  function store (next) {
    goodbyes = next
    lan.setGoodbyes(goodbyes.flatMap(goodbye => goodbye.proofs))
    record.save(goodbyes.length > 0 ? { version: 1, goodbyes } : null)
  }

  function change (sessionId, fields) {
    store(goodbyes.map(goodbye => goodbye.sessionId === sessionId ? { ...goodbye, ...fields } : goodbye))
  }

  const find = sessionId => goodbyes.find(goodbye => goodbye.sessionId === sessionId)

  /** Returns the function that stops. */
  function dialUntold ({ sessionId }) {
    const startedAtMs = clock.nowMs()
    let advertised = null
    const endpoints = () => [advertised, ...find(sessionId).untold.map(phone => phone.endpoint)]
    const longestWaitMs = () => clock.nowMs() - startedAtMs < QUICK_FOR_MS ? undefined : SLOW_REDIAL_MS
    const dialler = createDialler(lan, clock, endpoints, longestWaitMs)
    const stops = [
      dialler.stop,
      // The host of a room that was left may have moved.
      discovery.scan(({ id, address, port }) => {
        if (id !== sessionId) return
        advertised = toEndpoint(address, port)
        dialler.update()
      }),
      lan.onHello(({ isDevice }) => {
        const { untold } = find(sessionId)
        const rest = untold.filter(phone => !isDevice(phone.deviceId))
        if (rest.length < untold.length) change(sessionId, { untold: rest })
        if (rest.length === 0) stop()
      })
    ]
    const stop = () => stops.splice(0).forEach(stopOne => stopOne())
    dialler.update()
    return stop
  }

  function postToRelay (goodbye) {
    const stop = tellRelay(device, goodbye, () => {
      stop()
      change(goodbye.sessionId, { relayRequest: null })
    })
    return stop
  }

  const stopDelivering = () => deliveries.splice(0).forEach(stop => stop())

  function deliver () {
    stopDelivering()
    deliveries = [
      ...goodbyes.filter(goodbye => goodbye.untold.length > 0).map(dialUntold),
      ...goodbyes.filter(goodbye => goodbye.relayRequest).map(postToRelay)
    ]
    if (deliveries.length > 0) deliveries.push(clock.after(DELIVER_FOR_MS, stopDelivering))
  }

  function replace (next) {
    stopDelivering()
    store(next.slice(0, KEPT_GOODBYES))
    deliver()
  }

  lan.onMove(deliver)

  return {
    /** @param {Goodbye} goodbye */
    add (goodbye) {
      const relayRequest = config.relayUrl ? goodbye.relayRequest : null
      if (goodbye.proofs.length === 0 && !relayRequest) return
      const others = goodbyes.filter(other => other.sessionId !== goodbye.sessionId)
      replace([{ ...goodbye, relayRequest, saidAtMs: clock.dateMs() }, ...others])
      lan.open()
    },
    /** This phone is back in that room. */
    withdraw (sessionId) {
      if (find(sessionId)) replace(goodbyes.filter(goodbye => goodbye.sessionId !== sessionId))
    },
    /** Takes up the stored goodbyes. Rejects if they cannot be read. */
    async resume () {
      const stored = await record.load()
      if (!stored) return
      const recent = stored.goodbyes.filter(({ saidAtMs }) => clock.dateMs() - saidAtMs < KEPT_FOR_MS)
      replace([...goodbyes, ...recent.filter(goodbye => !find(goodbye.sessionId))])
      if (goodbyes.length > 0) lan.open()
    },
    has: sessionId => Boolean(find(sessionId))
  }
}
