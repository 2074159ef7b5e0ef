import { partsOf } from '#core/takes'
import { builtInScenario } from '../scenario/built-in.js'
import { loadScenario } from '../scenario/load.js'
import { RehearsalError } from '../scenario/parse.js'
import { createWorld } from '../world.js'
import { playScenario } from './play.js'
import { createProgress } from './progress.js'
import { prepareFolder, writeResults } from './results.js'

export { RehearsalError }

const [FEWEST_PHONES, MOST_PHONES] = [2, 8]

function describePart ({ displayName, tracks, notes }, index) {
  const latencies = tracks.map(track => track.latencyMs.toFixed(1)).join(' then ')
  const sync = tracks.every(track => track.soundChecked) ? `in sync, input latency ${latencies} ms` : 'roughly in sync'
  const count = tracks.length > 1 ? [`${tracks.length} tracks`] : []
  return `  ${index}  ${displayName}: ${[sync, ...count, ...notes.map(note => note.toLowerCase())].join(', ')}`
}

function summarise ({ take }, { folder, m4a }) {
  const parts = [...new Set(take.tracks.map(track => track.deviceId))].map(id =>
    partsOf(take).find(part => part.deviceId === id)
  )
  return [
    `Recorded ${(take.durationMs / 1000).toFixed(1)} s on ${parts.length} phones:`,
    ...parts.map(describePart),
    `The files are in ${folder}: mix.wav, ${m4a ? 'mix.m4a, ' : ''}solo/, raw/ and report.json`
  ].join('\n')
}

/** Plays a scenario file, or the built-in band, and writes the results to `folder`. Resolves to a summary to print. */
export async function rehearse ({ scenarioPath, folder, m4a }) {
  const scenario = scenarioPath ? await loadScenario(scenarioPath) : builtInScenario()
  const { length } = scenario.phones
  if (length < FEWEST_PHONES || length > MOST_PHONES) {
    throw new RehearsalError(`phones must list ${FEWEST_PHONES} to ${MOST_PHONES} phones; it has ${length}`)
  }
  await prepareFolder(folder)

  const progress = createProgress(process.stderr)
  const world = await createWorld(scenario)
  try {
    const takeId = await playScenario(world, progress)
    const report = await writeResults(world, takeId, { folder, m4a, progress })
    if (world.errors.length > 0) throw new RehearsalError('The take was exported, but the app reported a fault')
    return summarise(report, { folder, m4a })
  } finally {
    progress.end()
    for (const error of world.errors.slice(0, 3)) progress.say(`The app reported: ${error?.stack ?? error}`)
    await world.close()
  }
}
