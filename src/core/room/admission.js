import { answerHandshake, createRateLimit } from '#core/link'
import { linkSchemas, read } from './messages.js'
import { join, obey, reseat, seatOf, snapshotOf, tokenOf } from './rules.js'

/** For the whole room, until the host allows more. Other bands' joiners use a few, as each tries every host nearby. */
export const MAX_WRONG_CODES = 150
// So that one phone cannot use them all up in a moment.
const WRONG_CODES_PER_ADDRESS = { count: 20, periodMs: 2 * 60 * 1000 }

/**
 * Who gets into the host's room. It keeps each seat's key and the count of wrong codes, which never leave this phone.
 * @param {{ keys?: { deviceId: string, key: string }[], wrongCodes?: number }} stored
 */
export function createAdmission ({ device, links }, { keys = [], wrongCodes = 0 }, { getRoom, setRoom, onChange }) {
  const perAddress = createRateLimit(WRONG_CODES_PER_ADDRESS, device.clock)
  const isLocked = () => wrongCodes >= MAX_WRONG_CODES

  function setWrongCodes (count) {
    wrongCodes = Math.max(0, count)
    onChange()
  }

  /** A guesser need not say that it was wrong, so every try counts until it proves right. */
  function spendTry (address) {
    const { code, expired, state } = getRoom()
    if (expired || state === 'closed') return { refusal: 'not_found' }
    if (isLocked()) return { refusal: 'locked' }
    if (!perAddress.spend(address)) return { refusal: 'rate_limited' }
    setWrongCodes(wrongCodes + 1)
    return { code }
  }

  function refundTry (address) {
    perAddress.refund(address)
    setWrongCodes(wrongCodes - 1)
  }

  function letIn (channel, deviceId, room) {
    setRoom(room)
    channel.send('joined', { room: snapshotOf(getRoom()) })
    links.attach(deviceId, channel)
  }

  function answerJoin (channel, key, joiner) {
    const { deviceId } = joiner
    const { room, error } = join(getRoom(), { ...joiner, code: getRoom().code })
    if (error) return channel.refuse(error)
    keys = [...keys.filter(entry => entry.deviceId !== deviceId && tokenOf(room, entry.deviceId)), { deviceId, key }]
    letIn(channel, deviceId, room)
    onChange()
  }

  function answerRejoin (channel, deviceId, { lanAddress, report }) {
    if (!seatOf(getRoom(), deviceId)) return channel.refuse('removed')
    const room = reseat(getRoom(), { deviceId, lanAddress })
    letIn(channel, deviceId, obey(room, deviceId, report).room ?? room)
  }

  function awaitRequest (channel, { key, deviceId }) {
    channel.handle({
      onMessage (type, body) {
        if (getRoom().state === 'closed') return channel.close()
        if (!deviceId) refundTry(channel.remoteAddress)
        if (type === 'code_check' && !deviceId) return channel.refuse('code_taken')
        const request = type === (deviceId ? 'rejoin' : 'join_room') && read(linkSchemas[type], body)
        if (!request) channel.refuse('bad_message')
        else if (deviceId) answerRejoin(channel, deviceId, request)
        else answerJoin(channel, key, request)
      }
    })
  }

  return {
    meet: meeting => answerHandshake(meeting, device.random, {
      sessionId: getRoom().sessionId,
      spendTry: () => spendTry(meeting.channel.remoteAddress),
      getKeys: () => keys,
      onSecure: partner => awaitRequest(meeting.channel, partner)
    }),
    isLocked,
    unlock: () => setWrongCodes(0),
    keys: () => keys,
    record: () => ({ keys, wrongCodes })
  }
}
