/* global Worker */
export const CORE_COUNT = navigator.hardwareConcurrency

export function startThread ({ onAnswer, onError }) {
  const worker = new Worker(new URL('./worker.web.js', import.meta.url), { type: 'module' })
  worker.onmessage = ({ data }) => onAnswer(data)
  worker.onerror = ({ message }) => onError(new Error(message ?? 'The encoder did not load'))
  return { send: request => worker.postMessage(request), setBusy () {} }
}
