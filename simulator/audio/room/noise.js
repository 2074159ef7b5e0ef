import { createRandom } from '../../random.js'
import { dbToGain } from './acoustics.js'

const TABLE_FRAMES = 2 ** 18

let unitNoise = null
let latest = null

function tableAt (noiseDb) {
  if (latest?.noiseDb === noiseDb) return latest.table
  const random = createRandom('noise')
  const gain = dbToGain(noiseDb)
  unitNoise ??= new Float32Array(TABLE_FRAMES).map(random.normal)
  latest = { noiseDb, table: unitNoise.map(sample => Math.max(-1, Math.min(1, sample * gain))) }
  return latest.table
}

/**
 * White Gaussian noise at `noiseDb` dBFS RMS. Each call copies a random stretch of one table, which costs next to
 * nothing.
 */
export function createNoise (noiseDb, random) {
  const table = tableAt(noiseDb)
  return frames => {
    const from = Math.floor(random.next() * (TABLE_FRAMES - frames))
    return table.slice(from, from + frames)
  }
}
