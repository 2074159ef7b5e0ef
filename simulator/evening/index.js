import { profileActions } from '#core/profile'
import { markSamples } from '../audio/codec/marks.js'
import { createWorld } from '../world.js'
import { createDealer } from './faults.js'
import { StuckError, createHost } from './host.js'
import { NO_COUNTS, judgeAudio, judgeErrors } from './judge.js'
import { createLog } from './log.js'
import { startPlayers } from './players.js'
import { watchRemovals } from './removals.js'

export { FAULTS } from './faults.js'
export { NO_COUNTS } from './judge.js'
export { PHASES, drawPlan } from './plan.js'

/** Tracks that were skipped or cut off have this long to reach the host, once all is well. */
const DELIVERY_MS = 45000
const LOOK_AGAIN_MS = 3000
const LAUNCH_MS = 1000

async function play (plan, evening) {
  const { world, log } = evening
  const players = startPlayers(world, log)
  const host = createHost({ ...evening, deal: createDealer({ ...evening, players }) })
  for (const index of plan.keepers) world.phones[index].dispatch(profileActions.keepTrackSwitched(true))

  await host.gather()
  for (const take of plan.takes) await host.playTake(take)
  await host.gather()
  const endMs = log.nowMs() + DELIVERY_MS
  while ((await judgeAudio(evening)).problems.length > 0 && log.nowMs() < endMs) await world.run(LOOK_AGAIN_MS)

  // Only what is on disk counts.
  await world.run(LAUNCH_MS)
  log.tell('Every app is opened afresh')
  for (const phone of world.phones) phone.launch()
  await world.run(LAUNCH_MS)
  return judgeAudio(evening)
}

/**
 * Plays an evening's takes through its faults, lets the band recover as people would, and judges what is left.
 * docs/simulator.md gives the method.
 *
 * @param {import('./plan.js').Plan} plan
 * @param {object} [hooks]
 * @param {(world: object, log: object) => void} [hooks.before] runs first, for example to spoil the app on purpose
 * @param {(world: object, log: object) => void} [hooks.after] runs before the world is closed
 * @returns {Promise<{ problems: { kind: string, text: string }[], counts: object, story: string[] }>}
 */
export async function playEvening (plan, { before, after } = {}) {
  const options = plan.hasRelay ? { codec: 'blank' } : { codec: 'blank', relayUrl: null }
  const world = await createWorld({ seed: plan.seed, phones: plan.phones }, options)
  const log = createLog(world)
  log.tell(`${world.phones.map(({ name, os }) => `${name} (${os})`).join(', ')}; ${plan.hasRelay ? 'a' : 'no'} relay`)
  for (const { truth, index } of world.phones) truth.onCapture((samples, fromMs) => markSamples(samples, index, fromMs))

  try {
    before?.(world, log)
    const { problems, counts } = await play(plan, { world, log, removals: watchRemovals(world) }).catch(error => {
      if (!(error instanceof StuckError)) throw error
      return { problems: [{ kind: 'stuck', text: error.message }], counts: NO_COUNTS }
    })
    await after?.(world, log)
    return {
      problems: [...judgeErrors(world, log), ...problems],
      counts: { ...counts, faults: log.faults.length, roomMs: log.nowMs() },
      story: log.lines
    }
  } finally {
    await world.close()
  }
}
