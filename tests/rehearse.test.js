import assert from 'node:assert/strict'
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { getTake, partsOf } from '#core/takes'
import { playScenario } from '#simulator/rehearse/play.js'
import { makeScratchFolder, runCommand } from './support/command.js'
import { openWorld } from './support/phones.js'

const COMMAND = fileURLToPath(new URL('../bin/synced-band.js', import.meta.url))
const QUIET = { say () {}, show () {} }

const run = (folder, ...args) => runCommand(process.execPath, [COMMAND, ...args], { cwd: folder })

async function rehearse (folder, scenario, ...args) {
  await writeFile(join(folder, 'scenario.json'), JSON.stringify(scenario))
  return run(folder, 'rehearse', 'scenario.json', ...args)
}

async function probe (path) {
  const { stdout } = await runCommand('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', path])
  return JSON.parse(stdout).streams[0]
}

/** The root mean square of the left and the right channel. */
async function levelsOf (path) {
  const { stdout } = await runCommand('ffmpeg', ['-v', 'error', '-i', path, '-f', 'f32le', '-'], { encoding: 'buffer' })
  const energy = [0, 0]
  for (let at = 0; at < stdout.length / 4; at++) energy[at % 2] += stdout.readFloatLE(4 * at) ** 2
  return energy.map(sum => Math.sqrt(sum / (stdout.length / 8)))
}

test('a rehearsal writes the app\'s own exports, and the same seed writes the same bytes', async t => {
  const folder = await makeScratchFolder(t)
  for (const [name, seed] of [['a.wav', 1], ['b.wav', 2]]) {
    await runCommand('ffmpeg', ['-f', 'lavfi', '-i', `anoisesrc=d=2:r=44100:c=pink:a=0.4:seed=${seed}`, name], { cwd: folder })
  }
  const scenario = {
    recordAtSeconds: 5,
    takeSeconds: 6,
    phones: [{ name: 'Sam', hears: 'a.wav' }, { name: 'Sam', hears: 'b.wav', os: 'android', micPpm: -80, at: [2, 0] }],
    mix: [{ pan: -1, volume: 0.5 }, { pan: 1 }]
  }
  await mkdir(join(folder, 'one/solo'), { recursive: true })
  for (const name of ['one/solo/5.wav', 'one/solo/mine.wav']) await writeFile(join(folder, name), '')

  const { code, stdout, stderr } = await rehearse(folder, scenario, '--out', 'one', '--m4a')
  assert.equal(code, 0, stderr)
  assert.match(stdout, /The files are in .*one/)
  const result = name => join(folder, 'one', name)

  await t.test('mix.m4a is 48 kHz stereo AAC near 256 kbps, as long as the WAV', async () => {
    const [m4a, wav] = [await probe(result('mix.m4a')), await probe(result('mix.wav'))]
    assert.deepEqual([m4a.codec_name, m4a.sample_rate, m4a.channels], ['aac', '48000', 2])
    assert.deepEqual([wav.codec_name, wav.sample_rate, wav.channels], ['pcm_s16le', '48000', 2])
    assert.ok(Math.abs(m4a.bit_rate / 256000 - 1) < 0.1, `${m4a.bit_rate} bits a second`)
    assert.ok(Math.abs(wav.duration - 6) < 0.01, `${wav.duration} s`)
    assert.ok(Math.abs(m4a.duration - wav.duration) < 0.025, `${m4a.duration} s`)
  })

  await t.test('the mix follows the scenario, and each solo is hard left at 100%', async () => {
    const [mix, first, second] = await Promise.all(['mix.wav', 'solo/0.wav', 'solo/1.wav'].map(name => levelsOf(result(name))))
    assert.deepEqual([first[1], second[1]], [0, 0])
    assert.ok(first[0] > 0.02)
    assert.ok(Math.abs(mix[0] / first[0] - 0.5) < 0.001 && Math.abs(mix[1] / second[0] - 1) < 0.001)
  })

  await t.test('the tracks and the report are there, and only old results were cleared', async () => {
    assert.deepEqual(await readdir(result('solo')), ['0.wav', '1.wav', 'mine.wav'])
    assert.equal((await probe(result('raw/1.aac'))).channels, 1)
    const { take } = JSON.parse(await readFile(result('report.json')))
    assert.deepEqual(take.tracks.map(track => track.memberName), ['Sam', 'Sam (2)'])
  })

  await t.test('a seed fixes a run', async () => {
    await rehearse(folder, scenario, '--out', 'two')
    for (const name of ['mix.wav', 'raw/1.aac', 'report.json']) {
      assert.ok((await readFile(result(name))).equals(await readFile(join(folder, 'two', name))), name)
    }
  })
})

test('a bad scenario, a take that fails and bad arguments each exit with a plain message', async t => {
  const folder = await makeScratchFolder(t)
  for (const [outcome, code, message] of [
    [await rehearse(folder, { phones: [{}, { micPpm: 'fast' }] }), 1, /^phones\[1\]\.micPpm must be a number/],
    [await rehearse(folder, { phones: [{}] }), 1, /^phones must list 2 to 8 phones/],
    [await rehearse(folder, { phones: [{}, { network: 'next door' }] }), 1, /^The band is not ready\. Bo: /],
    [await run(folder, 'rehearse', 'none.json'), 1, /none\.json\): there is no such file/],
    [await run(folder, 'rehearse', '--output', 'x'), 2, /^Unknown option '--output'/],
    [await run(folder, 'record'), 2, /^There is no command "record"/]
  ]) {
    assert.equal(outcome.code, code, outcome.stderr)
    assert.match(outcome.stderr, message)
    assert.doesNotMatch(outcome.stderr, /\n +at /)
  }
  assert.match((await run(folder, '--help')).stdout, /^Usage: synced-band/)
})

async function play (t, scenario) {
  const world = await openWorld(t, ['ios', 'android'], { recordAtSeconds: 4, takeSeconds: 8, ...scenario })
  const takeId = await playScenario(world, QUIET)
  return { world, take: getTake(world.phones[0].state(), takeId) }
}

for (const event of ['drop-audio', 'stall', 'set-date', 'wifi-off', 'lock', 'call', 'kill', 'relay-down']) {
  for (const [phone, whose] of ['the host', 'a member'].entries()) {
    test(`the take is gathered whole after "${event}" on ${whose}`, async t => {
      const { take } = await play(t, { events: [{ atSeconds: 4, phone, do: event, ms: event === 'lock' ? 20000 : 1000 }] })
      assert.ok(Math.abs(take.durationMs - 8000) < 100, `${take.durationMs} ms`)
      const cutTracks = take.tracks.filter(track => track.interrupted).map(track => track.memberName)
      assert.deepEqual([take.tracks.length, cutTracks], [event === 'kill' ? 3 : 2, ['call', 'kill'].includes(event) ? [['Ana', 'Bo'][phone]] : []])
    })
  }
}

test('the host retries a member who was away for longer than a minute', async t => {
  const { world, take } = await play(t, { events: [{ atSeconds: 7, phone: 1, do: 'wifi-off', ms: 90000 }] })
  assert.equal(take.tracks.length, 2)
  assert.ok(world.scheduler.nowMs() > 100000)
})

test('a host that is dead at the time for Stop stops the take once it is back', async t => {
  const { take } = await play(t, { events: [{ atSeconds: 6, phone: 0, do: 'kill', ms: 5000 }] })
  assert.deepEqual(partsOf(take).map(part => part.notes), [['Interrupted'], []])
  assert.ok(take.durationMs >= 11000 && take.durationMs < 12000, `${take.durationMs} ms`)
})
