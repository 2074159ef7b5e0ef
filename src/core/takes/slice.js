import { createSlice, original } from '@reduxjs/toolkit'
import { TAKE_NAME_LIMIT, checkTakeName, uniqueName } from '#core/profile'
import { mergeHearings, solveTrackLatencies } from '#core/sound-check'
import { layOut, revise, withTracks } from './layout.js'
import { memberOf } from './records.js'
import { mergeTies } from './ties.js'

/**
 * A reducer for one take, from a function that gives the changed take. It works on plain records, since drafts of
 * time maps are slow. A take may be deleted while news of it is on its way, and then the news is dropped.
 */
const onTake = change => (state, { payload }) => {
  const { byId } = original(state)
  const take = byId[payload.takeId ?? payload]
  if (take) state.byId[take.id] = change(take, payload, byId)
}

/** Format 1 dropped them once every track was checked. Such a take keeps the latencies that it has. */
const hasDroppedHearings = take =>
  Object.keys(take.hearings).length === 0 && take.tracks.some(track => track.soundChecked)

/** Each new piece of evidence can move every track, since the latencies are solved together. */
function align (take) {
  if (hasDroppedHearings(take)) return take
  const solved = solveTrackLatencies(take, take.tracks)
  return withTracks(take, take.tracks.map((track, i) => revise(track, solved[i])))
}

/** A track that only grows keeps its latency, which saves solving again for every chunk. */
function arrange (before, changed) {
  const take = layOut(changed)
  const keyOf = ({ tracks }) =>
    tracks.map(({ id, timing, state, reportedLatencyMs }) => [id, timing, state, reportedLatencyMs === null]).join()
  return keyOf(take) === keyOf(before) ? take : align(take)
}

function withName (take, typed, byId) {
  const { name } = checkTakeName(typed)
  if (!name) return take
  const others = Object.values(byId).filter(other => other.id !== take.id).map(other => other.name)
  return revise(take, { name: uniqueName(name, others, TAKE_NAME_LIMIT) })
}

export const { actions: takesActions, reducer: takesReducer } = createSlice({
  name: 'takes',
  /** `isAllRead` is false while a read keeps failing, so a take that is not here may yet be stored. */
  initialState: { loaded: false, isAllRead: false, byId: {} },
  reducers: {
    /** A take that is here already only gains the tracks that it lacks. */
    loaded (state, { payload: { takes, isAllRead } }) {
      const byId = { ...original(state).byId }
      for (const found of takes) {
        const take = byId[found.id]
        const lacked = take && found.tracks.filter(({ id }) => !take.tracks.some(track => track.id === id))
        byId[found.id] = take ? arrange(take, withTracks(take, [...lacked, ...take.tracks])) : found
      }
      return { loaded: true, isAllRead, byId }
    },
    created (state, { payload: take }) {
      state.byId[take.id] = take
    },
    /** @param {{ stop: null | { clockId: string, atHostMs: number } }} payload */
    stopped: onTake((take, { stop }) => {
      const isKnown = take.stop?.clockId === stop?.clockId && take.stop?.atHostMs === stop?.atHostMs
      return isKnown ? take : arrange(take, { ...take, stop })
    }),
    clocksTied: onTake((take, { ties: offered }) => {
      const ties = mergeTies(take.ties, offered)
      return ties === take.ties ? take : arrange(take, { ...take, ties })
    }),
    trackAdded: onTake((take, { track }) => arrange(take, withTracks(take, [...take.tracks, track]))),
    trackChanged: onTake((take, { trackId, changes }) =>
      arrange(
        take,
        withTracks(
          take,
          take.tracks.map(track => track.id === trackId ? revise(track, changes) : track)
        )
      )
    ),
    emptyTrackRemoved: onTake((take, { trackId }) =>
      arrange(
        take,
        withTracks(
          take,
          take.tracks.filter(({ id }) => id !== trackId)
        )
      )
    ),
    hearingsGathered: onTake((take, { hearings }) =>
      hasDroppedHearings(take) ? take : align({ ...take, hearings: mergeHearings(take.hearings, hearings) })),
    musicMeasured: onTake((take, { music }) => align({ ...take, music })),
    /** @param {{ state: 'awaited' | 'skipped' | 'complete' }} payload */
    memberChanged: onTake((take, { deviceId, state }) => memberOf(take, deviceId).state === state
      ? take
      : { ...take, band: take.band.map(member => member.deviceId === deviceId ? { ...member, state } : member) }),
    /** The member chose to keep its own copy, so a receipt no longer deletes it. */
    kept: onTake(take => revise(take, { kept: true })),
    /** The host has the tracks or has declined them, and the copy here stays. */
    sendingEnded: onTake(take => revise(take, { unsent: false })),
    /** The host waits for tracks that this phone took for sent. */
    sendingReopened: onTake(take => revise(take, { unsent: true, kept: true })),
    renamed: onTake((take, { name }, byId) => {
      const renamed = withName(take, name, byId)
      return renamed === take ? take : { ...renamed, isNamed: true, kept: true }
    }),
    /** A member's copy follows the host's name, until the member gives it one. */
    hostNamed: onTake((take, { name }, byId) => take.isNamed ? take : withName(take, name, byId)),
    deleteTapped () {},
    deleteConfirmed () {},
    deleted (state, { payload: takeId }) {
      delete state.byId[takeId]
    }
  }
})
