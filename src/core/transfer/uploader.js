import { getRoom } from '#core/room'
import { wait } from '#core/utils'
import { TRACK_DETAILS } from './messages.js'
import { sendFile } from './send-file.js'
import { sendSideFiles } from './side-files.js'
import { transferActions } from './slice.js'
import { createTrackTransport } from './track-transport.js'

// During a take the pings and the host's own recording come first. This is still five times the rate of recording.
const CHUNK_EVERY_MS = 3000
const TURN_POLL_MS = 100

/** The host gave no answer, or not one that lets the transfer go on. */
export class NotTakenError extends Error {
  constructor (outcome = 'unanswered') {
    super(`The host’s answer was: ${outcome}`)
    this.outcome = outcome
  }
}

/** A member's side of the link to the host, for sending tracks. */
export function createUploader ({ device: { clock, files }, services: { peers }, store }) {
  let lastChunkAtMs = -Infinity
  let liveSends = 0

  const isTakeRunning = () => getRoom(store.getState()).state === 'recording'

  /**
   * One try at a take, which ends with `close()`. Chunks of the take being recorded go before those of earlier ones.
   */
  function open (hostId, takeId, { isLive = false } = {}) {
    let isOpen = true
    if (isLive) liveSends++

    async function ask (type, body, outcomes, payload) {
      const reply = isOpen ? await peers.request(hostId, type, { ...body, takeId }, { payload }) : null
      if (!outcomes.includes(reply?.outcome)) throw new NotTakenError(reply?.outcome)
      return reply
    }

    async function waitForTurn () {
      const mustWait = () =>
        isOpen && isTakeRunning() && (clock.nowMs() - lastChunkAtMs < CHUNK_EVERY_MS || (!isLive && liveSends > 0))
      while (mustWait()) await wait(clock, TURN_POLL_MS)
      lastChunkAtMs = clock.nowMs()
    }

    /** @param {import('./send-plan.js').Upload} upload */
    async function sendTrack ({ track, size }, { isAfresh = false, onProgress = () => {} } = {}) {
      const sourceId = track.id
      const details = Object.fromEntries(TRACK_DETAILS.map(field => [field, track[field]]))
      // Requests keep their order, so the audio need not wait a round trip for these answers.
      const sideAnswers = []
      function sendParts (parts, bytes) {
        const answer = ask('track_files', { sourceId, parts }, ['stored'], bytes)
        answer.catch(() => {}) // awaited below, unless a chunk has failed by then
        sideAnswers.push(answer)
      }

      const transport = createTrackTransport({
        async nextChunk () {
          const { nextChunk, held } = await ask('track_offer', { sourceId, size, track: details }, ['resume'])
          await sendSideFiles(files, track, held, sendParts)
          return isAfresh ? 0 : nextChunk
        },
        async accept ({ bytes, ...chunk }) {
          return (await ask('track_chunk', { sourceId, ...chunk }, ['stored', 'refused'], bytes)).outcome === 'stored'
        }
      })
      const isSent = await sendFile(transport, {
        files,
        path: track.filePath,
        size,
        onProgress,
        beforeChunk: waitForTurn
      })
      if (!isSent) throw new NotTakenError('refused')
      await Promise.all(sideAnswers)
    }

    /** `afreshIds` are tracks whose file on the host failed its hash. */
    async function sendTracks (uploads, afreshIds) {
      const totalBytes = uploads.reduce((sum, { size }) => sum + size, 0)
      let sentBytes = 0
      for (const upload of uploads) {
        const onProgress = share =>
          store.dispatch(
            transferActions.progressed({ takeId, progress: (sentBytes + share * upload.size) / totalBytes })
          )
        await sendTrack(upload, { isAfresh: afreshIds.includes(upload.track.id), onProgress })
        sentBytes += upload.size
      }
    }

    function close () {
      isOpen = false
      if (isLive) liveSends--
    }

    return { ask, sendTrack, sendTracks, close }
  }

  return { open }
}
