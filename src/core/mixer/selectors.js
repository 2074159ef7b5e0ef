import { createSelector } from '@reduxjs/toolkit'
import { getRoom } from '#core/room'
import { getTake, partsOf } from '#core/takes'
import { DEFAULT_STRIP, resolveMix } from './strips.js'

const NO_SETTINGS = { strips: {} }

export const getOpenTakeId = state => state.mixer.takeId
/** @returns {import('./stored-mix.js').MixSettings} */
export const getSettings = (state, takeId) => state.mixer.mixes[takeId]?.settings ?? NO_SETTINGS
/** @returns {'unread' | 'unreadable' | 'mix' | 'nothing' | 'damaged' | 'later'} what storage holds for this take */
export const getStoredState = (state, takeId) => state.mixer.mixes[takeId]?.stored ?? 'unread'
export const getMixLoaded = (state, takeId) => getStoredState(state, takeId) !== 'unread'
/** @returns {'saved' | 'saving' | 'failed'} */
export const getSaveState = (state, takeId) => state.mixer.mixes[takeId]?.save ?? 'saved'
/** @returns {import('./take-levels.js').TakeLevels | null} */
export const getLevels = (state, takeId) => state.mixer.levels[takeId] ?? null
export const getIsPlaying = state => state.mixer.isPlaying
export const getLoop = state => state.mixer.loop
export const getLastChange = state => state.mixer.undo[state.mixer.undo.length - 1] ?? null
/** @returns {Record<string, 'some' | 'all'>} by device id: how much of the member's audio cannot be read */
export const getDamage = state => state.mixer.damage

/** While the band records, this phone must make no sound and no buzz. */
export const getMustBeQuiet = state => getRoom(state).phase === 'inside' && getRoom(state).state === 'recording'

/** One for each strip. */
export const getParts = createSelector(getTake, take => take ? partsOf(take) : [])

/** All that a take's levels and readers are made from. It changes when tracks grow, move or are added. */
export const getLevelsSource = createSelector(
  [
    getParts,
    (state, takeId) => getTake(state, takeId)?.durationMs,
    (state, takeId) => getSettings(state, takeId).keptVolumes
  ],
  (parts, durationMs = 0, keptVolumes = null) => ({ parts, durationMs, keptVolumes })
)

/** A take's strips in the band's order, as `resolveMix` gives them. */
export const getMix = createSelector(
  [getParts, getSettings, getLevels, state => state.mixer.drags],
  (parts, { strips, asCaptured }, levels, drags) => resolveMix(parts.map(({ deviceId, tracks }) => {
    const member = asCaptured ? null : levels?.members[deviceId]
    const inputDb = member ? (member.trimDb ?? 0) + levels.overallDb : 0
    const settings = { ...DEFAULT_STRIP, ...strips[deviceId], ...drags[deviceId] }
    return { deviceId, ...settings, hasTracks: tracks.length > 0, inputGain: 10 ** (inputDb / 20) }
  }))
)
