import { RECORD_DAMAGE } from '../phone/disk-view.js'

const PLENTY_BYTES = 32e9
const SECOND_MS = 1000
const HOUR_MS = 3600 * SECOND_MS
const DATE_SHIFTS_MS = [0.7 * SECOND_MS, 20 * SECOND_MS, HOUR_MS, 5 * HOUR_MS, 24 * 400 * HOUR_MS]

const pick = (list, chance) => list[Math.floor(chance * list.length)]

const closesApp = start => ({ start, state: 'closed', end: ({ phone }) => phone.launch() })

/** Half of these faults strike only once or twice. */
const strikes = ({ forMs, chance }) => ({ ms: forMs, count: pick([1, 2, Infinity, Infinity], chance) })

function damageRecord ({ phone, chance, key: wanted }) {
  phone.kill()
  const keys = phone.disk.recordKeys().filter(key => key.startsWith(wanted ?? ''))
  const key = pick(keys, chance)
  const how = pick(Object.keys(RECORD_DAMAGE), chance * keys.length % 1)
  // A record that is already damaged has no fields to lose.
  if (key) phone.disk.damageRecord(key, /^\{.*\}$/.test(phone.disk.recordText(key)) ? how : 'zeroed')
  return { key, note: `${key} ${how}` }
}

function changeDate ({ phone, chance }) {
  const ms = pick(DATE_SHIFTS_MS.flatMap(ms => [ms, -ms]), chance)
  phone.setDate(ms)
  return { note: `by ${ms / SECOND_MS} s` }
}

/**
 * What can go wrong. `start` is given the fault with its `phone`, and may return facts for the log. Faults with the
 * same `state` share one `end`, which runs when the last of them is over. `chance`, from 0 to 1, picks the details.
 */
export const FAULTS = {
  call: { start: ({ phone, forMs }) => { phone.call(forMs) } },
  ring: { start: ({ phone, forMs }) => { phone.ring(forMs) } },
  lock: { start: ({ phone }) => phone.lock(), state: 'locked', end: ({ phone }) => phone.unlock() },
  stall: { start: ({ phone, forMs }) => phone.stall(forMs) },
  headset: { start: ({ phone }) => { phone.connectHeadset() }, isInstant: true },
  date: { start: changeDate, isInstant: true },
  kill: closesApp(({ phone }) => phone.kill()),
  reboot: closesApp(({ phone }) => phone.reboot()),
  'power cut': closesApp(({ phone, chance }) => {
    const how = pick(['torn', 'zeroed'], chance)
    phone.cutPower(how)
    return { note: how }
  }),
  'damaged record': closesApp(damageRecord),
  'full disk': {
    start: ({ phone }) => phone.setFreeBytes(0),
    state: 'full',
    end: ({ phone }) => phone.setFreeBytes(PLENTY_BYTES)
  },
  'failing reads': {
    start: fault => {
      fault.phone.failReads(strikes(fault))
    }
  },
  'failing writes': {
    start: fault => {
      fault.phone.failWrites(strikes(fault))
    }
  },
  'broken encoder': {
    start: fault => {
      fault.phone.breakEncoder(strikes(fault))
    }
  },
  'Wi-Fi off': {
    start: ({ phone }) => phone.setWifi(false),
    state: 'offline',
    end: ({ phone }) => phone.setWifi(true)
  },
  'new address': { start: ({ phone }) => phone.changeAddress(), isInstant: true },
  'relay down': {
    start: ({ world }) => world.relay.stop(),
    state: 'no relay',
    end: ({ world }) => world.relay.start()
  },
  leave: {
    start: ({ phone, players }) => players.leave(phone),
    state: 'out',
    end: ({ phone, players }) => players.comeBack(phone)
  }
}

/** Returns `deal(fault, atMs)`, which makes a fault of a plan happen, and writes it in the log when it does. */
export function createDealer ({ world, log, players }) {
  const holds = new Map()

  function start (fault) {
    const { start, end, state, isInstant } = FAULTS[fault.kind]
    const context = { ...fault, phone: world.phones[fault.phone], world, players }
    log.addFault({ ...fault, forMs: isInstant ? 0 : fault.forMs, ...start(context) })
    if (!end) return
    const key = `${fault.phone} ${state}`
    holds.set(key, (holds.get(key) ?? 0) + 1)
    world.scheduler.after(fault.forMs, () => {
      holds.set(key, holds.get(key) - 1)
      if (holds.get(key) === 0) end(context)
    })
  }

  return function deal (fault, atMs) {
    log.expectTroubleUntil(atMs + (FAULTS[fault.kind].isInstant ? 0 : fault.forMs))
    world.scheduler.at(atMs, () => start(fault))
  }
}
