import { buffers, channel } from 'redux-saga'
import { call, cancel, fork, put, race, select, take, takeEvery } from 'redux-saga/effects'
import { getMix, loadLevels, loadMix } from '#core/mixer'
import { alignByMusic } from '#core/music'
import { noticeActions } from '#core/notices'
import { safeFileName } from '#core/profile'
import { takesActions } from '#core/takes'
import { explainFailure, getDevice, until, watch } from '#core/utils'
import { FORMATS, estimateExportBytes, formatMegabytes } from './formats.js'
import { getExportJob, getExportSource } from './selectors.js'
import { exportActions } from './slice.js'
import { writeMix } from './write-mix.js'

// Android shares only from the cache. The folder holds the latest export and nothing else.
const FOLDER = 'cache/exports'
// An export must not use the phone's last bytes: the mix and other takes need some too.
const SPARE_BYTES = 5e6

const NO_TAKE = 'This take is no longer on the phone.'
const NO_AUDIO = 'The audio of this take could not be read.'
const FAILURES = {
  storage: 'The phone ran out of space. Your take is unchanged. Free some space, then try again.',
  fault: 'The export did not finish. Your take is unchanged, so try again.'
}
const NOT_SHARED = 'The share sheet did not open. Tap Share to try again.'

class Refusal extends Error {}

// What cannot be removed now is tried again before the next export.
const clearFolder = ({ files, crashReports }) => files.remove(FOLDER).catch(crashReports.report)

async function checkSpace (files, durationMs, format) {
  const missingBytes = estimateExportBytes(durationMs, format) + SPARE_BYTES - await files.freeBytes()
  if (missingBytes <= 0) return
  const otherWay = format === 'wav' ? ', or choose M4A' : ''
  throw new Refusal(`Not enough space. Free ${formatMegabytes(missingBytes)} on this phone${otherWay}.`)
}

/** The file gets its name only when it is whole. */
async function makeFile (device, options) {
  const { files } = device
  const { name, durationMs, format, isCancelled } = options
  await clearFolder(device)
  await checkSpace(files, durationMs, format)
  await files.makeFolder(FOLDER)
  const path = `${FOLDER}/unfinished.part`
  const { damage, hasAudio } = await writeMix(device, { ...options, path })
  if (isCancelled()) return null
  if (Object.keys(damage).length > 0 && !hasAudio) throw new Refusal(NO_AUDIO)
  const outputPath = `${FOLDER}/${safeFileName(name)}.${format}`
  await files.move(path, outputPath)
  return { outputPath, damage }
}

/**
 * Renders the job once, from the take as it now stands. If the take or its mix changes meanwhile, the job is left
 * 'rendering', and so is run again. A run that is no longer wanted is left to stop by itself, so that no write is
 * still under way when its file is removed.
 */
function * runJob ({ id, takeId, format }) {
  const device = yield getDevice()
  const progress = channel(buffers.sliding(1))
  yield call(loadMix, takeId)
  yield call(alignByMusic, takeId)
  const source = yield select(getExportSource, takeId)
  const isUnwanted = state => getExportJob(state)?.id !== id || getExportSource(state, takeId) !== source
  let isCancelled = false
  const followers = yield fork(function * () {
    yield takeEvery(progress, function * (part) { yield put(exportActions.progressed({ id, progress: part })) })
    yield until(isUnwanted)
    isCancelled = true
  })
  try {
    if (!source.tracks) throw new Refusal(NO_TAKE)
    const { parts } = yield call(loadLevels, takeId)
    const mix = yield select(getMix, takeId)
    const options = { ...source, parts, mix, format, onProgress: progress.put, isCancelled: () => isCancelled }
    const result = isCancelled ? null : yield call(makeFile, device, options)
    if (isCancelled) yield call(clearFolder, device)
    else yield put(exportActions.finished({ id, ...result }))
  } catch (error) {
    const problem = error instanceof Refusal ? error.message : FAILURES[yield call(explainFailure, device, error)]
    yield call(clearFolder, device)
    yield put(exportActions.failed({ id, problem }))
  } finally {
    yield cancel(followers)
  }
}

const getRenderingJob = state => getExportJob(state)?.state === 'rendering' && getExportJob(state)

function * runJobs () {
  const device = yield getDevice()
  yield call(clearFolder, device) // a kill may have left half a file
  while (true) {
    const { job } = yield race({ job: until(getRenderingJob), deleted: take(takesActions.deleted) })
    if (job) yield call(runJob, job)
    else if (!(yield select(getExportJob))) yield call(clearFolder, device) // a deleted take leaves no copy
  }
}

const getReadyJob = state => getExportJob(state)?.state === 'ready' && getExportJob(state)

/** A finished file is never shared once its take or mix has changed. */
function * expireExports () {
  yield watch(getReadyJob, function * (job) {
    if (!job) return
    const source = yield select(getExportSource, job.takeId)
    yield until(state => getExportSource(state, job.takeId) !== source)
    yield put(exportActions.wentStale({ id: job.id }))
  })
}

function * share () {
  yield takeEvery([exportActions.finished, exportActions.shareTapped], function * () {
    const device = yield getDevice()
    const job = yield select(getExportJob)
    if (job?.state !== 'ready') return
    try {
      yield call(device.share.file, job.outputPath, FORMATS[job.format].mimeType)
    } catch (error) {
      device.crashReports.report(error)
      yield put(noticeActions.noticeRaised({ text: NOT_SHARED, tone: 'bad' }))
    }
  })
}

export const exportSagas = [runJobs, expireExports, share]
