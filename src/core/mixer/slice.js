import { createSlice } from '@reduxjs/toolkit'
import { takesActions } from '#core/takes'
import { DEFAULT_STRIP, cleanSettings } from './strips.js'

const UNDO_STEPS = 100
const MIN_LOOP_MS = 250

// What lasts only while a take is open.
const closedDesk = {
  takeId: null,
  drags: {}, // by track id: the settings under a finger, heard but not yet saved
  undo: [], // { trackId, before }
  waveforms: {},
  unreadable: {},
  isPlaying: false,
  loop: null // { fromMs, toMs }, with toMs null until B is set
}

const mixOf = (state, takeId) => (state.mixes[takeId] ??= { loaded: false, strips: {}, save: 'saved' })

function change (state, trackId, settings) {
  const mix = mixOf(state, state.takeId)
  mix.strips[trackId] = { ...mix.strips[trackId], ...settings }
  if (mix.save === 'saved') mix.save = 'saving'
}

export const { actions: mixerActions, reducer: mixerReducer } = createSlice({
  name: 'mixer',
  // A mix outlives its screen, so that a save still under way, or one that failed, loses nothing.
  initialState: { ...closedDesk, mixes: {} },
  reducers: {
    opened (state, { payload: takeId }) {
      if (takeId !== state.takeId) Object.assign(state, closedDesk, { takeId })
    },
    closed (state) {
      Object.assign(state, closedDesk)
    },
    /** Changes made while the stored mix was being read win over it. */
    mixLoaded (state, { payload: { takeId, strips } }) {
      const mix = mixOf(state, takeId)
      if (mix.loaded) return
      for (const [trackId, stored] of Object.entries(strips)) mix.strips[trackId] = { ...stored, ...mix.strips[trackId] }
      mix.loaded = true
    },
    trackLoaded (state, { payload: { trackId, waveform } }) {
      state.waveforms = { ...state.waveforms, [trackId]: waveform }
    },
    trackFailed (state, { payload: trackId }) {
      state.unreadable = { ...state.unreadable, [trackId]: true }
    },
    stripDragged (state, { payload }) {
      if (state.takeId) state.drags[payload.trackId] = { ...state.drags[payload.trackId], ...cleanSettings(payload) }
    },
    /** A finished change, such as the end of a drag: one step of undo, and saved at once. */
    stripChanged (state, { payload }) {
      if (!state.takeId) return
      const { trackId } = payload
      const settings = cleanSettings(payload)
      const strip = { ...DEFAULT_STRIP, ...mixOf(state, state.takeId).strips[trackId] }
      const changed = Object.keys(settings).filter(name => settings[name] !== strip[name])
      for (const name of Object.keys(settings)) delete state.drags[trackId]?.[name]
      if (changed.length === 0 && state.mixes[state.takeId].loaded) return
      const before = Object.fromEntries(changed.map(name => [name, strip[name]]))
      state.undo = [...state.undo.slice(1 - UNDO_STEPS), { trackId, before }]
      change(state, trackId, settings)
    },
    undoTapped (state) {
      if (state.undo.length === 0) return
      const { trackId, before } = state.undo.pop()
      change(state, trackId, before)
    },
    saveTapped () {},
    saveEnded (state, { payload: { takeId, save } }) {
      if (state.mixes[takeId]) state.mixes[takeId].save = save
    },
    playTapped () {},
    playbackStarted (state) {
      state.isPlaying = true
    },
    pauseTapped (state) {
      state.isPlaying = false
    },
    playbackEnded (state) {
      state.isPlaying = false
    },
    /** The payload is the new position in ms. */
    seeked () {},
    /** The payload is the playhead in ms. The first tap sets A, the second B, and the third ends the loop. */
    loopTapped (state, { payload: atMs }) {
      const { loop } = state
      if (!loop) state.loop = { fromMs: atMs, toMs: null }
      else if (loop.toMs !== null || Math.abs(atMs - loop.fromMs) < MIN_LOOP_MS) state.loop = null
      else state.loop = { fromMs: Math.min(loop.fromMs, atMs), toMs: Math.max(loop.fromMs, atMs) }
    }
  },
  extraReducers: builder => builder.addCase(takesActions.deleted, (state, { payload: takeId }) => {
    delete state.mixes[takeId]
    if (state.takeId === takeId) Object.assign(state, closedDesk)
  })
})
