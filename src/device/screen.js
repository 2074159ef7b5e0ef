/** The library does not count its callers, so one part of the app drives this. */
export function createScreen ({ activateKeepAwake, deactivateKeepAwake }) {
  return { keepAwake: isWanted => isWanted ? activateKeepAwake() : deactivateKeepAwake() }
}
