import { createSelector } from '@reduxjs/toolkit'
import { getRoom } from '#core/room'
import { getTake } from '#core/takes'
import { DEFAULT_STRIP, resolveMix } from './strips.js'

const NONE = {}

export const getOpenTakeId = state => state.mixer.takeId
export const getOpenTake = state => state.mixer.takeId && getTake(state, state.mixer.takeId)
export const getSettings = (state, takeId) => state.mixer.mixes[takeId]?.strips ?? NONE
export const getMixLoaded = (state, takeId) => state.mixer.mixes[takeId]?.loaded ?? false
/** @returns {'saved' | 'saving' | 'failed'} */
export const getSaveState = (state, takeId) => state.mixer.mixes[takeId]?.save ?? 'saved'
export const getIsPlaying = state => state.mixer.isPlaying
export const getLoop = state => state.mixer.loop
export const getLastChange = state => state.mixer.undo[state.mixer.undo.length - 1] ?? null
export const getWaveforms = state => state.mixer.waveforms
export const getUnreadable = state => state.mixer.unreadable

/** While the band records, this phone must make no sound and no buzz. */
export const getMustBeQuiet = state => getRoom(state).phase === 'inside' && getRoom(state).state === 'recording'

/** A take's strips in track order, as `resolveMix` gives them. */
export const getMix = createSelector(
  [(state, takeId) => getTake(state, takeId)?.tracks, getSettings, state => state.mixer.drags],
  (tracks, settings, drags) => resolveMix((tracks ?? []).map(({ id }) => ({ trackId: id, ...DEFAULT_STRIP, ...settings[id], ...drags[id] })))
)
