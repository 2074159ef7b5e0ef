import { nextTurn } from './next-turn.js'

/**
 * Room time, in ms, as a queue of events. Time moves only between events, and stands still while real work
 * (a codec, a render) is under way, so a seed fixes a run however slow or busy the computer is.
 */
export function createScheduler () {
  const heap = []
  const work = new Set()
  let nowMs = 0
  let order = 0

  const before = (a, b) => a.atMs < b.atMs || (a.atMs === b.atMs && a.order < b.order)

  function push (event) {
    let index = heap.push(event) - 1
    while (index > 0 && before(event, heap[(index - 1) >> 1])) index = moveDown((index - 1) >> 1, index)
    heap[index] = event
  }

  function moveDown (from, to) {
    heap[to] = heap[from]
    return from
  }

  function pop () {
    const [first] = heap
    const last = heap.pop()
    if (last === first) return first
    let index = 0
    for (let child = 1; child < heap.length; child = 2 * index + 1) {
      if (child + 1 < heap.length && before(heap[child + 1], heap[child])) child++
      if (!before(heap[child], last)) break
      index = moveDown(child, index)
    }
    heap[index] = last
    return first
  }

  /** Runs `run` at this room time, or now if that has passed. Returns the function that cancels. */
  function at (atMs, run) {
    const event = { atMs: Math.max(atMs, nowMs), order: order++, run }
    push(event)
    return () => { event.run = null }
  }

  /** Holds room time until real work ends, then gives its outcome `afterMs` later in room time. */
  function hold (promise, afterMs = 0) {
    const ended = promise.then(() => {}, () => {}).then(() => work.delete(ended))
    work.add(ended)
    return new Promise(resolve => at(nowMs + afterMs, () => resolve(promise)))
  }

  async function settle () {
    await nextTurn()
    while (work.size > 0) {
      await Promise.all(work)
      await nextTurn()
    }
  }

  /** Runs events up to this room time, or until `isDone()`. Resolves to whether it was done. */
  async function runTo (endMs, isDone = () => false) {
    await settle()
    while (!isDone()) {
      if (!(heap[0]?.atMs <= endMs)) {
        nowMs = Math.max(nowMs, endMs)
        return false
      }
      const event = pop()
      if (!event.run) continue
      nowMs = event.atMs
      event.run()
      await settle()
    }
    return true
  }

  return { nowMs: () => nowMs, at, after: (ms, run) => at(nowMs + ms, run), hold, runTo }
}
