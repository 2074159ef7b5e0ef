import { forgetRounds } from './clock-fit.js'
import { fitEpochs, mergeEpochs } from './epochs.js'

const KEPT_ROUNDS = 500
const FORGOTTEN_TOGETHER = 100
// A young fit is redone at every round. An old one hardly moves, so it waits until this share of its rounds is new.
const STALE_SHARE = 0.05

/** The last few minutes of a member's pings, all on one unbroken clock of its own, and their fit. */
export function createPingHistory (ownClockId) {
  let epochs = []
  let fit = null
  let unfittedRounds = 0

  function forgetOldest () {
    let extra = epochs.reduce((sum, epoch) => sum + epoch.rounds.length, 0) - KEPT_ROUNDS
    if (extra < FORGOTTEN_TOGETHER) return
    while (extra > 0) {
      const count = Math.min(extra, epochs[0].rounds.length)
      epochs[0] = { ...epochs[0], rounds: forgetRounds(epochs[0].rounds, count) }
      if (epochs[0].rounds.length === 0) epochs.shift()
      extra -= count
    }
    fit = null
  }

  function merge (more) {
    epochs = mergeEpochs([...epochs, ...more])
    fit = null
    forgetOldest()
  }

  return {
    ownClockId,
    merge,
    epochs: () => epochs,
    add (clockId, round) {
      const latest = epochs[epochs.length - 1]
      if (latest?.clockId !== clockId) return merge([{ clockId, rounds: [round] }])
      latest.rounds.push(round)
      if (++unfittedRounds > latest.rounds.length * STALE_SHARE) fit = null
      forgetOldest()
    },
    fit () {
      if (!fit) {
        fit = fitEpochs(epochs)
        unfittedRounds = 0
      }
      return fit
    }
  }
}
