import * as v from 'valibot'
import { createEmitter } from '#core/utils'

/**
 * The channels that have passed the handshake, by the deviceId that each proved. `peers` is for every feature;
 * the rest is for the room, which decides who is a peer.
 */
export function createLinks ({ crashReports }) {
  const channels = new Map()
  const emitters = new Map()
  const connected = createEmitter()
  const disconnected = createEmitter()
  const changed = createEmitter()
  const redialAsked = createEmitter()
  let lastBulkAtMs = -Infinity

  // One feature's fault must not cost the others their messages.
  const guarded = listener => value => {
    try {
      listener(value)
    } catch (error) {
      crashReports.report(error)
    }
  }

  function on (type, schema, listener) {
    if (!emitters.has(type)) emitters.set(type, createEmitter())
    return emitters.get(type).on(guarded(message => {
      const { success, output: body } = v.safeParse(schema, message.body)
      if (success) listener({ ...message, body })
    }))
  }

  /** Closes a peer's channel, and says whether it had one. */
  function release (deviceId) {
    const channel = channels.get(deviceId)
    if (!channel) return false
    channels.delete(deviceId)
    channel.handle({})
    channel.close()
    disconnected.emit(deviceId)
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
      onMessage: (type, body, payload, receivedAtMs) => emitters.get(type)?.emit({ from: deviceId, body, payload, receivedAtMs }),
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
    hasLivePeerAt: address => [...channels.values()].some(channel => channel.remoteAddress === address && !channel.isQuiet()),
    /** `fn(deviceId, heardAtMs)`, whenever `isLive` may have changed. */
    onChange: changed.on,
    onRedial: redialAsked.on,
    peers: {
      send: (deviceId, type, body, payload) => channels.get(deviceId)?.send(type, body, payload) ?? false,
      on,
      isConnected: deviceId => channels.has(deviceId),
      onConnect: listener => connected.on(guarded(listener)),
      onDisconnect: listener => disconnected.on(guarded(listener)),
      redial: redialAsked.emit,
      lastBulkAtMs: () => lastBulkAtMs
    }
  }
}
