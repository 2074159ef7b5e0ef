import { linkSchemas, read } from './messages.js'

/**
 * Asks the hosts that a search finds for a seat, one at a time, so a phone is never seated twice.
 *
 * @param {object} request
 * @param {(sessionId: string) => boolean} request.wants
 * @param {(meeting: object) => [type: string, body: object]} request.ask
 * @param {(meeting: object, joined: object) => void} request.onJoined takes the channel, or closes it
 * @param {(meeting: object, error: object) => void} request.onRefused
 */
export function createJoinQueue (phone, { wants, ask, onJoined, onRefused }) {
  const waiting = []
  let asked = null

  function askNext () {
    asked = waiting.shift() ?? null
    if (!asked) return
    const meeting = asked
    const { channel } = meeting
    if (!channel.isOpen() || !wants(meeting.hosting)) {
      channel.close()
      return askNext()
    }
    channel.handle({
      onClose: askNext,
      onMessage (type, body) {
        const answer = ['joined', 'error'].includes(type) && read(linkSchemas[type], body)
        if (answer && type === 'joined') {
          asked = null
          return onJoined(meeting, answer)
        }
        if (answer) onRefused(meeting, answer)
        channel.close()
      }
    })
    channel.send(...ask(meeting))
  }

  return {
    add (meeting) {
      waiting.push(meeting)
      if (!asked) askNext()
    },
    /** Reaches the host that is being asked just now, which may have seated this phone already. */
    tell: command => asked?.channel.send('command', command),
    stop () {
      for (const { channel } of [...waiting.splice(0), asked].filter(Boolean)) channel.close()
    }
  }
}
