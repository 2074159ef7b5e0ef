import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { createEvidence } from './evidence.js'
import { createGate } from './gate.js'
import { createLevels } from './levels.js'
import { answerPings, startPinging } from './pinger.js'
import { createRounds } from './rounds.js'

export function createClockServices ({ device: { clock }, services: { input, peers }, store }) {
  const room = () => getRoom(store.getState())
  const evidence = createEvidence({ isHost: () => room().isHost })
  const levels = createLevels({ clock, input, ownId: () => getProfile(store.getState()).deviceId, members: () => room().members })
  let pinger = null

  input.onBuffer((samples, firstFrame, arrivedAtMs) => evidence.addBuffer(firstFrame, firstFrame + samples.length, arrivedAtMs))

  function pingHost (onGate) {
    const gateAfter = createGate()
    let gate = 'waiting'
    const rounds = createRounds({
      onRound (round, best) {
        evidence.addRound(round)
        const before = gate
        gate = gateAfter(best.rttMs)
        if (gate !== before) onGate(gate, best)
      },
      onJump (round) {
        evidence.addJump()
        evidence.addRound(round)
      }
    })
    pinger = startPinging({ clock, peers, levels, hostId: room().hostDeviceId, onPing: rounds.add })
    return pinger.stop
  }

  /** Pings or answers pings in this room, until the returned function is called. `onGate(gate, best)` hears each change. */
  function keepInStep (onGate) {
    const stop = room().isHost ? answerPings({ clock, peers, levels }) : pingHost(onGate)
    return () => {
      stop()
      pinger = null
      levels.forget()
      evidence.forgetRoom()
    }
  }

  return {
    hostClock: {
      keepInStep,
      toHostMs: localMs => evidence.hostClock()?.toHostMs(localMs) ?? null,
      toLocalMs: hostMs => evidence.hostClock()?.toLocalMs(hostMs) ?? null
    },
    levels: { of: levels.of },
    timing: {
      /** `drain()` gives what to append to the track's timing file. Await `catchUp()` before the last drain. */
      follow: track => ({ ...evidence.follow(track), catchUp: async () => pinger?.catchUp() }),
      /** The best function now from a frame of the open microphone to host time, or null. */
      fitFrames: evidence.fitFrames,
      /** Notes a moment in the input. It goes into timing files, and `marks()` gives its label with its host time. */
      mark: evidence.addMark,
      marks: evidence.placeMarks
    }
  }
}
