import { createTrackAppender, measureAudio, newTake, newTrack, takeKey, trackPaths } from '#core/takes'
import { framesToMs } from '#core/utils'

/**
 * @typedef {object} SeededTrack
 * @property {string} memberName
 * @property {Float32Array | Iterable<Float32Array>} [samples] a long track may come piece by piece
 * @property {Uint8Array} [adts] audio that is already encoded. Any samples then only make the level files.
 * @property {[number, number][]} [timeMap]
 * @property {number} [latencyMs]
 * @property {boolean} [interrupted]
 * @property {boolean} [soundChecked]
 */

/** Writes a track's files with the recorder's own appender. */
async function writeTrack (device, id, { samples = [], adts }) {
  const paths = trackPaths(id)
  await device.files.makeFolder(paths.folder)
  const appender = createTrackAppender(device.files, id)
  const encoder = adts ? null : await device.encoder.openTrack()
  let frameCount = 0
  for (const piece of ArrayBuffer.isView(samples) ? [samples] : samples) {
    if (encoder) await appender.addPackets(await encoder.encode(piece))
    await appender.addLevels(piece)
    frameCount += piece.length
  }
  await appender.addPackets(adts ?? await encoder.close())
  await appender.endLevels()
  return measureAudio(device.files, { id, filePath: paths.audio }, adts ? Infinity : frameCount)
}

/**
 * Stores a finished take on a phone, for its next launch, without recording it.
 * @param {{ name: string, durationMs: number, createdAt?: string, tracks: SeededTrack[] }} wanted
 */
export async function seedTake (device, { name, durationMs, createdAt, tracks }) {
  const { uuid } = device.random
  const band = tracks.map(({ memberName }) => ({ deviceId: uuid(), displayName: memberName }))
  const take = newTake({
    id: uuid(),
    name,
    createdAt: createdAt ?? new Date(device.clock.dateMs()).toISOString(),
    sessionId: uuid(),
    hostDeviceId: band[0].deviceId,
    startAtHostMs: 0,
    band
  })
  Object.assign(take, { durationMs, isStopped: true, stop: { clockId: take.clockId, atHostMs: durationMs } })
  for (const member of take.band) member.state = 'complete'
  for (const [seat, wanted] of tracks.entries()) {
    const id = uuid()
    const { byteLength, frameCount } = await writeTrack(device, id, wanted)
    const { timeMap = [[0, 0], [frameCount, framesToMs(frameCount)]] } = wanted
    const { interrupted = false, latencyMs = 0, soundChecked = true } = wanted
    const track = newTrack(take, { id, deviceId: band[seat].deviceId, byteLength, frameCount, timeMap, interrupted })
    take.tracks.push({ ...track, latencyMs, soundChecked })
  }
  await device.storage.set(takeKey(take.id), take)
  return take
}
