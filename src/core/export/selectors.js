import { createSelector } from '@reduxjs/toolkit'
import { getSettings } from '#core/mixer'
import { getTake } from '#core/takes'

export const getExportJob = state => state.export.job

const ofTake = name => (state, takeId) => getTake(state, takeId)?.[name]

/** A new value whenever an export of this take would come out differently. */
export const getExportSource = createSelector(
  [ofTake('name'), ofTake('durationMs'), ofTake('tracks'), getSettings],
  (name, durationMs, tracks, settings) => ({ name, durationMs, tracks, settings })
)
