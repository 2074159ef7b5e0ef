import { createSelector } from '@reduxjs/toolkit'
import { hasAudio } from './records.js'

export const getTakesById = state => state.takes.byId
export const getTakesLoaded = state => state.takes.loaded
export const getIsAllRead = state => state.takes.isAllRead
export const getTake = (state, takeId) => Object.hasOwn(state.takes.byId, takeId) ? state.takes.byId[takeId] : null
export const getTrack = (state, takeId, trackId) =>
  getTake(state, takeId)?.tracks.find(({ id }) => id === trackId) ?? null

/** Newest first, those still being recorded included. */
export const getAllTakes = createSelector(getTakesById, byId =>
  Object.values(byId).sort((a, b) => a.createdAt < b.createdAt ? 1 : -1))

/** Newest first, those that have something to play. */
export const getTakes = createSelector(getAllTakes, takes => takes.filter(take => take.tracks.some(hasAudio)))
