// What the host does with a take, from the lobby to its name, while faults are dealt.
import { exportActions } from '#core/export'
import { mixerActions } from '#core/mixer'
import { getDialog } from '#core/notices'
import { getRecordButton, recordingActions } from '#core/recording'
import { getStage } from '#core/session'
import { getTakes, takesActions } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { exportTake } from '../band.js'
import { canBeTapped } from '../band/attend.js'
import { answer, roomOf } from './players.js'

const COUNTDOWN_MS = 1500
const GLANCE_MS = 250
const LOBBY_MS = 600
const RETRY_MS = 2000
/** Once the last fault is over, no screen may wait longer than this. */
const PATIENCE_MS = 45000

export class StuckError extends Error {}

function describeScreen (phone) {
  const { phase, state, problem, members } = roomOf(phone)
  if (phase !== 'inside') return `${phone.name} is ${phase}${problem ? ` with "${problem.message}"` : ''}`
  const rows = getGathering(phone.state())?.rows ?? members
  const describeRow = row => [row.displayName, row.status, row.waitingFor, row.reachable === false && 'unreachable']
  const shown = rows.map(row => describeRow(row).filter(Boolean).join(' ')).join(', ')
  return `${phone.name} shows ${getStage(phone.state())} in a room that is ${state} (${shown})`
}

