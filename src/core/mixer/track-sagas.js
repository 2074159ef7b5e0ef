import { buffers, channel } from 'redux-saga'
import { call, put, select, takeEvery } from 'redux-saga/effects'
import { getDevice, getServices, sleep, until } from '#core/utils'
import { openMemberReader } from './member-reader.js'
import { getLevels, getLevelsSource } from './selectors.js'
import { mixerActions } from './slice.js'

// A track that is arriving grows many times a second, and each change reloads what is about to play.
const FOLLOW_EVERY_MS = 1000

const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index])

/** Brings a take's levels up to date, and returns what they were made from. */
export function * loadLevels (takeId) {
  const { readLevels } = yield getServices()
  const source = yield select(getLevelsSource, takeId)
  if ((yield select(getLevels, takeId))?.source === source) return source
  const levels = yield call(readLevels, source)
  yield put(mixerActions.levelsRead({ takeId, levels: { ...levels, source } }))
  return source
}

/** A member's reader for the player. `onDamage` is told at once what is known, and again at the first bad read. */
async function openForPlaying (device, { deviceId, tracks }, onDamage) {
  const reader = await openMemberReader(device, tracks)
  let isKnownDamaged = false

  async function noteDamage () {
    if (isKnownDamaged) return
    isKnownDamaged = true
    onDamage({ deviceId, damage: await reader.hasAnyAudio() ? 'some' : 'all' })
  }

  async function read (fromFrame, samples) {
    if ((await reader.read(fromFrame, samples)).isDamaged) noteDamage()
  }

  if (reader.isMissingTrack) await noteDamage()
  else onDamage({ deviceId, damage: null })
  return { deviceId, tracks, read }
}

/** Keeps the levels and the player in step with the open take, whose tracks may grow, move or be added. */
export function * followTracks (takeId, onReady) {
  const device = yield getDevice()
  const { player } = yield getServices()
  const findings = channel(buffers.expanding())
  let readers = []
  const readerFor = part => readers.find(reader => isSameList(reader.tracks, part.tracks)) ??
    openForPlaying(device, part, findings.put)

  yield takeEvery(findings, function * (finding) { yield put(mixerActions.damageFound(finding)) })
  while (true) {
    // The levels come first: the strips show them, and nobody is heard before their trim is set.
    const source = yield call(loadLevels, takeId)
    readers = yield Promise.all(source.parts.filter(part => part.tracks.length > 0).map(readerFor))
    player.setReaders(readers, source.durationMs)
    onReady()
    yield sleep(FOLLOW_EVERY_MS)
    yield until(state => getLevelsSource(state, takeId) !== source)
  }
}
