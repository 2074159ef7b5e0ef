import { drawTimeMap, toMicroseconds } from '#core/time-map'
import { parseJsonLines, toJsonLine } from '#core/utils'
import { clockDuring, fitEpochs, mergeEpochs, sameClock } from './epochs.js'
import { fitMicrophone } from './microphone-fit.js'

// A track's timing file holds the evidence for its time map. docs/formats.md describes each kind of line.

const VERSION = 2
/** Version 1 named no clocks. This stands for the one that its take started on. */
export const UNNAMED_CLOCK = 'start'

// Rounds and arrivals are nearly all of the file, and hold only numbers.
const numbersLine = (kind, numbers) => `\n["${kind}",[${numbers.map(toMicroseconds)}]]`

export const timingLines = {
  head: head => toJsonLine('timing', { version: VERSION, ...head }),
  arrivals: batch => numbersLine('arrivals', batch),
  /** The rounds go on a line of their own each, after the host's clock that they belong to. */
  epoch: ({ clockId, rounds }) => toJsonLine('host', clockId) + rounds.map(timingLines.round).join(''),
  round: round => numbersLine('round', round),
  mark: mark => toJsonLine('mark', mark)
}

export function readTimingFile (timingFile) {
  const evidence = { head: null, arrivals: [], marks: [] }
  const epochs = [{ clockId: UNNAMED_CLOCK, rounds: [] }]
  for (const [kind, value] of parseJsonLines(timingFile)) {
    if (kind === 'arrivals') evidence.arrivals.push(value)
    else if (kind === 'round') epochs[epochs.length - 1].rounds.push(value)
    else if (kind === 'host') epochs.push({ clockId: value, rounds: [] })
    else if (kind === 'jump') epochs.push({ clockId: `${UNNAMED_CLOCK}-${epochs.length}`, rounds: [] })
    else if (kind === 'mark') evidence.marks.push(value)
    else if (kind === 'timing') evidence.head = value
  }
  return { ...evidence, epochs: mergeEpochs(epochs) }
}

/**
 * @typedef {{ label: object, frame: number, clockId: string } | { label: object, atHostMs: number }} Mark A moment in
 *   the input. It stays a frame for as long as the evidence round it is kept, so that it gains from every better fit.
 */

/** A mark's label, with its time on the clock that the host had when it was made. */
export function placeMark ({ label, frame, clockId = UNNAMED_CLOCK, atHostMs }, hostClocks, microphone) {
  return {
    ...label,
    atHostMs: atHostMs ?? toMicroseconds(hostClocks.on(clockId).toHostMs(microphone.localMsAt(frame)))
  }
}

/**
 * Fits a track's clocks over the whole of it, finished or recovered. Null when the file holds too little.
 * The time map is on the host's clock `clockId`, less the take's `startAtHostMs`.
 * It is rough if pings were too far off.
 */
export function fitTrackTiming (timingFile, frameCount) {
  const { head, arrivals, epochs, marks } = readTimingFile(timingFile)
  if (!head || head.version > VERSION) return null
  const hostClocks = head.isHost ? sameClock(head.ownClockId ?? UNNAMED_CLOCK) : fitEpochs(epochs)
  const microphone = fitMicrophone(arrivals)
  if (!hostClocks || !microphone) return null

  const localMsAt = frame => microphone.localMsAt(head.firstFrame + frame)
  const endsMs = [localMsAt(0), localMsAt(frameCount)]
  const { clockId, toHostMs } = hostClocks.on(clockDuring(epochs, ...endsMs))
  const gaps = microphone.gaps.map(({ frame, ms }) => ({ frame: frame - head.firstFrame, ms }))
  return {
    clockId,
    timeMap: drawTimeMap(frame => toHostMs(localMsAt(frame)) - head.startAtHostMs, gaps, frameCount),
    isRough: endsMs.some(hostClocks.isRoughAt),
    ties: hostClocks.ties,
    epochs,
    marks: marks.map(mark => placeMark(mark, hostClocks, microphone))
  }
}
