function createChannelTurns () {
  const waiting = []
  const { port1, port2 } = new MessageChannel()
  port1.onmessage = () => waiting.shift()()
  return resolve => {
    waiting.push(resolve)
    port2.postMessage(null)
  }
}

// Browsers have no setImmediate, and their timers take a millisecond or more.
const afterPromises = globalThis.setImmediate ?? createChannelTurns()

/** Resolves once every chain of promises that can run has run. */
export const nextTurn = () => new Promise(resolve => afterPromises(resolve))
