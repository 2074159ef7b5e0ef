import { createTrackAppender, measureAudio, newTake, newTrack, takeKey, trackPaths } from '#core/takes'
import { framesToMs } from '#core/utils'

async function writeTrack (device, id, { samples, adts }) {
  const paths = trackPaths(id)
  await device.files.makeFolder(paths.folder)
  const appender = createTrackAppender(device.files, id)
  if (adts) await appender.addPackets(adts)
  else {
    const encoder = await device.encoder.openTrack()
    await appender.addPackets(await encoder.encode(samples))
    await appender.addPackets(await encoder.close())
  }
  if (samples) await appender.addLevels(samples)
  await appender.endLevels()
  return measureAudio(device.files, { id, filePath: paths.audio }, adts ? undefined : samples.length)
}

/**
 * Stores a finished take on a phone, for its next launch. A track gives `samples`, or `adts` already encoded;
 * with both, the samples only draw its waveform.
 */
export async function seedTake (device, { name, durationMs, createdAt = new Date(device.clock.dateMs()).toISOString(), tracks }) {
  const { uuid } = device.random
  const band = tracks.map(({ memberName }) => ({ deviceId: uuid(), displayName: memberName }))
  const take = newTake({ id: uuid(), name, createdAt, sessionId: uuid(), hostDeviceId: band[0].deviceId, startAtHostMs: 0, band })
  Object.assign(take, { durationMs, isStopped: true, stop: { clockId: take.clockId, atHostMs: durationMs } })
  for (const member of take.band) member.state = 'complete'
  for (const [seat, wanted] of tracks.entries()) {
    const id = uuid()
    const { byteLength, frameCount } = await writeTrack(device, id, wanted)
    const { timeMap = [[0, 0], [frameCount, framesToMs(frameCount)]], interrupted = false, latencyMs = 0, soundChecked = true } = wanted
    const track = newTrack(take, { id, deviceId: band[seat].deviceId, byteLength, frameCount, timeMap, interrupted })
    take.tracks.push({ ...track, latencyMs, soundChecked })
  }
  await device.storage.set(takeKey(take.id), take)
  return take
}
