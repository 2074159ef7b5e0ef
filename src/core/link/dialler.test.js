import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createManualClock } from '../../../tests/support/manual-clock.js'
import { createDialler } from './dialler.js'

test('redials back off, can be hurried, and end when the endpoint is no longer wanted', async () => {
  const clock = createManualClock()
  const dialledAtMs = []
  let endpoints = ['host']
  const dialler = createDialler({ dial: async () => dialledAtMs.push(clock.nowMs()) }, clock, () => endpoints)

  async function pass (ms) {
    for (let step = 0; step < ms / 250; step++) {
      await Promise.resolve()
      clock.pass(250)
    }
  }

  dialler.update()
  await pass(6000)
  assert.deepEqual(dialledAtMs, [0, 250, 750, 1750, 3750, 5750])
  dialler.hurry()
  endpoints = []
  await pass(6000)
  assert.deepEqual(dialledAtMs.slice(6), [6000])
})
