import { getDialog, noticeActions } from '#core/notices'
import { getRecordButton, recordingActions } from '#core/recording'
import { getStage } from '#core/session'
import { getIsSoundChecking } from '#core/sound-check'
import { getTake } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { attend, canBeTapped, pickUp } from './attend.js'
import { roomOf } from './joining.js'

const NAMING_MS = 8000

/** Answers an open question with the choice that goes on. */
function goOn (phone) {
  const choices = getDialog(phone.state())?.choices
  if (!choices) return
  const main = choices.findIndex(choice => choice.tone === 'main')
  phone.dispatch(noticeActions.dialogAnswered(main >= 0 ? main : choices.findIndex(choice => choice.action)))
}

/** The host taps Record. Resolves to `{ takeId, startMs }`, the room time of the planned start. */
export async function startTake (world, host = world.phones[0]) {
  await pickUp(world, host)
  const button = () => getRecordButton(host.state())
  await attend(world, { isDone: () => button().enabled, whyNot: () => `Record stays disabled: ${button().hint}` })
  const lastTakeId = roomOf(host).take?.id
  await attend(world, {
    isDone: () => roomOf(host).take?.id !== lastTakeId,
    // A question is withdrawn when the phone that it names gets ready, and then Record needs another tap.
    glance: () => getDialog(host.state()) ? goOn(host) : host.dispatch(recordingActions.recordTapped()),
    whyNot: () => 'The take did not start'
  })
  const { id, startAtHostMs } = roomOf(host).take
  return { takeId: id, startMs: host.truth.roomMsAtUptime(startAtHostMs) }
}

/** The host taps Stop, unless the take has ended by itself. */
export async function stopTake (world, host = world.phones[0]) {
  const hasStopped = () => host.isRunning() && roomOf(host).phase !== 'starting' && roomOf(host).state !== 'recording'
  await pickUp(world, host)
  await attend(world, {
    isDone: hasStopped,
    glance: () =>
      canBeTapped(host) && getStage(host.state()) === 'recording' && host.dispatch(recordingActions.stopTapped()),
    whyNot: () => 'The take did not stop'
  })
}

/** Record, the countdown, `seconds` of playing, and Stop. Resolves as `startTake` does. */
export async function recordTake (world, seconds, host = world.phones[0]) {
  const take = await startTake(world, host)
  await world.scheduler.runTo(take.startMs + seconds * 1000)
  await stopTake(world, host)
  return take
}

/** The host waits for every track, tapping Retry on any that fails, then names the take. Resolves to its id. */
export async function gatherTake (world, { host = world.phones[0], name, withinMs } = {}) {
  const gathering = () => getGathering(host.state())
  const missing = () => gathering()?.rows.filter(row => !['done', 'empty'].includes(row.status))
  await attend(world, {
    withinMs,
    isDone: () => canBeTapped(host) && gathering()?.complete && missing().length === 0,
    whyNot: () =>
      `Not every track reached the host. ${
        missing()
          ?.map(row => `${row.displayName}: ${row.status}`)
          .join('; ') ?? 'It is not gathering'
      }`,
    glance () {
      if (!canBeTapped(host)) return
      for (const row of missing() ?? []) {
        if (row.status === 'failed') host.dispatch(transferActions.retryTapped(row.deviceId))
      }
    }
  })
  const { takeId } = gathering()
  // A check that the lobby was too short for runs now, in the seconds that a person takes to type a name.
  await world.scheduler.runTo(world.scheduler.nowMs() + NAMING_MS, () => !getIsSoundChecking(host.state()))
  await pickUp(world, host)
  await attend(world, { isDone: () => gathering()?.complete, whyNot: () => 'The host is no longer gathering' })
  host.dispatch(transferActions.takeNamed({ takeId, name: name ?? getTake(host.state(), takeId).name }))
  await attend(world, { isDone: () => !gathering(), whyNot: () => 'Gathering did not end' })
  return takeId
}
