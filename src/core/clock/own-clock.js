import * as v from 'valibot'
import { explainFailure } from '#core/utils'

const KEY = 'clock'
const VERSION = 1
const recordSchema = v.object({ version: v.literal(VERSION), id: v.string(), uptimeMs: v.number(), dateMs: v.number() })

// The system steers the date gently against uptime. No sleep is as short as what that can add up to.
const JITTER_MS = 20
const MAX_STEERING = 100e-6
const MAX_STEERED_MS = 400
const SAVE_EVERY_MS = 60 * 1000
/** A microphone that is running gives a buffer well within this. */
const DOUBT_MS = 1000

function isUnbroken (before, after) {
  const elapsedMs = after.uptimeMs - before.uptimeMs
  const slipMs = Math.abs(after.dateMs - before.dateMs - elapsedMs)
  return elapsedMs >= 0 && slipMs <= JITTER_MS + Math.min(MAX_STEERED_MS, elapsedMs * MAX_STEERING)
}

/**
 * Names each unbroken run of this phone's uptime. Uptime stops in sleep and restarts at a reboot, and either makes it
 * slip against the date. A new id follows, and two times compare only if they carry the same id.
 *
 * Setting the date looks the same. That costs nothing but pings, and a microphone that ran through it clears the doubt.
 */
export function createOwnClock (device, input) {
  const { clock, crashReports, random, storage } = device
  const read = () => ({ uptimeMs: clock.nowMs(), dateMs: clock.dateMs() })
  let run = null // { id, sinceMs }
  let doubtedRun = null
  let lastReading = null
  let savedAtMs = -Infinity

  function save () {
    savedAtMs = lastReading.uptimeMs
    storage.set(KEY, { version: VERSION, id: run.id, ...lastReading }).catch(error => explainFailure(device, error))
  }

  function beginRun () {
    run = { id: random.uuid().slice(0, 8), sinceMs: clock.nowMs() }
    savedAtMs = -Infinity
  }

  function check () {
    if (!run) return
    const reading = read()
    if (!isUnbroken(lastReading, reading)) {
      doubtedRun ??= run
      beginRun()
    }
    lastReading = reading
    if (reading.uptimeMs - savedAtMs >= SAVE_EVERY_MS) save()
  }

  /** The id from now on. It ends any doubt, so it is safe to hand to other phones. */
  function settle () {
    check()
    doubtedRun = null
    return run?.id ?? null
  }

  async function load () {
    // Without its record the clock gets a new id, which is always safe.
    const record = await storage.get(KEY).catch(crashReports.report)
    lastReading = read()
    if (v.is(recordSchema, record) && isUnbroken(record, lastReading)) run = { id: record.id, sinceMs: -Infinity }
    else beginRun()
  }

  input.onStart(settle)
  input.onBuffer((samples, firstFrame, capturedAtMs) => {
    check()
    if (!doubtedRun || capturedAtMs <= run.sinceMs) return
    run = doubtedRun
    doubtedRun = null
    save()
  })

  return {
    loaded: load(),
    settle,
    /** The id of the clock that has run unbroken since this time. Null if none has, or while that is in doubt. */
    idSince (atMs) {
      check()
      const isInDoubt = doubtedRun && clock.nowMs() - run.sinceMs < DOUBT_MS
      return run && atMs >= run.sinceMs && !isInDoubt ? run.id : null
    },
    /** The id of the clock that stamps the running microphone's buffers. */
    microphoneId: () => (doubtedRun ?? run).id,
    /** For when the pings show a break that the date did not. */
    distrust () {
      doubtedRun = null
      beginRun()
    }
  }
}
