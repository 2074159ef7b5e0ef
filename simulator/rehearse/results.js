import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { getTake, tracksOf } from '#core/takes'
import { exportTake, openMixer } from '../band.js'
import { RehearsalError } from '../scenario/parse.js'

const RESULT_NAMES = { '.': /^(mix\.(wav|m4a)|report\.json)$/, solo: /^\d\.wav$/, raw: /^\d(-\d+)?\.aac$/ }
const PLAIN_STRIP = { volume: 1, pan: 0, muted: false, solo: false }

/**
 * Makes the folders and removes an earlier run's results, which could be taken for this one's. Nothing else is touched.
 */
export async function prepareFolder (folder) {
  try {
    for (const [part, pattern] of Object.entries(RESULT_NAMES)) {
      await mkdir(join(folder, part), { recursive: true })
      for (const name of await readdir(join(folder, part))) if (pattern.test(name)) await rm(join(folder, part, name))
    }
  } catch (error) {
    throw new RehearsalError(`The results cannot be written to ${folder}: ${error.message}`)
  }
}

/** Each phone's tracks, in the order of the scenario's phones. */
function tracksByPhone ({ phones }, take) {
  return phones.map(phone => {
    const tracks = tracksOf(take, getProfile(phone.state()).deviceId)
    if (tracks.length === 0) throw new RehearsalError(`The take has no track from ${phone.name}`)
    return tracks
  })
}

/** Has the host export the take, and copies each file out before the next is made. Resolves to the report. */
export async function writeResults (world, takeId, { folder, m4a, progress }) {
  const [host] = world.phones
  await openMixer(world, takeId)
  const take = getTake(host.state(), takeId)
  const parts = tracksByPhone(world, take)
  const copyOut = (path, name) => writeFile(join(folder, name), host.disk.chunks(path))

  async function exportAs (name, stripOf) {
    const strips = parts.map(([track], index) => ({ trackId: track.id, ...PLAIN_STRIP, ...stripOf(index) }))
    const onProgress = fraction => progress.show(`Exporting ${name}`, fraction)
    const path = await exportTake(world, takeId, name.split('.').pop(), { strips, onProgress })
    onProgress(1)
    await copyOut(path, name)
    host.disk.remove(path)
  }

  const { code, members } = getRoom(host.state())
  // Each phone's first track keeps that phone's index in the list. Further tracks follow them all.
  const tracks = [...parts.map(([first]) => first), ...parts.flatMap(([, ...further]) => further)]
  const report = { room: { code, members }, take: { ...take, tracks } }
  await writeFile(join(folder, 'report.json'), `${JSON.stringify(report, null, 2)}\n`)
  for (const [index, part] of parts.entries()) {
    for (const [number, track] of part.entries()) {
      await copyOut(track.filePath, `raw/${index}${number > 0 ? `-${number + 1}` : ''}.aac`)
    }
  }

  for (const name of m4a ? ['mix.wav', 'mix.m4a'] : ['mix.wav']) {
    await exportAs(name, index => world.scenario.mix[index])
  }
  for (const alone of parts.keys()) {
    await exportAs(`solo/${alone}.wav`, index => index === alone && { pan: -1, solo: true })
  }
  return report
}
