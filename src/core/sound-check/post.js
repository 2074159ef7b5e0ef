import { createEmitter } from '#core/utils'

/** The link, with this phone as one more peer, so that the host takes part in its own check as any member does. */
export function createPost (peers, ownId) {
  const toSelf = createEmitter()
  return {
    send (deviceId, { type }, body) {
      if (deviceId !== ownId()) return peers.send(deviceId, type, body)
      Promise.resolve().then(() => toSelf.emit(type, body))
      return true
    },
    /** The handler gets `(body, from)`. Returns the function that unsubscribes. */
    on ({ type, schema }, handler) {
      const subscriptions = [
        peers.on(type, schema, ({ from, body }) => handler(body, from)),
        toSelf.on((sentType, body) => { if (sentType === type) handler(body, ownId()) })
      ]
      return () => { for (const unsubscribe of subscriptions) unsubscribe() }
    },
    canReach: deviceId => deviceId === ownId() || peers.isConnected(deviceId)
  }
}
