import { fadeInAt, fadeOutAt } from './fades.js'
import { stretchesWithin } from '#core/time-map'

// A track is copied into the take at a whole-sample offset. When drift changes the offset, one cell crossfades from the
// old to the new. Cells lie on a fixed grid of take frames, so the result does not depend on where a block begins.
const CELL_FRAMES = 384

// The integral of a Hann window: its spectrum dies away much faster than that of a straight or cosine fade.
const CROSSFADE = Float32Array.from({ length: CELL_FRAMES }, (_, index) => {
  const part = index / CELL_FRAMES
  return part - Math.sin(2 * Math.PI * part) / (2 * Math.PI)
})

const cellStart = takeFrame => Math.floor(takeFrame / CELL_FRAMES) * CELL_FRAMES
const offsetAt = (stretch, takeFrame) => Math.round(stretch.trackFrameAt(takeFrame) - takeFrame)

/**
 * The track's frames that `align` needs for a span of the take, or null where the track has no sound.
 * @param {import('#core/time-map/stretches.js').Stretch[]} stretches
 */
export function trackSpanFor (stretches, fromFrame, toFrame) {
  const parts = stretchesWithin(stretches, fromFrame, toFrame)
  if (parts.length === 0) return null
  const first = parts[0]
  const last = parts[parts.length - 1]
  return {
    from: Math.floor(first.stretch.trackFrameAt(first.from - 2 * CELL_FRAMES)),
    to: Math.ceil(last.stretch.trackFrameAt(last.to + 2 * CELL_FRAMES))
  }
}

/**
 * Writes a track's samples where they belong in the take. What `source` does not cover stays silent.
 * @param {{ samples: Float32Array, firstFrame: number }} source in track frames
 * @param {{ samples: Float32Array, firstFrame: number }} target in take frames, zeroed
 */
export function align (stretches, source, target) {
  const { samples, firstFrame } = target
  for (const { stretch, from, to } of stretchesWithin(stretches, firstFrame, firstFrame + samples.length)) {
    const part = samples.subarray(from - firstFrame, to - firstFrame)
    alignPart(stretch, source, part, from)
    fadeInAt(part, stretch.fromFrame - from)
    fadeOutAt(part, stretch.toFrame - from)
  }
}

function alignPart (stretch, source, part, from) {
  const shiftAt = takeFrame => offsetAt(stretch, takeFrame) + from - source.firstFrame
  let shift = shiftAt(cellStart(from))
  let written = 0
  for (let cell = cellStart(from) - from; cell < part.length; cell += CELL_FRAMES) {
    const nextShift = shiftAt(from + cell + CELL_FRAMES)
    if (nextShift === shift) continue
    copy(source.samples, shift, part, written, cell)
    crossfade(source.samples, shift, nextShift, part, cell)
    written = cell + CELL_FRAMES
    shift = nextShift
  }
  copy(source.samples, shift, part, written, part.length)
}

function copy (input, shift, output, from, to) {
  const start = Math.max(from, -shift)
  if (start < to) output.set(input.subarray(start + shift, to + shift), start)
}

function crossfade (input, oldShift, newShift, output, cell) {
  const start = Math.max(cell, 0, -oldShift, -newShift)
  const end = Math.min(cell + CELL_FRAMES, output.length, input.length - oldShift, input.length - newShift)
  const fade = CROSSFADE
  for (let at = start; at < end; at++) {
    const old = input[at + oldShift]
    output[at] = old + (input[at + newShift] - old) * fade[at - cell]
  }
}
