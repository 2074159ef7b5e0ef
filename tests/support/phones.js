import assert from 'node:assert/strict'
import { createWorld } from '#simulator/world.js'

/** A world that closes with the test, and fails it if any app reported a fault. A phone may be just its system's name. */
export async function openWorld (t, phones, scenario = {}, options = {}) {
  const described = phones.map(phone => typeof phone === 'string' ? { os: phone } : phone)
  const world = await createWorld({ ...scenario, phones: described }, { codec: 'blank', ...options })
  t.after(async () => {
    await world.close()
    assert.deepEqual(world.errors, [])
  })
  return world
}
