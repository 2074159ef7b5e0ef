import { createEmitter, msToFrames } from '#core/utils'
import { createArrivals } from './arrivals.js'
import { SAME_CLOCK, fitClock } from './clock-fit.js'
import { fitMicrophone } from './microphone-fit.js'
import { placeMark, timingLines } from './timing-file.js'

const KEPT_ROUNDS = 500
const KEPT_FRAMES = msToFrames(300 * 1000)
const BATCH_FRAMES = msToFrames(1000)
// By then all the evidence that bears on a mark is in, and the oldest of it is about to go.
const MARK_SETTLES_FRAMES = msToFrames(200 * 1000)
const SETTLE_TOGETHER_FRAMES = msToFrames(60 * 1000)
export const MAX_MARKS = 120
// A young fit is redone at every round. An old one hardly moves, so it waits until this share of its rounds is new.
const STALE_SHARE = 0.05

function keepLast (list, count) {
  if (list.length > count) list.splice(0, list.length - count)
}

/** The last few minutes of pings and buffer arrivals, the fits that they give now, and their feed to a timing file. */
export function createEvidence ({ isHost }) {
  const arrivals = createArrivals()
  const lines = createEmitter()
  let rounds = []
  let batches = []
  let marks = []
  let batchEndFrame = BATCH_FRAMES
  let opening = 0
  let clockFit = null
  let unfittedRounds = 0

  function hostClock () {
    if (isHost()) return SAME_CLOCK
    if (!clockFit || unfittedRounds > rounds.length * STALE_SHARE) {
      clockFit = fitClock([rounds])
      unfittedRounds = 0
    }
    return clockFit
  }

  /** The function from a frame of this opening to host time, or null while either fit is missing. */
  function fitFrames () {
    const clock = hostClock()
    const microphone = fitMicrophone([...batches, arrivals.peek()])
    return clock && microphone && (frame => clock.toHostMs(microphone.localMsAt(frame)))
  }

  function settleMarks (beforeFrame = Infinity) {
    if (!marks.some(mark => mark.frame < beforeFrame)) return
    const hostMsAt = fitFrames()
    marks = marks.map(mark => mark.frame < beforeFrame ? { label: mark.label, atHostMs: placeMark(mark, hostMsAt).atHostMs } : mark)
  }

  function closeBatch () {
    const batch = arrivals.take()
    if (batch.length === 0) return
    batchEndFrame = batch[batch.length - 2] + BATCH_FRAMES
    batches.push(batch)
    while (batches[0][0] < batch[0] - KEPT_FRAMES) batches.shift()
    lines.emit(timingLines.arrivals, batch)
    const settledFrame = batch[0] - MARK_SETTLES_FRAMES
    if (marks.some(mark => mark.frame < settledFrame)) settleMarks(settledFrame + SETTLE_TOGETHER_FRAMES)
  }

  function addBuffer (firstFrame, endFrame, arrivedAtMs) {
    if (firstFrame === 0) {
      closeBatch()
      settleMarks()
      batches = []
      batchEndFrame = BATCH_FRAMES
      opening++
    }
    arrivals.add(endFrame, arrivedAtMs)
    if (endFrame < batchEndFrame) return
    closeBatch()
  }

  function addRound (round) {
    rounds.push(round)
    keepLast(rounds, KEPT_ROUNDS)
    unfittedRounds++
    lines.emit(timingLines.round, round)
  }

  /** One of the two clocks slept or started anew, so the rounds so far say nothing of the offset from now on. */
  function addJump () {
    settleMarks()
    rounds = []
    clockFit = null
    lines.emit(timingLines.jump)
  }

  function addMark (label, frame) {
    marks.push({ label, frame })
    keepLast(marks, MAX_MARKS)
    lines.emit(timingLines.mark, { label, frame })
  }

  function placeMarks () {
    const hostMsAt = marks.some(mark => 'frame' in mark) && fitFrames()
    return marks.map(mark => placeMark(mark, hostMsAt))
  }

  function forgetRoom () {
    rounds = []
    marks = []
    clockFit = null
  }

  function follow ({ startAtHostMs, firstFrame }) {
    const followed = opening
    let pending = [
      timingLines.head({ startAtHostMs, firstFrame, isHost: isHost() }),
      ...rounds.map(timingLines.round), ...batches.map(timingLines.arrivals), ...marks.map(timingLines.mark)
    ]
    const stop = lines.on((toLine, value) => {
      // Another opening counts its frames from zero again.
      if (opening === followed || toLine === timingLines.round || toLine === timingLines.jump) pending.push(toLine(value))
    })

    function drain () {
      closeBatch()
      const text = pending.join('')
      pending = []
      return text
    }

    return { drain, stop }
  }

  return { addBuffer, addRound, addJump, addMark, placeMarks, hostClock, fitFrames, forgetRoom, follow }
}
