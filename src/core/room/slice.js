import { createSlice } from '@reduxjs/toolkit'
import { FIRST_REPORT } from './rules.js'

const OUTSIDE = {
  phase: 'outside',
  isHost: false,
  code: null,
  sessionId: null,
  hostDeviceId: null,
  state: 'open',
  expired: false,
  hostReachable: false,
  members: [],
  take: null,
  problem: null
}

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b)
const isEntering = ({ current }) => !['starting', 'inside'].includes(current.phase)

function backOutside (state) {
  if (isEntering(state)) state.current = OUTSIDE
}

// The sagas act on these.
const event = () => {}

export const { actions: roomActions, reducer: roomReducer } = createSlice({
  name: 'room',
  initialState: { current: { ...OUTSIDE, phase: 'starting' }, report: FIRST_REPORT, networkKind: null, isHotspot: false },
  reducers: {
    createTapped: event,
    localRoomChosen: event,
    joinTapped: backOutside,
    codeEntered: event,
    settingsTapped: event,
    memberRemoved: event,
    leaveConfirmed: event,
    takeStarted: event,
    takeStopped: event,
    gatheringEnded: event,

    networkRead (state, { payload: kind }) {
      state.networkKind = kind
      if (kind === 'wifi') state.isHotspot = false
    },
    hotspotClaimed (state) {
      state.isHotspot = true
      if (state.current.problem?.code === 'no_wifi') state.current.problem = null
    },
    noSeatFound (state) {
      state.current.phase = 'outside'
    },
    /** The payload is the phase: 'creating' or 'joining'. */
    attemptBegan (state, { payload: phase }) {
      state.current = { ...OUTSIDE, phase }
    },
    /** The attempt goes on, and gets in when the problem passes. */
    attemptHeld (state, { payload: problem }) {
      if (state.current.problem?.code !== problem.code) state.current.problem = problem
    },
    attemptFailed (state, { payload: problem }) {
      if (isEntering(state)) state.current = { ...OUTSIDE, problem }
    },
    attemptCancelled: backOutside,
    /** Whatever has not changed keeps its identity, so that `take` can be watched. */
    roomChanged ({ current }, { payload: { room, isHost, hostReachable } }) {
      const { code, sessionId, hostDeviceId, state, expired, members, take } = room
      Object.assign(current, { phase: 'inside', problem: null, isHost, hostReachable, code, sessionId, hostDeviceId, state, expired })
      if (!isSame(current.take, take)) current.take = take
      if (!isSame(current.members, members)) current.members = members
    },
    selfReported (state, { payload: patch }) {
      if (state.current.phase === 'inside') Object.assign(state.report, patch)
    },
    /** @param {{ payload: { reason: 'left' | 'closed' | 'removed' | 'lost' } }} action */
    roomEnded (state) {
      state.current = OUTSIDE
      state.report = FIRST_REPORT
    }
  }
})
