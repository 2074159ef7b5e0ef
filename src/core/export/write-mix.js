import { openMemberReader } from '#core/mixer'
import { msToFrames } from '#core/utils'
import { FORMATS } from './formats.js'
import { LOOK_AHEAD_FRAMES, STEP_FRAMES, createLimiter } from './limiter.js'
import { renderBlock } from './render-block.js'

// JS works on 2 s at a time, so that the screen and Cancel stay alive.
const SLICE_FRAMES = 750 * STEP_FRAMES
// An offline context is costly to make, so blocks are as long as memory allows: 10 s of eight tracks, 30 s of two.
const TRACK_SLICES_PER_BLOCK = 40
const MAX_SLICES_PER_BLOCK = 15

/** Opens the members who can be heard. Each keeps `hasAudio` and `isDamaged` up to date as it is read. */
function openMembers (device, parts, mix) {
  return Promise.all(mix.filter(strip => strip.gain > 0).map(async strip => {
    const reader = await openMemberReader(device, parts.find(part => part.deviceId === strip.deviceId).tracks)
    const member = { ...strip, read, hasAudio: false, isDamaged: reader.isMissingTrack }

    async function read (fromFrame, samples) {
      const { hasAudio, isDamaged } = await reader.read(fromFrame, samples)
      member.hasAudio ||= hasAudio
      member.isDamaged ||= isDamaged
    }

    return member
  }))
}

/**
 * Renders a take's mix to a file, in memory that does not depend on its length. It stops early, leaving the file for
 * the caller to remove, once `isCancelled()`. `damage` tells, by device id, who lost 'some' or 'all' of their audio.
 */
export async function writeMix (device, { parts, durationMs, mix, format, path, onProgress, isCancelled }) {
  const totalFrames = Math.max(1, Math.round(msToFrames(durationMs)))
  const members = await openMembers(device, parts, mix)
  const blockFrames = SLICE_FRAMES * Math.min(MAX_SLICES_PER_BLOCK, Math.ceil(TRACK_SLICES_PER_BLOCK / members.length))
  const gainsFor = createLimiter()
  const writer = await FORMATS[format].openWriter(device, path, totalFrames)

  // Decoding and summing run off the JS thread, so the next block is under way while this one is written.
  function startBlock (fromFrame) {
    if (fromFrame >= totalFrames) return null
    const frames = Math.min(blockFrames, totalFrames - fromFrame) + LOOK_AHEAD_FRAMES
    const rendering = renderBlock(device.audio, members, fromFrame, frames)
    rendering.catch(() => {}) // awaited below, unless the export has ended by then
    return rendering
  }

  async function writeBlock (block, fromFrame) {
    const channels = [block.getChannelData(0), block.getChannelData(1)]
    const blockEnd = block.length - LOOK_AHEAD_FRAMES
    for (let at = 0; at < blockEnd && !isCancelled(); at += SLICE_FRAMES) {
      const frames = Math.min(SLICE_FRAMES, blockEnd - at)
      const [left, right] = channels.map(samples => samples.subarray(at, at + frames + LOOK_AHEAD_FRAMES))
      await writer.write({ left, right, frames, gains: gainsFor(left, right, frames) })
      onProgress((fromFrame + at + frames) / totalFrames)
    }
  }

  try {
    let next = startBlock(0)
    for (let fromFrame = 0; next && !isCancelled(); fromFrame += blockFrames) {
      const block = await next
      next = isCancelled() ? null : startBlock(fromFrame + blockFrames)
      await writeBlock(block, fromFrame)
    }
  } finally {
    await writer.close()
  }
  const damaged = members.filter(member => member.isDamaged)
  return {
    hasAudio: members.some(member => member.hasAudio),
    damage: Object.fromEntries(damaged.map(({ deviceId, hasAudio }) => [deviceId, hasAudio ? 'some' : 'all']))
  }
}
