import { getRoom } from '#core/room'

/** Whether this phone knows the host's clock well enough to record: 'waiting', 'slow' or 'ok'. */
export const getClockGate = state => getRoom(state).isHost ? 'ok' : state.clock.gate

/** Stays the same for as long as this phone is in one room, and is null outside. */
export function getRoomKey (state) {
  const { phase, sessionId } = getRoom(state)
  return phase === 'inside' ? sessionId : null
}
