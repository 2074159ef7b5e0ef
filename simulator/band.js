// What a band does with its phones, by the actions that the screens dispatch. Phone 0 is the host.
import { exportActions, getExportJob } from '#core/export'
import { mixerActions } from '#core/mixer'
import { getDialog, noticeActions } from '#core/notices'
import { getRecordButton, recordingActions } from '#core/recording'
import { getNetwork, getRoom, roomActions } from '#core/room'
import { getStage } from '#core/session'
import { getTake } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { RehearsalError } from './scenario/parse.js'

export const COUNTDOWN_MS = 1500
const CREATE_AT_MS = 1000
const JOIN_AT_MS = 2000
const GLANCE_MS = 250
const PATIENCE_MS = 120000
const EXPORT_PATIENCE_MS = 3600000

const roomOf = phone => getRoom(phone.state())
const canBeTapped = phone => phone.isResponsive() && !phone.isLocked()

/** Runs until `isDone()`, with a `glance()` at the screens a few times a second. Gives up with `whyNot()`. */
async function attend ({ scheduler }, { isDone, glance, whyNot, withinMs = PATIENCE_MS }) {
  const endMs = scheduler.nowMs() + withinMs
  while (!isDone()) {
    if (scheduler.nowMs() >= endMs) throw new RehearsalError(whyNot())
    glance?.()
    await scheduler.runTo(Math.min(endMs, scheduler.nowMs() + GLANCE_MS), isDone)
  }
}

/** Picks the phone up: waits for a killed or frozen app, and unlocks the screen. */
function pickUp (world, phone) {
  return attend(world, { isDone: () => canBeTapped(phone), glance: phone.unlock, whyNot: () => `${phone.name}'s app does not answer`, withinMs: Infinity })
}

/** Answers an open question with the choice that goes on. */
function goOn (phone) {
  const choices = getDialog(phone.state())?.choices
  if (!choices) return
  const main = choices.findIndex(choice => choice.tone === 'main')
  phone.dispatch(noticeActions.dialogAnswered(main >= 0 ? main : choices.findIndex(choice => choice.action)))
}

/** One step towards the room. `enter` is the tap that creates or joins it. */
function stepIn (phone, enter) {
  const { phase, problem } = roomOf(phone)
  if (phase !== 'outside' || !canBeTapped(phone)) return
  const network = getNetwork(phone.state())
  if (!network.usable && network.mayBeHotspot) phone.dispatch(roomActions.hotspotClaimed())
  if (!getNetwork(phone.state()).usable) return
  const wayOn = problem?.nextSteps.find(step => step.action?.type === roomActions.localRoomChosen.type)
  phone.dispatch(wayOn?.action ?? enter)
}

function whyNotReady (phone, host) {
  const { phase, problem, members } = roomOf(phone)
  if (phase !== 'inside') return problem?.message ?? getNetwork(phone.state()).banner ?? 'still on the way in'
  const { deviceId } = phone.state().profile
  const seat = roomOf(host).members.find(member => member.deviceId === deviceId)
  if (seat?.status === 'ready') return null
  return `waiting for ${members.find(member => member.deviceId === deviceId)?.waitingFor ?? 'the host'}`
}

/** Who is not ready and why, a phrase for each. */
function describeUnready (phones) {
  return phones.map(phone => [phone.name, whyNotReady(phone, phones[0])]).filter(([, why]) => why).map(([name, why]) => `${name}: ${why}`)
}

/**
 * The first of `phones` creates a room, no sooner than at 1 s. The others enter its code at 2 s or once it shows.
 * Resolves to the code when everyone is ready.
 */
