import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as v from 'valibot'
import { msToFrames } from '#core/utils'
import { createRandom } from '#simulator/random.js'
import { makeArrivals, makePings } from '../../../tests/support/timing.js'
import { createEvidence } from './evidence.js'
import { createRounds } from './rounds.js'
import { timeMapSchema } from '#core/time-map'
import { fitTrackTiming } from './timing-file.js'

const START_MS = 2e8
const hostMsAt = localMs => 7e8 + (localMs - START_MS) * (1 + 45e-6)

/** A member's evidence. `pinged` lists the spans in which pings flow, as `[fromSeconds, toSeconds, the host clock's jump]`. */
function record ({ lobbySeconds = 20, takeSeconds, pinged = [[0, lobbySeconds + takeSeconds, 0]], gaps, markAtSeconds = 3 }) {
  const random = createRandom(5)
  const microphone = makeArrivals(random, { seconds: lobbySeconds + takeSeconds, ppm: 90, startMs: START_MS, gaps })
  const evidence = createEvidence({ isHost: () => false, ownClockId: () => 'own' })
  const roundsTo = hostId => createRounds({ onRound: round => evidence.addRound(round, { ownId: 'own', hostId }), onJump: assert.fail })
  const rounds = new Map(pinged.map(([, , jumpMs]) => [jumpMs, roundsTo(`host${jumpMs}`)]))
  const firstFrame = msToFrames(lobbySeconds * 1000)
  const trueMsAt = frame => hostMsAt(microphone.localMsAt(frame))
  const markFrame = msToFrames(markAtSeconds * 1000)
  let follower

  const events = [
    ...microphone.buffers.map(([endFrame, atMs]) => [atMs, () => evidence.addBuffer(endFrame - 1920, endFrame, atMs)]),
    ...pinged.flatMap(([from, to, jumpMs]) => makePings(random, { fromMs: START_MS + from * 1000, toMs: START_MS + to * 1000, hostMsAt: ms => hostMsAt(ms) + jumpMs })
      .map(ping => [ping.t3, () => rounds.get(jumpMs).add(ping)])),
    [START_MS + markAtSeconds * 1000 + 500, () => evidence.addMark({ name: 'call' }, markFrame)],
    [START_MS + lobbySeconds * 1000, () => { follower = evidence.follow({ startAtHostMs: trueMsAt(firstFrame), firstFrame }) }]
  ]
  for (const [, happen] of events.sort((a, b) => a[0] - b[0])) happen()

  const file = follower.drain()
  const frameCount = msToFrames(takeSeconds * 1000)
  const { timeMap, marks, clockId, ties, isRough } = fitTrackTiming(file, frameCount)
  const tiedMs = ties.find(tie => tie.to === clockId)?.offsetMs ?? 0
  const worstMs = Math.max(...timeMap.map(([frame, ms]) => Math.abs(ms - tiedMs - trueMsAt(firstFrame + frame) + trueMsAt(firstFrame))))
  return { ties, isRough, file, frameCount, timeMap, worstMs, markErrorMs: Math.abs(marks[0].atHostMs - trueMsAt(markFrame)) }
}

test('a time map and a mark follow both clocks', () => {
  const { timeMap, frameCount, worstMs, markErrorMs } = record({ takeSeconds: 300 })
  assert.deepEqual([timeMap[0][0], timeMap.at(-1)[0]], [0, frameCount])
  assert.ok(worstMs < 0.15 && markErrorMs < 0.15, `${worstMs} and ${markErrorMs} ms`)
})

test('a gap in the take is two points at one frame, and a gap in the lobby is none', () => {
  const { timeMap } = record({ takeSeconds: 20, gaps: [{ frame: 192 * 2500, ms: 8 }, { frame: 192 * 7500, ms: 120 }] })
  assert.equal(timeMap.length, 4)
  assert.equal(timeMap[1][0], timeMap[2][0])
  assert.ok(Math.abs(timeMap[2][1] - timeMap[1][1] - 120) < 0.2)
})

test('ten minutes without pings are bridged by a few at the end', () => {
  const { worstMs } = record({ takeSeconds: 600, pinged: [[0, 25, 0], [615, 620, 0]] })
  assert.ok(worstMs < 0.5, `${worstMs} ms`)
})

test('a host whose clock starts anew mid-take still gives the rate, and its two clocks are tied', () => {
  const { worstMs, ties } = record({ takeSeconds: 600, pinged: [[0, 25, 0], [30, 620, -6e8]] })
  assert.ok(worstMs < 0.5, `${worstMs} ms`)
  assert.ok(Math.abs(ties[0].offsetMs + 6e8) < ties[0].errorMs && ties[0].errorMs < 0.5, JSON.stringify(ties))
})

test('a track is rough when its pings ended long before it did', () => {
  assert.deepEqual([5, 300].map(takeSeconds => record({ takeSeconds, pinged: [[0, 20, 0]] }).isRough), [false, true])
})

test('a long lobby leaves a file no longer than a short one does, and its early marks keep their time', () => {
  const [short, long] = [400, 1200].map(lobbySeconds => record({ lobbySeconds, takeSeconds: 1 }))
  assert.ok(long.file.length < short.file.length * 1.1)
  assert.ok(long.markErrorMs < 0.15, `${long.markErrorMs} ms`)
})

test('a file cut anywhere gives a valid time map or nothing', () => {
  const { file, frameCount } = record({ lobbySeconds: 5, takeSeconds: 40, gaps: [{ frame: 192 * 5000, ms: 4 }] })
  fc.assert(fc.property(fc.nat(file.length), fc.nat(frameCount), (length, frames) => {
    const fit = fitTrackTiming(file.slice(0, length), frames)
    assert.ok(fit ? v.is(timeMapSchema, fit.timeMap) : length < 2000)
  }), { seed: 1, numRuns: 200 })
})

test('a file of a later version is not read', () => {
  const { file, frameCount } = record({ takeSeconds: 1 })
  assert.equal(fitTrackTiming(file.replace('"version":2', '"version":3'), frameCount), null)
})

test('a peer\'s time map must start at frame 0 and run forward', () => {
  const good = [[0, -100], [480, -90], [480, -86], [960, -76]]
  assert.ok(v.is(timeMapSchema, good))
  for (const bad of [[], [[0, 0]], good.slice(1), [[0, 0], [5, 0]], [[0, 0], [9, 1], [8, 2]], [[0, 0], [1.5, 1]], [[0, 0], [1, null]]]) {
    assert.ok(!v.is(timeMapSchema, bad), JSON.stringify(bad))
  }
})
