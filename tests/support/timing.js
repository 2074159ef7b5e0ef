// Pings and buffer arrivals with known truth, for the fits alone. The delays are those of the simulator's default Wi-Fi and JS thread.
import { framesToMs } from '#core/utils'

const BUFFER_FRAMES = 1920

const jsDelayMs = (random, jitterMs = 3) => random.exponential(jitterMs) + (random.next() < 0.02 ? random.between(0, 120) : 0)
const wifiDelayMs = random => 1.5 + random.exponential(2) + (random.next() < 0.03 ? random.between(0, 100) : 0)

/**
 * A microphone whose frame 0 is at `startMs`. `gaps` are `{ frame, ms }`, and `stalls` are `{ atMs, ms }` from the start.
 * @returns {{ localMsAt: (frame: number) => number, buffers: [number, number][] }} the truth, and each end frame with its arrival
 */
export function makeArrivals (random, { seconds, ppm = 0, warmPpmPerHour = 0, startMs = 0, jitterMs, gaps = [], stalls = [] }) {
  function localMsAt (frame) {
    const ms = framesToMs(frame)
    const lostMs = gaps.reduce((sum, gap) => gap.frame <= frame ? sum + gap.ms : sum, 0)
    return startMs + lostMs + ms * (1 + 1e-6 * (ppm + warmPpmPerHour * ms / 7200000))
  }

  const buffers = []
  let lastMs = -Infinity
  for (let endFrame = BUFFER_FRAMES; framesToMs(endFrame) <= seconds * 1000; endFrame += BUFFER_FRAMES) {
    lastMs = Math.max(lastMs, localMsAt(endFrame - 1) + framesToMs(1) + jsDelayMs(random, jitterMs))
    for (const { atMs, ms } of stalls) if (lastMs > startMs + atMs) lastMs = Math.max(lastMs, startMs + atMs + ms)
    buffers.push([endFrame, lastMs])
  }
  return { localMsAt, buffers }
}

/** Twenty pings a second between these two local times, to a host whose clock is `hostMsAt(localMs)`. */
export function makePings (random, { fromMs, toMs, hostMsAt, extraMsAt = () => [0, 0] }) {
  const pings = []
  let [receivedMs, t3] = [-Infinity, -Infinity]
  for (let t0 = fromMs; t0 < toMs; t0 += 50) {
    const [upMs, downMs] = extraMsAt(t0 / 1000)
    receivedMs = Math.max(receivedMs, t0 + upMs + wifiDelayMs(random) + jsDelayMs(random))
    t3 = Math.max(t3, receivedMs + downMs + wifiDelayMs(random) + jsDelayMs(random))
    pings.push({ t0, t1: hostMsAt(receivedMs), t2: hostMsAt(receivedMs), t3 })
  }
  return pings
}
