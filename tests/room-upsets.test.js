import assert from 'node:assert/strict'
import { test } from 'node:test'
import { roomActions } from '#core/room'
import { gatherBand } from '#simulator/band.js'
import { createRandom } from '#simulator/random.js'
import { openWorld } from './support/phones.js'
import { idOf, isLinked, roomOf } from './support/room.js'

const SEEDS = 4
const UPSETS_PER_SEED = 16

const UPSETS = [
  ({ phone }) => phone.kill(),
  ({ phone }) => phone.launch(),
  ({ phone }) => phone.setWifi(false),
  ({ phone }) => phone.setWifi(true),
  ({ phone }) => phone.changeAddress(),
  ({ phone, ms }) => phone.stall(ms),
  ({ phone, ms }) => phone.lock(ms),
  ({ world }) => world.relay.stop(),
  ({ world }) => world.relay.start()
]

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`after random kills, stalls, locks and network faults everyone is back in the same seat (seed ${seed})`, async t => {
    const random = createRandom(seed)
    const pick = list => list[Math.floor(random.next() * list.length)]
    const world = await openWorld(t, ['Sam', 'Sam', 'Sam'].map(name => ({ name, os: pick(['ios', 'android']) })), { seed })
    const [host, ...members] = world.phones
    const code = await gatherBand(world)
    const seatsOn = phone => roomOf(phone).members.map(({ deviceId, displayName }) => [deviceId, displayName])
    const seats = seatsOn(host)
    await world.run(100)

    for (let count = 0; count < UPSETS_PER_SEED; count++) {
      pick(UPSETS)({ world, phone: pick(world.phones), ms: random.between(100, 6000) })
      await world.run(random.exponential(1000))
      for (const phone of world.phones) assert.notEqual(roomOf(phone).phase, 'outside')
    }

    for (const phone of world.phones) {
      phone.setWifi(true)
      if (!phone.isRunning()) phone.launch()
    }
    await world.run(7000)
    await world.runUntil(() => members.every(phone => isLinked(phone, host)), 15_000)
    for (const phone of world.phones) assert.deepEqual([roomOf(phone).code, seatsOn(phone)], [code, seats])

    host.dispatch(roomActions.memberRemoved(idOf(members[0])))
    await world.runUntil(() => roomOf(members[0]).phase === 'outside', 10_000)
  })
}
