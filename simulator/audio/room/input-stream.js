const FIRST_BUFFER_MS = [110, 270]

// The library stamps a buffer on a worker thread of ordinary priority, which must first be woken.
const WAKE_MS = 0.03
const MEAN_JITTER_MS = 0.3
const PREEMPTION_RATE = 0.03
const LONGEST_PREEMPTION_MS = 12

function drawThreadDelayMs (random) {
  const preemptedMs = random.next() < PREEMPTION_RATE ? random.between(0, LONGEST_PREEMPTION_MS) : 0
  return WAKE_MS + random.exponential(MEAN_JITTER_MS) + preemptedMs
}

/**
 * One opening of a microphone. The hardware hands over whole blocks on its own clock, and the library gathers them
 * into a buffer that leaves with the block that completes it.
 *
 * Delivered frames are counted from 0. A "run" is a stretch of them with nothing missing:
 * `{ frame, clockFrame, latencyMs, input }` says where it starts in the count and on the audio clock, and `input` is
 * what `startInput()` said of the microphone when the hardware last started.
 *
 * `onBuffer` gets `{ samples, firstFrame, heldFrames, waitedMs, input }`: the library still holds `heldFrames` of the
 * last block, which was handed over `waitedMs` ago.
 */
export function openInputStream (options) {
  const { scheduler, clock, blockFrames, bufferFrames, random, threadRandom, startInput, capture, onBuffer } = options
  const toBlocks = frames => Math.ceil(frames / blockFrames) * blockFrames
  const clockFrameIn = ms => Math.round(clock.frameAt(scheduler.nowMs() + ms))
  const drawStartFrame = () => clockFrameIn(random.between(...FIRST_BUFFER_MS)) - toBlocks(bufferFrames)

  function drawRun (frame) {
    const clockFrame = drawStartFrame()
    const input = startInput()
    return { frame, clockFrame, latencyMs: input.latencyMs, input }
  }

  const runs = [drawRun(0)]
  let frames = 0
  let cancel = null

  const runOf = frame => runs.findLast(run => run.frame <= frame) ?? runs[0]
  const handOverMs = (run, frame) => clock.roomMsAt(run.clockFrame + frame - run.frame)
  const heardMs = (run, frame) => handOverMs(run, frame) - run.latencyMs

  function read (from, to) {
    const run = runOf(to - 1)
    const start = Math.max(from, run.frame)
    const last = capture(to - start, heardMs(run, start), heardMs(run, to))
    if (start === from) return last
    const samples = new Float32Array(to - from)
    samples.set(read(from, start))
    samples.set(last, start - from)
    return samples
  }

  function send (count) {
    const firstFrame = frames
    frames += count
    const blockEnd = toBlocks(frames)
    const run = runOf(blockEnd - 1)
    onBuffer({
      samples: read(firstFrame, frames),
      firstFrame,
      heldFrames: blockEnd - frames,
      waitedMs: scheduler.nowMs() - handOverMs(run, blockEnd),
      input: run.input
    })
  }

  function planNextBuffer () {
    cancel?.()
    const end = toBlocks(frames + bufferFrames)
    cancel = scheduler.at(handOverMs(runOf(end - 1), end) + drawThreadDelayMs(threadRandom), () => {
      send(bufferFrames)
      planNextBuffer()
    })
  }

  /** The count at the end of the last whole block that the hardware has handed over. */
  function framesHandedOver () {
    const run = runs.at(-1)
    const blocks = Math.floor((clock.frameAt(scheduler.nowMs()) - run.clockFrame) / blockFrames)
    return Math.max(toBlocks(frames), run.frame + Math.max(0, blocks) * blockFrames)
  }

  function startRun (run) {
    if (runs.at(-1).frame === run.frame) runs.pop()
    runs.push(run)
    planNextBuffer()
  }

  planNextBuffer()

  return {
    /** The driver loses this many frames, rounded up to whole blocks, and says nothing. */
    drop (lostFrames) {
      const frame = framesHandedOver()
      const run = runs.at(-1)
      startRun({ ...run, frame, clockFrame: run.clockFrame + frame - run.frame + toBlocks(lostFrames) })
    },
    /** The hardware stops and starts again, with a new latency. The count goes on as if nothing were missing. */
    restart: () => startRun(drawRun(framesHandedOver())),
    /** Ends the stream. With `flush`, what the library had gathered leaves as a short buffer. */
    close ({ flush }) {
      cancel()
      const rest = framesHandedOver() - frames
      if (flush && rest > 0) send(rest)
    },
    truth: {
      get frames () { return frames },
      get latencyMs () { return runs.at(-1).latencyMs },
      roomMsOfFrame: frame => heardMs(runOf(frame), frame)
    }
  }
}
