import { getRoom } from '#core/room'
import { gatherBand, gatherTake, startTake, stopTake } from '../band.js'
import { createEventScheduler } from '../events.js'

const COUNTDOWN_MS = 1500
const STEP_MS = 1000
const LATE_MS = 50
const GATHERING_PATIENCE_MS = 10 * 60 * 1000

async function playUntil (world, startMs, endMs, progress) {
  const { scheduler, phones: [host] } = world
  const hasEndedByItself = () => getRoom(host.state()).state === 'gathering'
  while (scheduler.nowMs() < endMs && !hasEndedByItself()) {
    await scheduler.runTo(Math.min(endMs, scheduler.nowMs() + STEP_MS))
    progress.show('Recording', (scheduler.nowMs() - startMs) / (endMs - startMs))
  }
}

/** Plays a scenario from launch to a named take on the host. Resolves to the take's id. */
export async function playScenario (world, progress) {
  const { scheduler, scenario: { events, recordAtSeconds, takeSeconds } } = world
  const schedule = createEventScheduler(world)
  const recordAtMs = recordAtSeconds * 1000
  const isInLobby = event => event.atSeconds * 1000 < -COUNTDOWN_MS
  const lastFaultMs = Math.max(
    0,
    ...events.filter(event => event.do !== 'set-date').map(event => event.atSeconds * 1000 + (event.ms ?? 0))
  )

  for (const event of events.filter(isInLobby)) schedule(event, recordAtMs + COUNTDOWN_MS + event.atSeconds * 1000)
  progress.say(`Room ${await gatherBand(world)}: ${world.phones.map(phone => phone.name).join(', ')}`)
  await scheduler.runTo(recordAtMs)
  await gatherBand(world)

  const { startMs } = await startTake(world)
  const lateMs = startMs - COUNTDOWN_MS - recordAtMs
  if (lateMs > LATE_MS) {
    progress.say(
      `The band was not ready at ${recordAtSeconds} s, so Record was tapped ${(lateMs / 1000).toFixed(1)} s later`
    )
  }
  for (const event of events.filter(event => !isInLobby(event))) schedule(event, startMs + event.atSeconds * 1000)

  await playUntil(world, startMs, startMs + takeSeconds * 1000, progress)
  await stopTake(world)
  progress.say('Gathering the tracks')
  return gatherTake(world, { withinMs: lastFaultMs + GATHERING_PATIENCE_MS })
}
