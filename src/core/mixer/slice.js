import { createSlice } from '@reduxjs/toolkit'
import { takesActions } from '#core/takes'
import { DEFAULT_STRIP, cleanSettings } from './strips.js'

const UNDO_STEPS = 100
const MIN_LOOP_MS = 250

// What lasts only while a take is open.
const closedDesk = {
  takeId: null,
  drags: {}, // by device id: the settings under a finger, heard but not yet saved
  undo: [], // { deviceId, before }
  levels: {}, // by take id
  damage: {},
  isPlaying: false,
  loop: null // { fromMs, toMs }, with toMs null until B is set
}

const mixOf = (state, takeId) => (state.mixes[takeId] ??= { stored: 'unread', settings: { strips: {} }, save: 'saved' })
const isRead = mix => mix.stored !== 'unread' && mix.stored !== 'unreadable'

function markChanged (mix) {
  if (mix.save === 'saved') mix.save = 'saving'
}

function mergeUnder (mix, settings) {
  const strips = { ...settings.strips }
  for (const [deviceId, own] of Object.entries(mix.settings.strips)) strips[deviceId] = { ...strips[deviceId], ...own }
  mix.settings = { ...settings, ...mix.settings, strips }
}

function change (state, deviceId, settings) {
  const mix = mixOf(state, state.takeId)
  const { strips } = mix.settings
  strips[deviceId] = { ...strips[deviceId], ...settings }
  markChanged(mix)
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
    /** Changes made before the stored mix was read win over it. */
    mixRead (state, { payload: { takeId, found, settings } }) {
      const mix = mixOf(state, takeId)
      if (isRead(mix)) return
      mix.stored = found
      if (settings) mergeUnder(mix, settings)
    },
    mixCarriedOver (state, { payload: { takeId, strips, asCaptured = false } }) {
      const mix = mixOf(state, takeId)
      const carried = Object.entries(strips).map(([deviceId, { volume, pan }]) => [
        deviceId,
        cleanSettings({ volume, pan })
      ])
      mergeUnder(mix, { strips: Object.fromEntries(carried), asCaptured })
      markChanged(mix)
    },
    levelsRead (state, { payload: { takeId, levels } }) {
      // Freezing spares Immer a walk through every waveform.
      state.levels[takeId] = Object.freeze(levels)
    },
    damageFound (state, { payload: { deviceId, damage } }) {
      if (damage) state.damage[deviceId] = damage
      else delete state.damage[deviceId]
    },
    /** The payload is whether trims and the overall gain apply. */
    levellingSwitched (state, { payload: isOn }) {
      if (!state.takeId) return
      const mix = mixOf(state, state.takeId)
      mix.settings.asCaptured = !isOn
      markChanged(mix)
    },
    stripDragged (state, { payload }) {
      const { deviceId } = payload
      if (state.takeId) state.drags[deviceId] = { ...state.drags[deviceId], ...cleanSettings(payload) }
    },
    /** A finished change, such as the end of a drag: one step of undo, and saved at once. */
    stripChanged (state, { payload }) {
      if (!state.takeId) return
      const { deviceId } = payload
      const settings = cleanSettings(payload)
      const mix = mixOf(state, state.takeId)
      const strip = { ...DEFAULT_STRIP, ...mix.settings.strips[deviceId] }
      const changed = Object.keys(settings).filter(name => settings[name] !== strip[name])
      for (const name of Object.keys(settings)) delete state.drags[deviceId]?.[name]
      if (changed.length === 0 && isRead(mix)) return
      const before = Object.fromEntries(changed.map(name => [name, strip[name]]))
      state.undo = [...state.undo.slice(1 - UNDO_STEPS), { deviceId, before }]
      change(state, deviceId, settings)
    },
    undoTapped (state) {
      if (state.undo.length === 0) return
      const { deviceId, before } = state.undo.pop()
      change(state, deviceId, before)
    },
    saveTapped () {},
    saved (state, { payload: { takeId, isLatest } }) {
      const mix = state.mixes[takeId]
      if (mix) Object.assign(mix, { stored: 'mix', save: isLatest ? 'saved' : 'saving' })
    },
    saveFailed (state, { payload: takeId }) {
      if (state.mixes[takeId]) state.mixes[takeId].save = 'failed'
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
    /** A seek past B ends the loop. From before A, playing runs into it. */
    seeked (state, { payload: positionMs }) {
      if (state.loop?.toMs && positionMs >= state.loop.toMs) state.loop = null
    },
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
