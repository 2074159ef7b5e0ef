import { beginHandshake } from '#core/link'
import { linkSchemas, read } from './messages.js'

/**
 * Asks the hosts that a search finds for a seat, one at a time, so a phone is never seated twice.
 *
 * @param {object} request
 * @param {(sessionId: string) => boolean} request.wants
 * @param {(meeting: object) => { code: string } | { key: string }} request.getSecret what the handshake proves
 * @param {(meeting: object, secret: object) => [type: string, body: object]} request.ask sent once it is secure
 * @param {(meeting: object, seat: { room: object, key: string }) => void} request.onJoined takes the channel
 * @param {(meeting: object, reason: string) => void} request.onRefused by a host that has proved the secret
 * @param {(meeting: object, reason: string) => void} request.onUnproved the handshake failed, whoever that was
 */
export function createJoinQueue ({ device }, { wants, getSecret, ask, onJoined, onRefused, onUnproved }) {
  const waiting = []
  let asked = null

  function askSecurely (meeting, secret, key) {
    const { channel } = meeting
    channel.handle({
      onClose: askNext,
      onMessage (type, body) {
        const answer = ['joined', 'error'].includes(type) && read(linkSchemas[type], body)
        if (answer?.room?.sessionId === meeting.hosting) {
          asked = null
          channel.handle({})
          return onJoined(meeting, { room: answer.room, key })
        }
        if (answer?.code) onRefused(meeting, answer.code)
        channel.close()
      }
    })
    channel.send(...ask(meeting, secret))
  }

  function askNext () {
    const meeting = waiting.shift()
    asked = meeting ?? null
    if (!meeting) return
    if (!meeting.channel.isOpen() || !wants(meeting.hosting)) {
      meeting.channel.close()
      return askNext()
    }
    const secret = getSecret(meeting)
    beginHandshake(meeting, device.random, secret, {
      onSecure: key => askSecurely(meeting, secret, key),
      onFailed (reason) {
        if (reason !== 'no_answer') onUnproved(meeting, reason)
        askNext()
      }
    })
  }

  return {
    add (meeting) {
      waiting.push(meeting)
      if (!asked) askNext()
    },
    /** Reaches the host that is being asked just now, which may have seated this phone already. */
    tell (command) {
      if (asked?.channel.isSecure()) asked.channel.send('command', command)
    },
    stop () {
      for (const { channel } of [...waiting.splice(0), asked].filter(Boolean)) channel.close()
    }
  }
}
