import { SAMPLE_RATE } from '#core/utils'
import { openM4aWriter } from './m4a-writer.js'
import { WAV_FRAME_BYTES, openWavWriter } from './wav-writer.js'

/** Keyed by file extension. A writer takes slices of `{ left, right, frames, gains }`, one at a time. */
export const FORMATS = {
  m4a: { mimeType: 'audio/mp4', bytesPerSecond: 256000 / 8, openWriter: openM4aWriter },
  wav: { mimeType: 'audio/wav', bytesPerSecond: SAMPLE_RATE * WAV_FRAME_BYTES, openWriter: openWavWriter }
}

export const estimateExportBytes = (durationMs, format) => Math.ceil(durationMs / 1000 * FORMATS[format].bytesPerSecond)

/** Rounded up, as befits a figure for the room that something needs. */
export const formatMegabytes = bytes =>
  `${bytes < 1e7 ? Math.max(0.1, Math.ceil(bytes / 1e5) / 10) : Math.ceil(bytes / 1e6)} MB`
