// Finds marked audio: on a disk, wherever it lies, and in a take, as the Mixer would read it.
import { PACKET_FRAMES, PRIMING_FRAMES, openTrack, partsOf } from '#core/takes'
import { framesToMs } from '#core/utils'
import { readMarks } from '../audio/codec/blank.js'
import { union } from './spans.js'

const PACKETS_PER_READ = 100
/** Covers drift within a packet, so that packets in a row make one span. */
const SEAM_MS = 0.1

/** When the sound in a mark's packet was captured. */
function spanOf ({ roomMs, frame }) {
  const fromMs = roomMs - framesToMs(frame)
  return [fromMs - SEAM_MS, fromMs + framesToMs(PACKET_FRAMES) + SEAM_MS]
}

export const spansOfMarks = (marks, phone) => union(marks.filter(mark => mark.phone === phone).map(spanOf))

export const marksInFile = (phone, path) => path.startsWith('cache/') ? [] : readMarks(phone.disk.read(path))

export const marksOnDisk = (phone, exceptPath) =>
  phone.disk.paths().filter(path => path !== exceptPath).flatMap(path => marksInFile(phone, path))

/** Null beyond the map's end, which the Mixer never plays. */
function msAtFrame (timeMap, frame) {
  const next = timeMap.findIndex(([pointFrame]) => pointFrame > frame)
  if (next < 1) return null
  const [[fromFrame, fromMs], [toFrame, toMs]] = timeMap.slice(next - 1)
  return fromMs + (toMs - fromMs) * (frame - fromFrame) / (toFrame - fromFrame)
}

async function readTrack (files, track) {
  const { timeMap, packetCount, readPackets } = await openTrack(files, track)
  const marks = []
  for (let first = 0; first < packetCount; first += PACKETS_PER_READ) {
    for (const mark of readMarks(await readPackets(first, PACKETS_PER_READ))) {
      const ms = msAtFrame(timeMap, (first + mark.packet) * PACKET_FRAMES + mark.frame - PRIMING_FRAMES)
      if (ms !== null) marks.push({ ...mark, takeMs: ms - track.latencyMs })
    }
  }
  return marks
}

/**
 * Every track of a take on this phone, with its `part` number and its marks, each with the `takeMs` at which it plays.
 * A track that cannot be read has an `error`.
 */
export async function readTake (world, phone, take) {
  const tracks = partsOf(take).flatMap(({ tracks }, part) => tracks.map(track => ({ track, part })))
  return world.finish(Promise.all(tracks.map(({ track, part }) => readTrack(phone.device.files, track).then(
    marks => ({ part, timing: track.timing ?? 'fitted', marks }),
    error => ({ part, timing: track.timing ?? 'fitted', marks: [], error })
  ))))
}
