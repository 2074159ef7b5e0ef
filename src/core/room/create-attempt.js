import { openRoom, toCode } from './rules.js'

const RELAY_WAIT_MS = 4000

/** Any of the 10,000 codes, evenly to within a few parts in a million. */
export const randomCode = random => toCode(random.bytes(4).reduce((number, byte) => number * 256 + byte, 0))

const hostOf = ({ self }, sessionId) => ({ ...self.introduce(), token: self.tokenFor(sessionId) })

function roomOf (phone, sessionId, code) {
  const createdAt = new Date(phone.device.clock.dateMs()).toISOString()
  return openRoom({ code, sessionId, createdAt }, hostOf(phone, sessionId))
}

/** A room whose code this phone picks itself. */
export const openLocalRoom = phone => roomOf(phone, phone.device.random.uuid(), randomCode(phone.device.random))

/** Asks the relay for a code. Ends in `onOpened(room)` or `onFailed(kind)`. Returns the function that gives up. */
export function attemptCreate (phone, relay, { onOpened, onFailed }) {
  const { clock, random } = phone.device
  const sessionId = random.uuid()
  const stop = clock.after(RELAY_WAIT_MS, () => fail('relay_down'))

  function fail (kind) {
    stop()
    onFailed(kind)
  }

  relay.follow({
    onOpen: () => relay.enter('create_room', { sessionId, ...hostOf(phone, sessionId) }),
    onDown: () => fail('relay_down'),
    onReply ({ type, code }) {
      if (type === 'error') return fail(['server_full', 'rate_limited'].includes(code) ? 'relay_busy' : 'relay_down')
      if (type !== 'joined') return
      stop()
      onOpened(roomOf(phone, sessionId, code))
    }
  })
  return stop
}
