// One take from lobby to export with faults dealt along the way, and the promises that must hold through them.
import assert from 'node:assert/strict'
import { exportActions } from '#core/export'
import { mixerActions } from '#core/mixer'
import { getProfile } from '#core/profile'
import { getRecordButton, getRecording } from '#core/recording'
import { getRoom } from '#core/room'
import { getStage } from '#core/session'
import { PACKET_FRAMES, getTake, openTrack, trackEndMs } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { exportTake, gatherBand, startTake, stopTake } from '#simulator/band.js'
import { createWorld } from '#simulator/world.js'

const TAKE_MS = 20000 // more than one chunk
const MAY_LOSE_MS = 2000
const RECOVERY_MS = 120000
const PLENTY_BYTES = 1e10

export const PHASES = ['lobby', 'countdown', 'recording', 'gathering', 'mixing', 'export']

/** Each starts a fault and returns what ends it. */
export const FAULTS = {
  killed (phone) { phone.kill(); return phone.launch },
  'relay down' (_, world) { world.relay.stop(); return () => world.relay.start() },
  'Wi-Fi off' (phone) { phone.setWifi(false); return () => phone.setWifi(true) },
  'new address' (phone) { phone.changeAddress() },
  'full disk' (phone) { phone.setFreeBytes(0); return () => phone.setFreeBytes(PLENTY_BYTES) },
  call (phone, _, ms) { phone.call(ms) },
  lock (phone) { phone.lock(); return phone.unlock }
}
const ENDS_A_TRACK = ['killed', 'full disk', 'call']

/** Read as a player would read it, from the files. */
async function playableMs (world, phone, track) {
  const { packetCount, readPackets } = await world.finish(openTrack(phone.device.files, track))
  assert.equal((await world.finish(readPackets(0, packetCount))).length, track.byteLength)
  assert.ok(packetCount * PACKET_FRAMES >= track.frameCount)
  return trackEndMs(track)
}

async function playEvening (world, faults) {
  const { scheduler, phones } = world
  const [host] = phones
  const dealt = []
  let calmAtMs = 0

  function enter (phase) {
    for (const { kind, phone: index, afterMs, forMs } of faults.filter(fault => fault.phase === phase)) {
      const atMs = scheduler.nowMs() + afterMs
      dealt.push({ kind, index, atMs, endMs: atMs + forMs })
      calmAtMs = Math.max(calmAtMs, atMs + forMs)
      scheduler.at(atMs, () => {
        const undo = FAULTS[kind](phones[index], world, forMs)
        scheduler.after(forMs, () => undo?.())
      })
    }
  }
  const calmDown = () => scheduler.runTo(calmAtMs + 1)
  const expect = (what, isSo) => world.runUntil(isSo, RECOVERY_MS).catch(() => assert.fail(`never: ${what}`))
  const everyoneReady = () => getRecordButton(host.state()).enabled && getRoom(host.state()).members.filter(member => member.status === 'ready' && member.reachable).length === phones.length

  await gatherBand(world)
  const ids = phones.map(phone => getProfile(phone.state()).deviceId)
  enter('lobby')
  await calmDown()
  await world.run(6000)
  await expect('everyone is ready', everyoneReady)

  const { takeId, startMs } = await startTake(world)
  await world.run(300)
  const heardStart = phones.map(phone => getRecording(phone.state()) !== null)
  enter('countdown')
  await scheduler.runTo(startMs)
  enter('recording')
  await scheduler.runTo(startMs + TAKE_MS)
  const stopMs = scheduler.nowMs()
  await stopTake(world)
  enter('gathering')
  await calmDown()

  await expect('Gathering ends', () => getStage(host.state()) === 'lobby' || getGathering(host.state())?.complete)
  host.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  const hostTake = () => getTake(host.state(), takeId)
  if (hostTake()?.tracks.length > 0 && faults.some(({ phase }) => phase === 'mixing' || phase === 'export')) {
    await world.run(500)
    host.dispatch(mixerActions.opened(takeId))
    enter('mixing')
    await calmDown()
    await world.run(2000)
    host.dispatch(mixerActions.opened(takeId))
    host.dispatch(exportActions.exportTapped({ takeId, format: 'wav' }))
    enter('export')
    await calmDown()
    await world.run(5000)
    const path = await exportTake(world, takeId)
    assert.deepEqual(host.disk.paths('cache/').filter(each => each !== path), [], 'no partial export is left')
    host.dispatch(mixerActions.closed())
  }
  await expect('every phone is back in the lobby, ready', () => everyoneReady() && phones.every(phone => getStage(phone.state()) === 'lobby'))
  await expect('every track is sent', () => phones.every(phone => !getTake(phone.state(), takeId)?.unsent))

  // What counts is on disk, so every phone starts afresh.
  await world.run(6000)
  for (const phone of phones) phone.launch()
  await world.run(3000)
  for (const [index, deviceId] of ids.entries()) {
    const cuts = dealt.filter(fault => fault.index === index && ENDS_A_TRACK.includes(fault.kind) && fault.endMs > startMs - MAY_LOSE_MS)
    const owedMs = Math.min(stopMs, ...cuts.map(fault => fault.atMs - MAY_LOSE_MS)) - startMs
    if (owedMs <= 0 || !heardStart[index]) continue
    const copies = phones.flatMap(phone => getTake(phone.state(), takeId)?.tracks.filter(track => track.deviceId === deviceId).map(track => ({ phone, track })) ?? [])
    assert.ok(copies.length > 0, `phone ${index}’s track is on no phone`)
    const { phone, track } = copies[0]
    const heldMs = await playableMs(world, phone, track)
    assert.ok(heldMs >= owedMs, `phone ${index} has ${heldMs} ms of ${owedMs}`)
    assert.ok(getTake(phone.state(), takeId).durationMs >= owedMs - 5, 'the take is long enough to play it')
    assert.equal(phone, host, `phone ${index}’s track never reached the host`)
  }
  assert.deepEqual(world.errors, [])
}

/** @param {{ phase: string, kind: string, phone: number, afterMs: number, forMs: number }[]} faults */
export async function surviveEvening (seed, faults, { codec = 'blank' } = {}) {
  const systems = seed % 2 ? ['ios', 'android', 'ios'] : ['android', 'ios', 'android']
  const world = await createWorld({ seed, phones: systems.map((os, index) => ({ os, at: [index, 0] })) }, { codec })
  try {
    await playEvening(world, faults)
  } finally {
    await world.close()
  }
}

/** One to four faults, each on any phone, in any phase, for up to 90 s. */
export function randomFaults (random) {
  const pick = list => list[Math.floor(random.next() * list.length)]
  return Array.from({ length: pick([1, 2, 3, 4]) }, () => {
    const phase = pick([...PHASES, 'recording', 'recording', 'gathering'])
    const afterMs = random.between(0, phase === 'recording' ? TAKE_MS : 1000)
    return { phase, kind: pick(Object.keys(FAULTS)), phone: pick([0, 1, 2]), afterMs, forMs: random.between(500, pick([5000, 20000, 90000])) }
  })
}
