import { createSlice } from '@reduxjs/toolkit'

/**
 * Where this phone is in a take. The lifecycles in src/core/session move it on:
 *
 *     host    idle → recording → finishing → gathering → naming → idle
 *     member  idle → recording → finishing → sending → sent → idle
 *
 * It is `starting` until what is stored has been read.
 */
const IDLE = { stage: 'idle', takeId: null, startAtLocalMs: null, writeProblem: null }

export const { actions: recordingActions, reducer: recordingReducer } = createSlice({
  name: 'recording',
  initialState: { lifecycle: { ...IDLE, stage: 'starting' }, freeBytes: null },
  reducers: {
    recordTapped () {},
    recordConfirmed () {},
    stopTapped () {},
    storageMeasured (state, { payload: freeBytes }) {
      state.freeBytes = freeBytes
    },
    stageEntered ({ lifecycle }, { payload: { stage, takeId } }) {
      Object.assign(lifecycle, { stage, takeId })
    },
    becameIdle (state) {
      state.lifecycle = IDLE
    },
    /** The take's start on this phone's clock, or null while that clock is not tied to it. */
    startMoved ({ lifecycle }, { payload: startAtLocalMs }) {
      lifecycle.startAtLocalMs = startAtLocalMs
    },
    /** @param {{ payload: null | 'storage' | 'fault' | 'too_many_tracks' }} action */
    writeProblemChanged ({ lifecycle }, { payload: writeProblem }) {
      lifecycle.writeProblem = writeProblem
    }
  }
})
