import { createSlice, current } from '@reduxjs/toolkit'
import { TAKE_NAME_LIMIT, checkTakeName, uniqueName } from '#core/profile'
import { mergeHearings, solveLatencies } from '#core/sound-check'
import { TAKE_LIMIT_MS, trackEndMs } from './records.js'

/** A reducer for one take. A take may be deleted while news of it is on its way, and then the news is dropped. */
const onTake = change => (state, { payload }) => {
  const take = state.byId[payload.takeId ?? payload]
  if (take) change(take, payload, state)
}

const memberOf = (take, deviceId) => take.band.find(member => member.deviceId === deviceId)

/** Each new piece of evidence can move every track, since the latencies are solved together. */
function align (take, hearings) {
  take.hearings = mergeHearings(current(take).hearings, hearings)
  const latencies = solveLatencies(take.hearings, take.band.map(member => member.deviceId))
  for (const track of take.tracks) {
    track.latencyMs = latencies[track.deviceId].latencyMs
    track.soundChecked = latencies[track.deviceId].checked
  }
  if (take.tracks.length === take.band.length && take.tracks.every(track => track.soundChecked)) take.hearings = {}
}

export const { actions: takesActions, reducer: takesReducer } = createSlice({
  name: 'takes',
  initialState: { loaded: false, byId: {} },
  reducers: {
    loaded: (state, { payload: byId }) => ({ loaded: true, byId }),
    created (state, { payload: take }) {
      state.byId[take.id] = take
    },
    stopped: onTake((take, { durationMs }) => {
      take.durationMs = durationMs
      take.isStopped = true
    }),
    captureEnded: onTake(take => { take.capture = null }),
    trackAdded: onTake((take, { track, hearings }) => {
      const seatOf = ({ deviceId }) => take.band.findIndex(member => member.deviceId === deviceId)
      take.tracks.push({ ...track })
      take.tracks.sort((a, b) => seatOf(a) - seatOf(b))
      memberOf(take, track.deviceId).incoming = null
      if (take.capture?.trackId === track.id) take.capture = null
      if (!take.isStopped) take.durationMs = Math.min(TAKE_LIMIT_MS, Math.max(take.durationMs, trackEndMs(track)))
      align(take, hearings)
    }),
    trackCut: onTake((take, { track }) => { take.tracks = [track] }),
    hearingsGathered: onTake((take, { hearings }) => {
      if (take.tracks.length < take.band.length || take.tracks.some(track => !track.soundChecked)) align(take, hearings)
    }),
    musicMeasured: onTake((take, { music }) => { take.music = music }),
    trackOffered: onTake((take, { deviceId, incoming }) => { memberOf(take, deviceId).incoming = incoming }),
    skipChanged: onTake((take, { deviceId, skipped }) => { memberOf(take, deviceId).skipped = skipped }),
    /** The member chose to keep its own copy, so a receipt no longer deletes it. */
    kept: onTake(take => { take.kept = true }),
    /** The host has the track or has declined it, and the copy here stays. */
    sendingEnded: onTake(take => { take.unsent = false }),
    renamed: onTake((take, { name: typed }, state) => {
      const { name } = checkTakeName(typed)
      if (!name || name === take.name) return
      const others = Object.values(current(state).byId).filter(other => other.id !== take.id)
      take.name = uniqueName(name, others.map(other => other.name), TAKE_NAME_LIMIT)
      take.kept = true
    }),
    deleteTapped () {},
    deleteConfirmed () {},
    deleted (state, { payload: takeId }) {
      delete state.byId[takeId]
    }
  }
})
