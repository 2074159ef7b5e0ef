const GRACE_MS = 3000

/**
 * iOS suspends a locked app that holds no audio. Its JS stops, the phone sleeps so that uptime stops too,
 * and the system takes its sockets away.
 */
export function followSuspension ({ scheduler, process, screen, systemClock, radio, sound }) {
  let cancelLook

  function look () {
    if (sound.holdsAudio()) {
      cancelLook = scheduler.after(GRACE_MS, look)
      return
    }
    process.setSuspended(true)
    systemClock.sleep()
    radio.reclaimSockets()
  }

  function follow (isLocked) {
    cancelLook?.()
    systemClock.wakeUp()
    process.setSuspended(false)
    if (isLocked) cancelLook = scheduler.after(GRACE_MS, look)
  }

  const stopFollowing = screen.onChange(follow)
  process.onExit(() => {
    stopFollowing()
    follow(false)
  })
}
