import { test } from 'node:test'
import { createRandom } from '#simulator/random.js'
import { FAULTS, PHASES, randomFaults, surviveEvening } from './support/bad-evening.js'

const AFTER_MS = { lobby: 500, countdown: 500, recording: 9000, gathering: 250, mixing: 100, export: 30 }
let seed = 0

for (const phase of PHASES) {
  for (const kind of Object.keys(FAULTS)) {
    for (const [phone, role] of (kind === 'relay down' ? ['band'] : ['host', 'member']).entries()) {
      test(`no audio is lost: ${role}, ${kind}, in ${phase}`, () => surviveEvening(++seed, [{ phase, kind, phone, afterMs: AFTER_MS[phase], forMs: 8000 }]))
    }
  }
}

for (const seed of [1, 2, 3, 4]) {
  test(`no audio is lost in random faults, seed ${seed}`, () => surviveEvening(seed, randomFaults(createRandom(seed)), { codec: 'aac' }))
}
