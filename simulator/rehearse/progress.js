const LOG_EVERY_MS = 10000

/**
 * Progress on one rewritten line in a terminal. In a log it is a line for each step, and one more every few seconds.
 */
export function createProgress (stream) {
  let shown = {}

  function say (text) {
    if (stream.isTTY && shown.step) stream.write('\n')
    shown = {}
    stream.write(`${text}\n`)
  }

  function show (step, fraction) {
    const percent = Math.floor(100 * Math.min(1, Math.max(0, fraction)))
    const isNew = step !== shown.step
    if (stream.isTTY) {
      if (!isNew && percent === shown.percent) return
      stream.write(`${isNew && shown.step ? '\n' : '\r'}${step} ${percent}%`)
    } else {
      if (!isNew && Date.now() - shown.atMs < LOG_EVERY_MS) return
      stream.write(isNew ? `${step}\n` : `${step} ${percent}%\n`)
    }
    shown = { step, percent, atMs: Date.now() }
  }

  function end () {
    if (stream.isTTY && shown.step) say('')
  }

  return { say, show, end }
}
