import assert from 'node:assert/strict'
import { test } from 'node:test'
import { FAULTS, PHASES, drawPlan, playEvening } from '#simulator/evening/index.js'

const HOST = 0
const MEMBER = 1
const AFTER_MS = { lobby: 300, countdown: 500, recording: 2000, gathering: 30, export: 30 }
const EXPORT_FAULTS = ['call', 'lock', 'kill', 'power cut', 'full disk', 'failing reads', 'failing writes']

const fault = (kind, phone, afterMs, forMs, more) => ({ kind, phone, phase: 'recording', afterMs, forMs, chance: 0.9, ...more })

const planOf = (seed, systems, ...takes) => ({
  seed,
  hasRelay: seed % 3 > 0,
  phones: systems.map((os, index) => ({ os, at: [index, 0] })),
  keepers: [],
  takes
})

async function assertSurvives (plan) {
  const { problems, counts, story } = await playEvening(plan)
  assert.deepEqual(problems, [], [...story, ...problems.map(problem => problem.text)].join('\n'))
  return counts
}

async function problemsWhen (spoil) {
  const plan = planOf(3, ['ios', 'android', 'ios'], { lengthMs: 3000, skipAfterMs: 3000, faults: [] })
  const { problems } = await playEvening(plan, { before: spoil })
  return problems.map(({ kind, text }) => `${kind}: ${text}`).join('\n')
}

test('the checker passes an evening with no faults, and every phone owes the whole take', async () => {
  const { owedMs } = await assertSurvives(planOf(3, ['ios', 'android', 'ios'], { lengthMs: 3000, faults: [] }))
  assert.equal(Math.round(owedMs), 3 * 3000)
})

test('the checker fails when members record nothing', async () => {
  const nothing = async () => new Uint8Array(0)
  const problems = await problemsWhen(({ phones }) => {
    for (const { device } of phones.slice(1)) device.encoder.openTrack = () => ({ encode: nothing, close: nothing })
  })
  assert.match(problems, /^lost: take 1: Bo's audio of .* is on no disk\nlost: take 1: Cy's audio of .* is on no disk$/)
})

test('the checker fails when a track is shifted by 1 s', async () => {
  const problems = await problemsWhen(({ phones }) => {
    const { microphone } = phones[MEMBER].device
    const { open } = microphone
    microphone.open = handlers => open({ ...handlers, onBuffer: (samples, atMs) => handlers.onBuffer(samples, atMs - 1000) })
  })
  assert.match(problems, /misplaced: take 1: Bo's fitted audio of .* plays -(99\d|100\d) ms late/)
})

test('the checker fails when a receipt comes early', async () => {
  const problems = await problemsWhen(({ phones }) => {
    const { peers } = phones[MEMBER].app.services
    const { request } = peers
    const early = { track_chunk: 'stored', take_sent: 'stored', take_verify: 'receipt' }
    peers.request = async (to, type, ...rest) => early[type] ? { outcome: early[type] } : request(to, type, ...rest)
  })
  assert.match(problems, /^deleted: take 1: at .* s Bo removed the only copy of/)
})

let seed = 0
for (const phase of PHASES) {
  for (const kind of phase === 'export' ? EXPORT_FAULTS : Object.keys(FAULTS)) {
    const roles = phase === 'export' || kind === 'relay down' ? ['host'] : ['host', 'member']
    for (const [phone, role] of roles.entries()) {
      seed++
      const plan = planOf(seed, (seed >> 1) % 2 ? ['ios', 'android'] : ['android', 'ios'], {
        lengthMs: phase === 'recording' || phase === 'countdown' ? 9000 : 2000,
        then: phase === 'export' ? 'export' : undefined,
        faults: [fault(kind, phone, AFTER_MS[phase], 1500, { phase })]
      })
      test(`no audio is lost: ${role}, ${kind}, in ${phase}`, () => assertSurvives(plan))
    }
  }
}

const OVERLAPS = {
  'a locked iPhone gets a call and sleeps': phone => [fault('lock', phone, 1000, 12000), fault('call', phone, 2000, 4000)],
  'a freeze runs into a call': phone => [fault('stall', phone, 1000, 5000), fault('call', phone, 5000, 3000)],
  'a reboot comes back with its date behind': phone => [fault('reboot', phone, 4000, 2000), fault('date', phone, 5000, 0)],
  'a relaunch finds its date far ahead': phone => [fault('kill', phone, 4000, 2000), fault('date', phone, 5000, 0, { chance: 0.85 })],
  'the take\'s record is damaged mid-take': phone => [fault('damaged record', phone, 4000, 500, { key: 'take/' })],
  'reads fail at a relaunch': phone => [fault('kill', phone, 4000, 500), fault('failing reads', phone, 4400, 1000)]
}

for (const [story, faultsOn] of Object.entries(OVERLAPS)) {
  for (const [phone, role] of ['host', 'member'].entries()) {
    const plan = planOf(++seed, ['ios', 'ios', 'android'], { lengthMs: 20000, faults: faultsOn(phone) })
    test(`no audio is lost: ${role}, ${story}`, () => assertSurvives(plan))
  }
}

test('a track from a clock that never met the host is kept, and labelled as not placed', async () => {
  const faults = [fault('Wi-Fi off', MEMBER, 1000, 22000), fault('reboot', MEMBER, 3000, 500), fault('date', MEMBER, 3200, 0),
    fault('reboot', MEMBER, 16000, 500), fault('date', MEMBER, 16200, 0, { chance: 0.45 })]
  const { unplaced } = await assertSurvives(planOf(3, ['ios', 'android'], { lengthMs: 15000, faults }))
  assert.ok(unplaced > 0)
})

test('a skipped track stays on its phone when the host deletes the take', () => assertSurvives(planOf(3, ['ios', 'android'],
  { lengthMs: 3000, skipAfterMs: 300, then: 'delete', faults: [fault('Wi-Fi off', MEMBER, 2000, 6000)] },
  { lengthMs: 1500, faults: [fault('date', HOST, 500, 0)] }
)))

test('members keep their tracks when the host dies before it could store the take', () => {
  const faults = [fault('full disk', HOST, 0, 7000, { phase: 'countdown' }), fault('kill', HOST, 700, 8000, { phase: 'countdown' })]
  return assertSurvives(planOf(3, ['ios', 'ios'], { lengthMs: 4000, faults }))
})

test('a headset that is plugged in just as the microphone comes back displaces no audio', async () => {
  for (let afterMs = 700; afterMs <= 900; afterMs += 20) {
    const faults = [fault('ring', MEMBER, 500, 630), fault('headset', MEMBER, 500 + afterMs, 0)]
    await assertSurvives(planOf(3, ['android', 'ios'], { lengthMs: 2500, faults }))
  }
})

for (let seed = 1; seed <= 10; seed++) {
  test(`no audio is lost in a drawn evening, seed ${seed}`, () => assertSurvives(drawPlan(seed)))
}