export async function gatherBand (world, { phones = world.phones, withinMs } = {}) {
  const { scheduler } = world
  const [host, ...members] = phones
  await scheduler.runTo(CREATE_AT_MS)
  await attend(world, {
    withinMs,
    isDone: () => phones.every(phone => !whyNotReady(phone, host)),
    whyNot: () => `The band is not ready. ${describeUnready(phones).join('; ')}`,
    glance () {
      stepIn(host, roomActions.createTapped())
      const { phase, code } = roomOf(host)
      if (phase !== 'inside' || scheduler.nowMs() < JOIN_AT_MS) return
      for (const member of members) stepIn(member, roomActions.codeEntered(code))
    }
  })
  return roomOf(host).code
}

/** The host taps Record. Resolves to `{ takeId, startMs }`, the room time of the planned start. */
export async function startTake (world, host = world.phones[0]) {
  await pickUp(world, host)
  const button = () => getRecordButton(host.state())
  await attend(world, { isDone: () => button().enabled, whyNot: () => `Record stays disabled: ${button().hint}` })
  const lastTakeId = roomOf(host).take?.id
  host.dispatch(recordingActions.recordTapped())
  await attend(world, { isDone: () => roomOf(host).take?.id !== lastTakeId, glance: () => goOn(host), whyNot: () => 'The take did not start' })
  const { id, startAtHostMs } = roomOf(host).take
  return { takeId: id, startMs: host.truth.roomMsAtUptime(startAtHostMs) }
}

/** The host taps Stop, unless the take has ended by itself. */
export async function stopTake (world, host = world.phones[0]) {
  const hasStopped = () => host.isRunning() && roomOf(host).phase !== 'starting' && roomOf(host).state !== 'recording'
  await pickUp(world, host)
  await attend(world, {
    isDone: hasStopped,
    glance: () => canBeTapped(host) && getStage(host.state()) === 'recording' && host.dispatch(recordingActions.stopTapped()),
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
  const missing = () => gathering()?.rows.filter(row => row.status !== 'done')
  await attend(world, {
    withinMs,
    isDone: () => canBeTapped(host) && gathering()?.complete && missing().length === 0,
    whyNot: () => `Not every track reached the host. ${missing()?.map(row => `${row.displayName}: ${row.status}`).join('; ') ?? 'It is not gathering'}`,
    glance () {
      if (!canBeTapped(host)) return
      for (const row of missing() ?? []) if (row.status === 'failed') host.dispatch(transferActions.retryTapped(row.deviceId))
    }
  })
  const { takeId } = gathering()
  host.dispatch(transferActions.takeNamed({ takeId, name: name ?? getTake(host.state(), takeId).name }))
  await attend(world, { isDone: () => !gathering(), whyNot: () => 'Gathering did not end' })
  return takeId
}

/**
 * Opens the take in the Mixer, sets any `strips` (`{ trackId, volume, pan, muted, solo }`) and exports.
 * Resolves to the file's path on the phone, which holds it until the next export.
 */
export async function exportTake (world, takeId, format = 'wav', { phone = world.phones[0], strips = [], onProgress } = {}) {
  await pickUp(world, phone)
  const { app } = phone
  const job = () => getExportJob(phone.state())
  const lastJob = job()
  const wasKilled = () => phone.app !== app

  phone.dispatch(mixerActions.opened(takeId))
  for (const strip of strips) phone.dispatch(mixerActions.stripChanged(strip))
  phone.dispatch(exportActions.exportTapped({ takeId, format }))
  await attend(world, {
    withinMs: EXPORT_PATIENCE_MS,
    isDone: () => wasKilled() || (job() !== lastJob && job()?.state !== 'rendering'),
    glance: () => onProgress?.(job()?.progress ?? 0),
    whyNot: () => 'The export did not finish'
  })

  if (wasKilled()) {
    await attend(world, { isDone: () => getTake(phone.state(), takeId), whyNot: () => 'The take is gone after a relaunch' })
    return exportTake(world, takeId, format, { phone, strips, onProgress })
  }
  if (job()?.state !== 'ready') throw new RehearsalError(`The export failed: ${job()?.problem}`)
  return job().outputPath
}
