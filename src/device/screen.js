/** The library does not count its callers, so one part of the app drives this. */
export function createScreen ({ activateKeepAwake, deactivateKeepAwake }, { app }) {
  let isWanted = false

  function keepAwake (wanted) {
    isWanted = wanted
    if (wanted) activateKeepAwake()
    else deactivateKeepAwake()
  }

  // On Android the flag belongs to the activity, which may have been absent or rebuilt meanwhile.
  app.onForeground(() => keepAwake(isWanted))

  return { keepAwake }
}
