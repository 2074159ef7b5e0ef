/** Returns a function that runs async jobs one at a time, in order. A failed job rejects only its own caller. */
export function createQueue () {
  let tail = Promise.resolve()
  return job => {
    const result = tail.then(job)
    tail = result.catch(() => {})
    return result
  }
}
