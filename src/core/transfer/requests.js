import { replySchema } from './messages.js'

/** Far above any honest wait. A dead link is noticed long before, by its heartbeat. */
const REPLY_WITHIN_MS = 30000

/** Request and reply, from a member to its host. */
export function createRequests ({ clock }, peers) {
  const waiting = new Map()
  let lastId = 0

  const dropAll = () => { for (const settle of [...waiting.values()]) settle(null) }
  peers.on('track_reply', replySchema, ({ body }) => waiting.get(body.requestId)?.(body))
  peers.onDisconnect(dropAll)
  peers.onConnect(dropAll)

  /** Resolves to the reply, or to null when none can come. */
  return (hostId, type, body, payload) => new Promise(resolve => {
    const requestId = ++lastId
    const cancelTimer = clock.after(REPLY_WITHIN_MS, () => settle(null))
    function settle (reply) {
      cancelTimer()
      waiting.delete(requestId)
      resolve(reply)
    }
    waiting.set(requestId, settle)
    if (!peers.send(hostId, type, { ...body, requestId }, payload)) settle(null)
  })
}
