import { SAME_CLOCK, fitClock } from './clock-fit.js'
import { fitMicrophone } from './microphone-fit.js'
import { drawTimeMap, toMicroseconds } from '#core/time-map'

// A track's timing file holds the evidence for its time map, one JSON array a line, so that it can be cut anywhere.
// docs/sync.md describes each kind of line.

const VERSION = 1

const lineOf = record => `${JSON.stringify(record)}\n`

export const timingLines = {
  head: ({ startAtHostMs, firstFrame, isHost }) => lineOf(['timing', { version: VERSION, startAtHostMs, firstFrame, isHost }]),
  arrivals: batch => lineOf(['arrivals', batch.map(toMicroseconds)]),
  round: round => lineOf(['round', round.map(toMicroseconds)]),
  jump: () => lineOf(['jump']),
  mark: mark => lineOf(['mark', mark])
}

function parseLine (line) {
  try {
    const record = JSON.parse(line)
    return Array.isArray(record) ? record : []
  } catch {
    return [] // cut short by a kill or a full disk
  }
}

function readEvidence (timingFile) {
  const evidence = { head: null, arrivals: [], epochs: [[]], marks: [] }
  for (const line of timingFile.split('\n')) {
    const record = parseLine(line)
    const kind = record[0]
    if (kind === 'arrivals') evidence.arrivals.push(record[1])
    else if (kind === 'round') evidence.epochs[evidence.epochs.length - 1].push(record[1])
    else if (kind === 'jump') evidence.epochs.push([])
    else if (kind === 'mark') evidence.marks.push(record[1])
    else if (kind === 'timing') evidence.head = record[1]
  }
  return evidence
}

/**
 * @typedef {{ label: object, frame: number } | { label: object, atHostMs: number }} Mark A moment in the input. It stays
 *   a frame for as long as the evidence round it is kept, so that it gains from every better fit.
 */

/** A mark's label with its host time. */
export const placeMark = (mark, hostMsAt) => ({ ...mark.label, atHostMs: mark.atHostMs ?? toMicroseconds(hostMsAt(mark.frame)) })

/**
 * Fits a track's clocks over the whole take, finished or recovered.
 *
 * @returns {null | { timeMap: import('./time-map.js').TimeMap, marks: object[] }} null when the file holds too little
 */
export function fitTrackTiming (timingFile, frameCount) {
  const { head, arrivals, epochs, marks } = readEvidence(timingFile)
  if (head?.version !== VERSION) return null
  const hostClock = head.isHost ? SAME_CLOCK : fitClock(epochs)
  const microphone = fitMicrophone(arrivals)
  if (!hostClock || !microphone) return null

  const hostMsAt = frame => hostClock.toHostMs(microphone.localMsAt(frame))
  const gaps = microphone.gaps.map(({ frame, ms }) => ({ frame: frame - head.firstFrame, ms }))
  return {
    timeMap: drawTimeMap(frame => hostMsAt(head.firstFrame + frame) - head.startAtHostMs, gaps, frameCount),
    marks: marks.map(mark => placeMark(mark, hostMsAt))
  }
}
