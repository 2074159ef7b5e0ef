import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {'closed' | 'opening' | 'open' | 'call' | 'failed'} InputState `call` means that the system has given the
 *   microphone to something else, such as a phone call.
 */

export const { actions: inputActions, reducer: inputReducer } = createSlice({
  name: 'input',
  /** `opening` names the latest start of the microphone. Each start may have another latency. */
  initialState: { state: 'closed', isOpen: false, problem: null, opening: null, health: 'ok' },
  reducers: {
    stateChanged (input, { payload: { state, problem, opening } }) {
      Object.assign(input, { state, problem, opening, isOpen: state === 'open' })
    },
    /** @param {{ payload: 'ok' | 'clipping' | 'silent' }} action */
    healthChanged (input, { payload }) {
      input.health = payload
    }
  }
})
