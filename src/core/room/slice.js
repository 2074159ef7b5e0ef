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
  isLocked: false,
  members: [],
  take: null,
  problem: null
}

// Another network is the cure for these, so they go when the phone changes network.
const NETWORK_PROBLEMS = ['no_wifi', 'different_network', 'host_unreachable', 'cannot_listen', 'no_host']

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b)
const isEntering = ({ current }) => !['starting', 'inside'].includes(current.phase)

function backOutside (state) {
  if (isEntering(state)) state.current = OUTSIDE
}

// The sagas act on these.
const event = () => {}

export const { actions: roomActions, reducer: roomReducer } = createSlice({
  name: 'room',
  initialState: {
    current: { ...OUTSIDE, phase: 'starting' },
    report: FIRST_REPORT,
    network: { kind: null, address: null },
    isHotspot: false
  },
  reducers: {
    createTapped: event,
    localRoomChosen: event,
    joinTapped: backOutside,
    codeEntered: event,
    settingsTapped: event,
    memberRemoved: event,
    joiningAllowed: event,
    leaveConfirmed: event,
    takeStarted: event,
    takeStopped: event,
    gatheringEnded: event,

    networkRead (state, { payload: { kind, address } }) {
      const isNewWifi = kind === 'wifi' && address !== state.network.address
      if (isNewWifi && NETWORK_PROBLEMS.includes(state.current.problem?.kind)) state.current.problem = null
      if (kind === 'wifi') state.isHotspot = false
      Object.assign(state.network, { kind, address })
    },
    hotspotClaimed (state) {
      state.isHotspot = state.network.kind !== 'wifi'
      if (state.current.problem?.kind === 'no_wifi') state.current.problem = null
    },
    hotspotUnclaimed (state) {
      state.isHotspot = false
    },
    noSeatFound (state) {
      if (state.current.phase === 'starting') state.current.phase = 'outside'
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
    roomChanged ({ current }, { payload: { room, ...standing } }) {
      const { code, sessionId, hostDeviceId, state, expired, members, take } = room
      Object.assign(current, standing, {
        phase: 'inside',
        problem: null,
        code,
        sessionId,
        hostDeviceId,
        state,
        expired
      })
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
