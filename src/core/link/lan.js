import * as v from 'valibot'
import { createEmitter } from '#core/utils'
import { USUAL_PORT, checkEndpoint, fingerprintOf, toEndpoint } from './addresses.js'
import { createChannel } from './channel.js'
import { proofSchema } from './handshake.js'
import { sign } from './proofs.js'

/** The version of the relay's messages. Those between phones have their own. */
export const PROTOCOL = 1
export const LINK_PROTOCOL = 2

const MAX_GOODBYES = 48

const DIAL_TIMEOUT_MS = 2000
const STRANGERS_PER_ADDRESS = 8
const MAX_STRANGERS = 64

const uuid = v.pipe(v.string(), v.uuid())
const helloSchema = v.object({
  nonce: uuid,
  tag: proofSchema,
  hosting: v.nullable(uuid),
  hostAddress: v.nullable(v.pipe(v.string(), v.maxLength(64))),
  goodbyes: v.pipe(v.array(proofSchema), v.maxLength(MAX_GOODBYES))
})

/**
 * Another phone, after both have said hello.
 * @typedef {object} Meeting
 * @property {object} channel
 * @property {string | null} endpoint what was dialled, or null if the other phone dialled
 * @property {string | null} hosting the session that it hosts
 * @property {string | null} hostAddress where its own host is, if it is a member
 * @property {string[]} goodbyes its proofs that it has left or closed a room
 * @property {string} ownNonce
 * @property {string} theirNonce
 * @property {(deviceId: string) => boolean} isDevice recognises a known phone; a stranger learns no lasting id
 */

/**
 * What this phone is doing on the network.
 * @typedef {object} Role
 * @property {(meeting: Meeting) => void} onMeeting takes the channel, or closes it
 * @property {string} [hosting]
 * @property {() => string} [hostAddress]
 * @property {(hello: { isOlder: boolean, isHost: boolean }) => void} [onOtherProtocol]
 */
const BYSTANDER = { onMeeting: ({ channel }) => channel.close() }

/** This phone's place on the local network: its one listener, its dialling, and the hello that both lead to. */
export function createLan ({ clock, crashReports, random, sockets }, getDeviceId) {
  const moved = createEmitter()
  const met = createEmitter()
  const strangers = new Set()
  let goodbyes = []
  let network = { kind: 'none', address: null, mask: null, gateway: null }
  let role = BYSTANDER
  let opening = null
  let port = null
  let lastHostToDial = null

  function refuseProtocol (channel, hello) {
    role.onOtherProtocol?.({ isOlder: !(hello?.protocol > LINK_PROTOCOL), isHost: Boolean(hello?.hosting) })
    channel.refuse('unsupported_protocol', { protocol: LINK_PROTOCOL })
  }

  function greet (connection, endpoint) {
    const channel = createChannel(connection, clock)
    const ownNonce = random.uuid()
    channel.handle({
      onMessage (type, body) {
        if (type === 'hello' && body?.protocol !== LINK_PROTOCOL) return refuseProtocol(channel, body)
        const { success, output } = v.safeParse(helloSchema, body)
        if (type !== 'hello' || !success) return channel.refuse('bad_message')
        const { nonce: theirNonce, tag, ...hello } = output
        if (hello.hosting && !endpoint) lastHostToDial = toEndpoint(channel.remoteAddress)
        const isDevice = deviceId => tag === sign(deviceId, theirNonce)
        const meeting = { ...hello, channel, endpoint, ownNonce, theirNonce, isDevice }
        channel.handle({})
        met.emit(meeting)
        role.onMeeting(meeting)
      }
    })
    channel.send('hello', {
      protocol: LINK_PROTOCOL,
      nonce: ownNonce,
      tag: sign(getDeviceId(), ownNonce),
      hosting: role.hosting ?? null,
      hostAddress: role.hostAddress?.() ?? null,
      goodbyes
    })
    return channel
  }

  function accept (connection) {
    const fromThere = [...strangers].filter(({ remoteAddress }) => remoteAddress === connection.remoteAddress)
    if (strangers.size >= MAX_STRANGERS || fromThere.length >= STRANGERS_PER_ADDRESS) return connection.close()
    const channel = greet(connection, null)
    strangers.add(channel)
    channel.settled.then(() => strangers.delete(channel))
  }

  /** Resolves to whether this phone listens. The listener then stays, to tell a late member that its host has left. */
  function open () {
    opening ??= sockets.listen(USUAL_PORT, accept).catch(() => sockets.listen(0, accept)).then(listener => {
      port = listener.port
      moved.emit({ hasNewAddress: false })
      return true
    }, error => {
      crashReports.report(error)
      opening = null
      return false
    })
    return opening
  }

  const lanAddress = () => port && toEndpoint(network.address, port)

  /** Resolves when the dial has failed or its handshake is over. */
  async function dial (endpoint) {
    const target = checkEndpoint(endpoint, network.address, network.mask)
    if (!target || endpoint === lanAddress()) return
    const connection = await sockets.dial(target.address, target.port, DIAL_TIMEOUT_MS).catch(() => null)
    if (connection) await greet(connection, endpoint).settled
  }

  function setNetwork (next) {
    const before = network
    network = next
    if (before.address === next.address && before.gateway === next.gateway && before.mask === next.mask) return
    moved.emit({ hasNewAddress: Boolean(before.address && next.address) && before.address !== next.address })
  }

  return {
    open,
    dial,
    setNetwork,
    /** `fn({ hasNewAddress })`, when the way to this phone has changed. A new address kills every connection. */
    onMove: moved.on,
    /** `fn(meeting)` for every phone that says hello, before the role gets it. */
    onHello: met.on,
    setGoodbyes (proofs) { goodbyes = proofs.slice(0, MAX_GOODBYES) },
    /** @param {Role | null} next */
    setRole (next) { role = next ?? BYSTANDER },
    port: () => port,
    /** The last host to have dialled this phone, which is all that a hotspot's owner may know of one. */
    lastHostToDial: () => lastHostToDial,
    gatewayEndpoint: () => toEndpoint(network.gateway),
    whereabouts: () => ({ lanAddress: lanAddress(), networkFingerprint: fingerprintOf(network) })
  }
}
