import { createSelector } from '@reduxjs/toolkit'

export const getTakesById = state => state.takes.byId
export const getTakesLoaded = state => state.takes.loaded
export const getTake = (state, takeId) => state.takes.byId[takeId] ?? null

/** Newest first, those still being recorded included. */
export const getAllTakes = createSelector(getTakesById, byId =>
  Object.values(byId).sort((a, b) => a.createdAt < b.createdAt ? 1 : -1))

/** Newest first, those that have something to play. */
export const getTakes = createSelector(getAllTakes, takes => takes.filter(take => take.tracks.length > 0))
