import { loudnessByte, lufsOfByte } from '#core/takes'

export const TARGET_LUFS = -16
/** No trim, and no overall gain, goes beyond these. */
export const GAIN_LIMITS_DB = [-24, 48]

// A steady sound under this is the microphone or the room. Playing rises above it, for long enough not to be a bump.
const LOUDEST_HISS_LUFS = -45
const FLOOR_SHARE = 0.05
const OVER_FLOOR_LU = 2.5
// No quiet room is as loud as this. Above it, a sound that wavers even a little is an organ or a bass that never rests.
const LOUDEST_ROOM_LUFS = -66
const WAVER_LU = 1.5
const CLEAR_OF_FLOOR_LU = 6
const LEAST_PLAYING_MS = 2000
const LEAST_PLAYING_SHARE = 0.05
// Claps and clicks are all peak. At the target loudness the limiter would leave little of them.
const HIGHEST_USUAL_PEAK_DB = 6
// Every phone hears the same bass and drums, which add up to more than their powers. This is the usual correlation.
const SHARED_SOUND = 0.05

const POWER_OF_BYTE = Float64Array.from({ length: 256 }, (_, byte) => byte > 1 ? 10 ** (lufsOfByte(byte) / 10) : 0)

const toDb = power => 10 * Math.log10(power)
const withinLimits = db => Math.min(GAIN_LIMITS_DB[1], Math.max(GAIN_LIMITS_DB[0], db))

function meanAbove (powers, gate) {
  let sum = 0
  let count = 0
  for (let index = 0, { length } = powers; index < length; index++) {
    const power = powers[index]
    if (power > gate) {
      sum += power
      count++
    }
  }
  return { mean: sum / count, count }
}

/** BS.1770's integrated loudness: windows more than 10 LU under the mean of the rest do not count. */
const gatedLufs = (powers, gate) => toDb(meanAbove(powers, Math.max(gate, meanAbove(powers, gate).mean / 10)).mean)

/** The loudness of this phone's quietest moments, and the power above which a window holds more than its hiss. */
function measureHiss (windows) {
  const sorted = windows.slice().sort()
  const silentCount = Math.max(sorted.lastIndexOf(0), sorted.lastIndexOf(1)) + 1
  const floor = sorted[silentCount + Math.floor(FLOOR_SHARE * (sorted.length - silentCount))] ?? 1
  const floorLufs = lufsOfByte(floor)
  const playingLufs = floorLufs + (floorLufs > LOUDEST_ROOM_LUFS ? WAVER_LU : OVER_FLOOR_LU)
  return { floorLufs, gate: POWER_OF_BYTE[Math.min(loudnessByte(playingLufs) - 1, loudnessByte(LOUDEST_HISS_LUFS))] }
}

/** How loud a member plays, or null if their phone heard only hiss. */
function measureMember (windows, durationMs) {
  const powers = new Float64Array(windows.length)
  for (let index = 0; index < windows.length; index++) powers[index] = POWER_OF_BYTE[windows[index]]
  const { floorLufs, gate } = measureHiss(windows)
  const playedShare = meanAbove(powers, gate).count / windows.length
  if (!(playedShare >= Math.min(LEAST_PLAYING_SHARE, LEAST_PLAYING_MS / durationMs))) return null
  const lufs = gatedLufs(powers, gate)
  // For a quiet player who never rests, the floor is their own softest playing, which counts.
  const neverRests = lufs < floorLufs + CLEAR_OF_FLOOR_LU
  return neverRests ? { powers, gate: 0, lufs: gatedLufs(powers, 0) } : { powers, gate, lufs }
}

/** Phones stand metres apart, so it is mostly their powers that add. */
function mixLufs (players) {
  const sum = new Float64Array(players[0].powers.length)
  for (const { powers, gate, mixDb } of players) {
    const weight = 10 ** (mixDb / 10)
    for (let index = 0; index < sum.length; index++) if (powers[index] > gate) sum[index] += weight * powers[index]
  }
  return gatedLufs(sum, 0) + toDb(1 + SHARED_SOUND * (players.length - 1))
}

/** A peak that a quarter of the waveform's bars reach, so that one knock does not set it. */
const usualPeakDb = bars => 40 * Math.log10([...bars].sort((a, b) => b - a)[Math.floor(bars.length / 4)] ?? 0)

/**
 * Sets each member's trim, so that equal faders sound equally loud, and one overall gain for the sum.
 * @param {{ deviceId: string, windows: Uint8Array, bars: number[] }[]} members `windows` are loudness bytes, at the
 *   same moments of the take for all, and 0 where the member has no track
 * @param {Record<string, number> | null} keptVolumes for a mix that was balanced without trims: its faders, which
 *   then take the trims' place
 * @returns {{ overallDb: number, trimsDb: Record<string, number | null> }} a trim is null for a phone that heard hiss
 */
export function chooseGains (members, durationMs, keptVolumes = null) {
  const trimsDb = {}
  const players = []
  for (const { deviceId, windows, bars } of members) {
    const measured = measureMember(windows, durationMs)
    trimsDb[deviceId] = measured && (keptVolumes ? 0 : withinLimits(TARGET_LUFS - measured.lufs))
    const volume = keptVolumes?.[deviceId] ?? 1
    if (measured && volume > 0) players.push({ ...measured, bars, mixDb: trimsDb[deviceId] + 20 * Math.log10(volume) })
  }
  if (players.length === 0) return { overallDb: 0, trimsDb }
  const roomDb = Math.min(...players.map(({ bars, mixDb }) => HIGHEST_USUAL_PEAK_DB - usualPeakDb(bars) - mixDb))
  // With trims the overall gain only ever lowers, or it would lift the hiss that they left alone.
  const overallDb = Math.min(TARGET_LUFS - mixLufs(players), roomDb, keptVolumes ? Infinity : 0)
  return { overallDb: withinLimits(overallDb), trimsDb }
}
