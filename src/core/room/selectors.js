import { createSelector } from '@reduxjs/toolkit'

export const NO_WIFI = 'Connect to the same Wi-Fi as your band'

export const getRoom = state => state.room.current
export const getReport = state => state.room.report
export const getIsHotspot = state => state.room.isHotspot

/** A hotspot's owner looks just like a phone on mobile data or with no network, so its user has to say so. */
export const getNetwork = createSelector([state => state.room.network.kind, getIsHotspot], (kind, isHotspot) => {
  const usable = kind === 'wifi' || isHotspot
  const lacksWifi = !usable && kind !== null
  return { usable, mayBeHotspot: lacksWifi, banner: lacksWifi ? NO_WIFI : null }
})
