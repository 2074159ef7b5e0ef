import { availableParallelism } from 'node:os'
import { Worker } from 'node:worker_threads'

export const CORE_COUNT = availableParallelism()

export function startThread ({ onAnswer, onError }) {
  // Not the parent's flags: some, such as --input-type, stop a worker from starting.
  const worker = new Worker(new URL('./worker.js', import.meta.url), { execArgv: [] })
  worker.on('message', onAnswer).on('error', onError)
  return {
    send: request => worker.postMessage(request),
    /** An idle thread does not keep the process alive. */
    setBusy: isBusy => isBusy ? worker.ref() : worker.unref()
  }
}
