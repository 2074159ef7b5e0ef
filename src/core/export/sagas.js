import { buffers, channel } from 'redux-saga'
import { call, cancel, fork, put, race, select, take, takeEvery } from 'redux-saga/effects'
import { getMix, loadMix } from '#core/mixer'
import { noticeActions } from '#core/notices'
import { safeFileName } from '#core/profile'
import { getTake, getTakesLoaded, takesActions } from '#core/takes'
import { getDevice, until } from '#core/utils'
import { FORMATS, estimateExportBytes, formatMegabytes } from './formats.js'
import { getExportJob } from './selectors.js'
import { exportActions } from './slice.js'
import { writeMix } from './write-mix.js'

// Android shares only from the cache. The folder holds the latest export and nothing else.
const FOLDER = 'cache/exports'
// An export must not use the phone's last bytes: the mix and other takes need some too.
const SPARE_BYTES = 5e6

const NO_TAKE = 'This take is no longer on the phone.'
const NO_AUDIO = 'The audio of this take could not be read.'
const NOT_WRITTEN = 'The export did not finish. Your take is unchanged. Check that the phone has space, then try again.'
const NOT_SHARED = 'The share sheet did not open. Tap Share to try again.'

class Refusal extends Error {}

// What cannot be removed now is tried again before the next export.
const clearFolder = files => files.remove(FOLDER).catch(() => {})

async function checkSpace (files, durationMs, format) {
  const missingBytes = estimateExportBytes(durationMs, format) + SPARE_BYTES - await files.freeBytes()
  if (missingBytes <= 0) return
  throw new Refusal(`Not enough space. Free ${formatMegabytes(missingBytes)} on this phone${format === 'wav' ? ', or choose M4A' : ''}.`)
}

/** The file gets its name only when it is whole. */
async function makeFile (device, options) {
  const { files } = device
  const { take, format, isCancelled } = options
  if (!take) throw new Refusal(NO_TAKE)
  await clearFolder(files)
  await checkSpace(files, take.durationMs, format)
  await files.makeFolder(FOLDER)
  const path = `${FOLDER}/unfinished.part`
  const { unreadable, hasAudio } = await writeMix(device, { ...options, path })
  if (isCancelled()) return null
  if (unreadable.length > 0 && !hasAudio) throw new Refusal(NO_AUDIO)
  const outputPath = `${FOLDER}/${safeFileName(take.name)}.${format}`
  await files.move(path, outputPath)
  return { outputPath, unreadable }
}

/** A cancelled job is left to stop by itself, so that no write is still under way when its file is removed. */
function * runJob ({ id, takeId, format }) {
  const device = yield getDevice()
  const progress = channel(buffers.sliding(1))
  let isCancelled = false
  const followers = yield fork(function * () {
    yield takeEvery(progress, function * (part) { yield put(exportActions.progressed({ id, progress: part })) })
    yield until(state => getExportJob(state)?.id !== id)
    isCancelled = true
  })
  try {
    yield until(getTakesLoaded)
    yield call(loadMix, takeId)
    const source = { take: yield select(getTake, takeId), mix: yield select(getMix, takeId) }
    const result = yield call(makeFile, device, { ...source, format, onProgress: progress.put, isCancelled: () => isCancelled })
    if (isCancelled) yield call(clearFolder, device.files)
    else yield put(exportActions.finished({ id, ...result }))
  } catch (error) {
    yield call(clearFolder, device.files)
    yield put(exportActions.failed({ id, problem: error instanceof Refusal ? error.message : NOT_WRITTEN }))
  } finally {
    yield cancel(followers)
  }
}

const getRenderingJob = state => getExportJob(state)?.state === 'rendering' && getExportJob(state)

function * runJobs () {
  const { files } = yield getDevice()
  yield call(clearFolder, files) // a kill may have left half a file
  while (true) {
    const { job } = yield race({ job: until(getRenderingJob), deleted: take(takesActions.deleted) })
    if (job) yield call(runJob, job)
    else if (!(yield select(getExportJob))) yield call(clearFolder, files) // a deleted take leaves no copy
  }
}

function * share () {
  yield takeEvery([exportActions.finished, exportActions.shareTapped], function * () {
    const device = yield getDevice()
    const job = yield select(getExportJob)
    if (job?.state !== 'ready') return
    try {
      yield call(device.share.file, job.outputPath, FORMATS[job.format].mimeType)
    } catch {
      yield put(noticeActions.noticeRaised({ text: NOT_SHARED, tone: 'bad' }))
    }
  })
}

export const exportSagas = [runJobs, share]
