import { createSlice } from '@reduxjs/toolkit'
import { takesActions } from '#core/takes'

/**
 * @typedef {object} ExportJob
 * @property {number} id tells a job from the cancelled one before it, which may still be tidying up
 * @property {string} takeId
 * @property {'m4a' | 'wav'} format
 * @property {'rendering' | 'ready' | 'stale' | 'failed'} state 'stale' once the take or its mix has changed
 * @property {string | null} outputPath
 * @property {number} progress 0 to 1
 * @property {Record<string, 'some' | 'all'>} damage by device id: how much of a member's audio could not be read
 * @property {string | null} problem why it failed, for the screen
 */

const update = (state, { id, ...changes }) => { if (state.job?.id === id) Object.assign(state.job, changes) }

export const { actions: exportActions, reducer: exportReducer } = createSlice({
  name: 'export',
  initialState: { job: null, jobCount: 0 },
  reducers: {
    exportTapped (state, { payload: { takeId, format } }) {
      if (state.job?.state === 'rendering') return
      const id = ++state.jobCount
      state.job = { id, takeId, format, state: 'rendering', outputPath: null, progress: 0, damage: {}, problem: null }
    },
    cancelTapped (state) {
      state.job = null
    },
    shareTapped () {},
    progressed: (state, { payload }) => update(state, payload),
    finished: (state, { payload }) => update(state, { ...payload, state: 'ready', progress: 1 }),
    wentStale: (state, { payload }) => update(state, { ...payload, state: 'stale' }),
    failed: (state, { payload }) => update(state, { ...payload, state: 'failed' })
  },
  extraReducers: builder => builder.addCase(takesActions.deleted, (state, { payload: takeId }) => {
    if (state.job?.takeId === takeId) state.job = null
  })
})
