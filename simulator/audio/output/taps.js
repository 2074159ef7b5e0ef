import { createEmitter } from '#core/utils'

/** Records what a phone's live contexts play, for tests to measure. Frames are on the phone's audio clock. */
export function createTaps ({ clock, nextBlockFrame }) {
  const open = new Set()
  const changing = createEmitter()

  function openTap () {
    changing.emit()
    const startFrame = nextBlockFrame()
    const pieces = []
    open.add(pieces)

    return {
      /** Frame i left the destination at `startRoomMs + i / 48`, before the speaker's latency. */
      stop () {
        changing.emit()
        open.delete(pieces)
        const endFrame = pieces.reduce(
          (end, { frame, channels }) => Math.max(end, frame + channels[0].length),
          nextBlockFrame()
        )
        const [left, right] = [0, 1].map(channel => {
          const sum = new Float32Array(endFrame - startFrame)
          for (const { frame, channels } of pieces) {
            channels[channel].forEach((sample, offset) => { sum[frame - startFrame + offset] += sample })
          }
          return sum
        })
        return { left, right, startRoomMs: clock.roomMsAt(startFrame) }
      }
    }
  }

  return {
    open: openTap,
    isListening: () => open.size > 0,
    /** Called just before a tap opens or closes, so that an output which renders late can catch up. */
    onChanging: changing.on,
    write: (frame, channels) => open.forEach(pieces => pieces.push({ frame, channels }))
  }
}
