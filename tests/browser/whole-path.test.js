import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { readWav } from '#simulator/audio/wav.js'
import { visit } from './support/index.js'
import { findParts, framesApart, makePart, partAsWav } from './support/parts.js'
import { createRoom, enterName, exportWav, joinRoom, seesInRow } from './support/steps.js'

const NAMES = ['Ana', 'Bo', 'Cy']

/** What `npm start` runs. Resolves to the addresses that it prints. */
async function startSimulator (t) {
  const script = fileURLToPath(new URL('../../simulator/start.js', import.meta.url))
  const child = spawn(process.execPath, [script], { env: { ...process.env, PORT: '0' }, stdio: ['ignore', 'pipe', 'inherit'] })
  const exited = once(child, 'exit')
  t.after(async () => {
    child.kill()
    await exited
  })
  const printed = {}
  for await (const line of createInterface({ input: child.stdout })) {
    const [label, address] = line.split(/: +/)
    printed[label] = address
    if (printed.Phones) break
  }
  return { url: printed.Phones, relayUrl: printed.Relay }
}

test('on the page of `npm start`, three phones go from first launch to a WAV that holds each part, lined up', async t => {
  const { url, relayUrl } = await startSimulator(t)
  const { phones, sharedFile } = await visit(t, { url })
  const [ana, ...members] = phones.slice(0, NAMES.length)
  const parts = NAMES.map((_, seed) => makePart(seed))

  for (const [index, name] of NAMES.entries()) {
    await phones[index].handset.locator('input[type=file]').setInputFiles({ name: `${name}.wav`, mimeType: 'audio/wav', buffer: partAsWav(parts[index]) })
    await enterName(phones[index], name)
  }
  const code = await createRoom(ana)
  for (const member of members) await joinRoom(member, code)
  for (const name of NAMES) await seesInRow(ana, name, 'In sync')
  const health = await (await fetch(`${relayUrl.replace('ws', 'http')}/health`)).json()
  assert.equal(health.rooms, 1, 'the room is on the real relay')

  await ana.tap('Record')
  for (const phone of [ana, ...members]) await phone.screen.getByRole('timer').filter({ hasText: /^00:(0[3-9]|[1-5]\d)$/ }).waitFor()
  await ana.tap('Stop')
  await ana.type('Name the take', 'First song')
  await ana.tap('Save and mix')
  for (const member of members) await member.sees('waiting for host')

  await ana.role('switch', 'Auto level').click()
  const { name, bytes } = await sharedFile(() => exportWav(ana))
  assert.equal(name, 'First song.wav')
  const { channels, sampleRate } = readWav(bytes)
  assert.deepEqual([sampleRate, channels.length], [48000, 2])
  for (const channel of channels) {
    const found = findParts(parts, channel.subarray(sampleRate))
    // Centred at 100%, each is 3 dB down.
    for (const { gain } of found) assert.ok(gain > 0.6 && gain < 0.75, `a part at a gain of ${gain}`)
    const offsetsMs = found.map(({ offsetFrames }) => framesApart(offsetFrames, found[0].offsetFrames) * 1000 / sampleRate)
    assert.ok(Math.max(...offsetsMs) - Math.min(...offsetsMs) < 1, `parts at ${offsetsMs} ms`)
  }
})
