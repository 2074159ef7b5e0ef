/** Runs `undo` after `ms`, unless a later event of the same kind has been given the same phone for longer. */
function createUndoer (scheduler) {
  const endsAtMs = new Map()
  return (phone, ms, undo) => {
    const atMs = scheduler.nowMs() + ms
    endsAtMs.set(phone, Math.max(atMs, endsAtMs.get(phone) ?? 0))
    scheduler.at(atMs, () => { if (endsAtMs.get(phone) === atMs) undo() })
  }
}

/** Returns `schedule(event, atMs)`, which makes one of a scenario's events happen at that room time. */
export function createEventScheduler ({ scheduler, phones, relay }) {
  const [reconnect, unlock, reopen] = [1, 2, 3].map(() => createUndoer(scheduler))

  const effects = {
    'drop-audio': (phone, ms) => phone.dropAudio(ms),
    stall: (phone, ms) => phone.stall(ms),
    slow: (phone, ms) => phone.slow(ms),
    'change-input': (phone, ms) => phone.changeInput(ms),
    'set-date': (phone, ms) => phone.setDate(ms),
    call: phone => phone.call(),
    'relay-down': () => relay.stop(),
    'wifi-off' (phone, ms) {
      phone.setWifi(false)
      reconnect(phone, ms, () => phone.setWifi(true))
    },
    lock (phone, ms) {
      phone.lock()
      unlock(phone, ms, phone.unlock)
    },
    kill (phone, ms) {
      phone.kill()
      reopen(phone, ms, phone.launch)
    },
    reboot (phone, ms) {
      phone.reboot()
      reopen(phone, ms, phone.launch)
    }
  }

  return (event, atMs) => scheduler.at(atMs, () => effects[event.do](phones[event.phone], event.ms))
}
