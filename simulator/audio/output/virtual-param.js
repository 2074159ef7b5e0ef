// The library's queue holds this many, and drops the rest without a word.
const MOST_EVENTS = 64

/**
 * An automated value, as the library computes it: a ramp starts at the event before it, however long ago that was,
 * so a ramp that is not anchored first makes the value jump.
 */
export function createParam (initialValue, { change, now }) {
  const events = [{ value: initialValue, time: 0 }]

  function valueAt (time) {
    while (events[1]?.time <= time) events.shift()
    const [last, next] = events
    if (!next?.isRamp) return last.value
    return last.value + (next.value - last.value) * (time - last.time) / (next.time - last.time)
  }

  const add = event =>
    change(() => {
      valueAt(now())
      if (events.length <= MOST_EVENTS) {
        events.splice(Math.max(1, events.findLastIndex(({ time }) => time <= event.time) + 1), 0, event)
      }
    })

  return {
    valueAt,
    get value () {
      return change(() => valueAt(now()))
    },
    setValueAtTime: (value, time) => add({ value, time }),
    linearRampToValueAtTime: (value, time) => add({ value, time, isRamp: true })
  }
}
