import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { createEvidence } from './evidence.js'
import { createGate } from './gate.js'
import { createLevels } from './levels.js'
import { createOwnClock } from './own-clock.js'
import { answerPings, startPinging } from './pinger.js'
import { createRounds } from './rounds.js'

const roundOf = ({ t0, t1, t2, t3 }) => [t0, t1 - t0, t3, t3 - t2]

export function createClockServices ({ device, services: { input, peers }, store }) {
  const { clock } = device
  const room = () => getRoom(store.getState())
  const ownClock = createOwnClock(device, input)
  const evidence = createEvidence({ isHost: () => room().isHost, ownClockId: ownClock.microphoneId })
  const levels = createLevels({
    clock,
    input,
    ownId: () => getProfile(store.getState()).deviceId,
    members: () => room().members
  })
  let pinger = null

  input.onBuffer((samples, firstFrame, capturedAtMs) =>
    evidence.addBuffer(firstFrame, firstFrame + samples.length, capturedAtMs)
  )

  function pingHost (onGate) {
    const gateAfter = createGate()
    let gate = 'waiting'
    let clocks = null
    let rounds = null

    function onRound (round, best) {
      evidence.addRound(round, clocks)
      const before = gate
      gate = gateAfter(best.rttMs)
      if (gate !== before) onGate(gate, best)
    }

    function onPing (ping) {
      const ownId = ownClock.idSince(ping.t0)
      if (!ownId) return
      if (clocks?.ownId === ownId && clocks.hostId === ping.clockId) return rounds.add(ping)
      const isFirst = !clocks
      clocks = { ownId, hostId: ping.clockId }
      rounds = createRounds({ onRound, onJump: ownClock.distrust })
      // Once a clock has broken, one ping is better than the old offset.
      if (isFirst) rounds.add(ping)
      else evidence.addRound(roundOf(ping), clocks)
    }

    const countPingers = () => room().members.length - 1
    pinger = startPinging({ clock, peers, levels, hostId: room().hostDeviceId, countPingers, onPing })
    return pinger.stop
  }

  /**
   * Pings or answers pings in this room, until the returned function is called. `onGate(gate, best)` hears each change.
   */
  function keepInStep (onGate) {
    const stop = room().isHost ? answerPings({ clock, peers, levels, ownClock }) : pingHost(onGate)
    return () => {
      stop()
      pinger = null
      levels.forget()
      evidence.forgetRoom()
    }
  }

  function fitNow () {
    const ownId = ownClock.idSince(clock.nowMs())
    return ownId && evidence.hostClocksOn(ownId)
  }

  return {
    ownClock,
    hostClock: {
      keepInStep,
      toHostMs: localMs => evidence.hostClocks()?.on().toHostMs(localMs) ?? null,
      toLocalMs: hostMs => evidence.hostClocks()?.on().toLocalMs(hostMs) ?? null,
      /**
       * `{ clockId, toHostMs, toLocalMs }` for the host's latest clock. Null if this phone's has broken since it
       * pinged.
       */
      current: () => fitNow()?.on() ?? null,
      /** Between the host's clocks that this phone has pinged. */
      ties: () => fitNow()?.ties ?? [],
      /** Resolves when the pings have caught up after a silence, or have had the time to. */
      catchUp: async () => pinger?.catchUp()
    },
    levels: { of: levels.of },
    timing: {
      follow: evidence.follow,
      restore: evidence.restore,
      epochsOn: evidence.epochsOn,
      /** The best function now from a frame of the open microphone to host time, or null. */
      fitFrames: evidence.fitFrames,
      /** Notes a moment in the input. It goes into timing files, and `marks()` gives its label with its host time. */
      mark: evidence.addMark,
      marks: evidence.placeMarks
    }
  }
}