export function createHost ({ world, log, deal }) {
  const { phones, scheduler } = world
  const [host] = phones
  const stageOf = phone => getStage(phone.state())
  const isListed = takeId => getTakes(host.state()).some(take => take.id === takeId)

  /** Glances at the screens until `isDone()`, and does what `act` says whenever the host's can be tapped. */
  async function waitFor (what, isDone, act) {
    const sinceMs = scheduler.nowMs()
    while (true) {
      if (canBeTapped(host)) {
        if (isDone()) return
        act?.()
      }
      if (scheduler.nowMs() > Math.max(sinceMs, log.calmAtMs()) + PATIENCE_MS) {
        throw new StuckError(`waited in vain for ${what}: ${phones.map(describeScreen).join('; ')}`)
      }
      await world.run(GLANCE_MS)
    }
  }

  function isEveryoneReady () {
    const ready = roomOf(host).members.filter(row => row.status === 'ready' && row.reachable)
    return ready.length >= phones.length && phones.every(phone => phone.isRunning() && stageOf(phone) === 'lobby')
  }

  function dealIn (planned, phase, fromMs = scheduler.nowMs()) {
    for (const fault of planned.faults) if (fault.phase === phase) deal(fault, fromMs + fault.afterMs)
  }

  /** Returns what moves any take on towards the lobby. A host that is opened again may find an earlier step. */
  function finisher ({ skipAfterMs = Infinity } = {}) {
    let sinceMs = null
    let nextRetryMs = 0
    return () => {
      const gathering = getGathering(host.state())
      if (stageOf(host) === 'recording') {
        log.tell(`${host.name} taps Stop`)
        log.takes.at(-1).stopMs = Math.min(log.takes.at(-1).stopMs, scheduler.nowMs())
        host.dispatch(recordingActions.stopTapped())
      } else if (gathering?.complete) {
        log.tell(`${host.name} names the take`)
        host.dispatch(transferActions.takeNamed({ takeId: gathering.takeId, name: `Jam ${log.takes.length}` }))
      } else if (gathering && scheduler.nowMs() >= nextRetryMs) {
        sinceMs ??= scheduler.nowMs()
        for (const { deviceId, displayName, status } of gathering.rows.slice(1)) {
          const isAbsent =
            log.away(phones.findIndex(phone => displayName.startsWith(phone.name))).at(-1)[1] >
            log.takes.at(-1).recordMs
          const skips = scheduler.nowMs() >= sinceMs + (isAbsent ? Math.min(skipAfterMs, RETRY_MS) : skipAfterMs)
          if (['done', 'skipped'].includes(status) || (!skips && status !== 'failed')) continue
          log.tell(`${host.name} taps ${skips ? 'Skip' : 'Retry'} for ${displayName}`)
          host.dispatch(skips ? transferActions.skipTapped(deviceId) : transferActions.retryTapped(deviceId))
          nextRetryMs = scheduler.nowMs() + RETRY_MS
        }
      }
    }
  }

  /** Taps Record, and then "Record anyway" if asked. Returns the take, or null if a fault got in the way. */
  async function tapRecord () {
    const { app } = host
    const lastId = roomOf(host).take?.id
    const hasBegun = () => host.app === app && ![lastId, undefined].includes(roomOf(host).take?.id)
    const isAsked = () => canBeTapped(host) && getDialog(host.state())
    const runUntil = isDone =>
      scheduler.runTo(Math.max(scheduler.nowMs(), log.calmAtMs()) + RETRY_MS, () => isDone() || host.app !== app)
    let question = ''
    host.dispatch(recordingActions.recordTapped())
    await runUntil(() => hasBegun() || isAsked())
    if (!hasBegun() && isAsked()) {
      const { title, detail } = getDialog(host.state())
      question = `${title} ${detail}`
      log.tell(`${host.name} answers "${title}" with ${answer(host, 'main')}`)
      await runUntil(hasBegun)
    }
    if (!hasBegun()) return null
    const recordMs = scheduler.nowMs()
    const leftOut = phones.filter(phone => question.includes(phone.name)).map(phone => phone.index)
    const { id } = roomOf(host).take
    log.takes.push({
      number: log.takes.length + 1,
      id,
      recordMs,
      startMs: recordMs + COUNTDOWN_MS,
      stopMs: Infinity,
      leftOut
    })
    log.tell(`${host.name} taps Record for take ${log.takes.length}, ${id.slice(0, 8)}`)
    return log.takes.at(-1)
  }

  async function startTake ({ isHasty }) {
    const canRecord = () =>
      getRecordButton(host.state()).enabled && ((isHasty && log.takes.length > 0) || isEveryoneReady())
    for (let tries = 0; tries < 5; tries++) {
      await waitFor('Record', canRecord, finisher())
      const take = await tapRecord()
      if (take) return take
    }
    throw new StuckError(`Record does nothing: ${describeScreen(host)}`)
  }

  async function exportThroughFaults (planned, takeId) {
    host.dispatch(mixerActions.opened(takeId))
    host.dispatch(exportActions.exportTapped({ takeId, format: 'wav' }))
    dealIn(planned, 'export')
    await scheduler.runTo(Math.max(scheduler.nowMs(), log.calmAtMs()) + RETRY_MS)
    await waitFor('the take to be listed', () => isListed(takeId))
    const path = await exportTake(world, takeId).catch(error => { throw new StuckError(error.message) })
    const partial = host.disk.paths('cache/').find(other => other !== path)
    if (partial) throw new StuckError(`a failed export left ${partial}`)
    host.dispatch(mixerActions.closed())
  }

  async function playTake (planned) {
    dealIn(planned, 'lobby')
    await world.run(LOBBY_MS)
    const take = await startTake(planned)
    dealIn(planned, 'countdown')
    dealIn(planned, 'recording', take.startMs)
    await scheduler.runTo(take.startMs + planned.lengthMs)

    await waitFor('the host to start up', () => roomOf(host).phase !== 'starting')
    dealIn(planned, 'gathering')
    await waitFor(
      'the take to end',
      () => stageOf(host) === 'lobby' && roomOf(host).state === 'open',
      finisher(planned)
    )
    // With no tap on Stop, the take is owed up to the moment at which the host meant to tap.
    if (take.stopMs === Infinity) take.stopMs = take.startMs + planned.lengthMs

    if (planned.then === 'export' && isListed(take.id)) await exportThroughFaults(planned, take.id)
    if (planned.then === 'delete' && isListed(take.id)) {
      log.tell(`${host.name} deletes take ${take.number}`)
      take.isDeleted = true
      host.dispatch(takesActions.deleteConfirmed(take.id))
    }
  }

  return {
    playTake,
    gather: () =>
      waitFor('everyone to be ready', () => scheduler.nowMs() > log.calmAtMs() && isEveryoneReady(), finisher())
  }
}
