import { CORE_COUNT, startThread } from './thread.js'

const MOST_THREADS = Math.min(CORE_COUNT, 4)

const lanes = []
let nextId = 0

function openLane () {
  const waiting = []
  let failure = null
  const thread = startThread({
    onAnswer ({ packets, error }) {
      const { resolve, reject } = waiting.shift()
      thread.setBusy(waiting.length > 0)
      if (error) reject(error)
      else resolve(packets)
    },
    onError (error) {
      failure = error
      for (const { reject } of waiting.splice(0)) reject(error)
    }
  })
  thread.setBusy(false)

  const ask = request => new Promise((resolve, reject) => {
    if (failure) throw failure
    waiting.push({ resolve, reject })
    thread.setBusy(true)
    thread.send(request)
  })
  return { ask, encoderCount: 0 }
}

function chooseLane () {
  if (lanes.length < MOST_THREADS && lanes.every(lane => lane.encoderCount > 0)) lanes.push(openLane())
  return lanes.reduce((idlest, lane) => lane.encoderCount < idlest.encoderCount ? lane : idlest)
}

/** Real AAC, on threads that every phone in the process shares. Both functions promise raw packets. */
export function openPooledEncoder (channelCount, bitRate) {
  const lane = chooseLane()
  const settings = { id: nextId++, channelCount, bitRate }
  lane.encoderCount++
  return {
    encode: planar => lane.ask({ ...settings, planar }),
    close () {
      lane.encoderCount--
      return lane.ask(settings)
    }
  }
}
