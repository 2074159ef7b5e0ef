import { createEmitter } from '#core/utils'
import { createMessaging } from './messaging.js'

/**
 * The channels that have passed the handshake, by the deviceId that each proved. `peers` is for every feature;
 * the rest is for the room, which decides who is a peer.
 */
export function createLinks (device, messageTable, getOwnId) {
  const channels = new Map()
  const { receive, request, on, abandon, guarded } = createMessaging(device, messageTable, send)
  const connected = createEmitter()
  const changed = createEmitter()
  const redialAsked = createEmitter()
  let lastBulkAtMs = -Infinity

  /** A phone may write to itself, so that the host takes part in a sound check as any member does. */
  function send (deviceId, type, body, payload) {
    const keepsOrder = Boolean(payload || messageTable[type]?.reply)
    if (deviceId !== getOwnId()) return channels.get(deviceId)?.send(type, body, payload, keepsOrder) ?? false
    Promise.resolve().then(() => receive(type, { from: deviceId, body, payload, receivedAtMs: device.clock.nowMs() }))
    return true
  }

  /** Closes a peer's channel, and says whether it had one. */
  function release (deviceId) {
    const channel = channels.get(deviceId)
    if (!channel) return false
    channels.delete(deviceId)
    channel.handle({})
    channel.close()
    abandon(deviceId)
    return true
  }

  function drop (deviceId) {
    const heardAtMs = channels.get(deviceId)?.heardAtMs()
    if (release(deviceId)) changed.emit(deviceId, heardAtMs)
  }

  /** A peer has one channel: a new one ends the old. */
  function attach (deviceId, channel) {
    release(deviceId)
    if (!channel.isOpen()) return changed.emit(deviceId, channel.heardAtMs())
    channels.set(deviceId, channel)
    channel.trust()
    channel.handle({
      onMessage: (type, body, payload, receivedAtMs) => receive(type, { from: deviceId, body, payload, receivedAtMs }),
      onBulk: atMs => { lastBulkAtMs = atMs },
      onQuietChange: () => changed.emit(deviceId, channel.heardAtMs()),
      onClose: () => drop(deviceId)
    })
    changed.emit(deviceId, channel.heardAtMs())
    connected.emit(deviceId)
  }

  return {
    attach,
    drop,
    dropAll: () => [...channels.keys()].forEach(drop),
    /** Connected, and heard from in the last few seconds. */
    isLive: deviceId => channels.get(deviceId)?.isQuiet() === false,
    hasLivePeerAt: address =>
      [...channels.values()].some(channel => channel.remoteAddress === address && !channel.isQuiet()),
    /** `fn(deviceId, heardAtMs)`, whenever `isLive` may have changed. */
    onChange: changed.on,
    onRedial: redialAsked.on,
    peers: {
      send,
      request,
      on,
      isConnected: deviceId => deviceId === getOwnId() || channels.has(deviceId),
      onConnect: listener => connected.on(guarded(listener)),
      redial: redialAsked.emit,
      lastBulkAtMs: () => lastBulkAtMs
    }
  }
}
