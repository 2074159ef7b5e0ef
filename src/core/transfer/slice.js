import { createSlice } from '@reduxjs/toolkit'
import { roomActions } from '#core/room'

export const { actions: transferActions, reducer: transferReducer } = createSlice({
  name: 'transfer',
  initialState: {
    /** On the host: 'storage' or 'fault' for each member whose tracks it cannot store, and the name being typed. */
    intakeProblems: {},
    nameDraft: null,
    /** On a member: the take being sent, and those that the host has said it waits for. */
    outgoing: { takeId: null, progress: 0, problem: null },
    awaitedIds: []
  },
  reducers: {
    intakeProblemChanged (state, { payload: { deviceId, problem } }) {
      state.intakeProblems[deviceId] = problem
    },
    retryTapped () {},
    skipTapped () {},
    discardTapped () {},
    discardConfirmed () {},
    /** @param {{ payload: { takeId: string, text: string } }} action */
    nameTyped (state, { payload }) {
      state.nameDraft = payload
    },
    takeNamed () {},

    summaryHeard (state, { payload: { takeId, isAwaited } }) {
      if (isAwaited === state.awaitedIds.includes(takeId)) return
      state.awaitedIds = isAwaited ? [...state.awaitedIds, takeId] : state.awaitedIds.filter(id => id !== takeId)
    },
    progressed (state, { payload: { takeId, progress } }) {
      state.outgoing = { takeId, progress, problem: null }
    },
    /** @param {{ payload: { problem: 'host_storage' | 'host_fault' | 'own_fault' } }} action */
    sendingFailed (state, { payload: { takeId, problem } }) {
      state.outgoing = { takeId, progress: state.outgoing.takeId === takeId ? state.outgoing.progress : 0, problem }
    },
    /** The host has every chunk of the take. Its receipt is still to come. */
    takeSent () {}
  },
  extraReducers: builder => builder.addCase(roomActions.roomEnded, state => {
    state.awaitedIds = []
    state.intakeProblems = {}
  })
})
