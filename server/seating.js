import { rules } from '#core/room'

/** The spec's `members` message. */
export function membersMessage (room) {
  const { startAtHostMs = null, stopAtHostMs = null } = room.take ?? {}
  return { type: 'members', ...rules.snapshotOf(room), startAtHostMs, stopAtHostMs }
}

/** Which client sits in which seat, and telling them all when a room changes. */
export function createSeating (directory, clock) {
  function detach (client) {
    client.entry.clients.delete(client.deviceId)
    client.entry = null
  }

  function dismiss (client, code, details) {
    detach(client)
    client.send({ type: 'error', code, ...details })
  }

  function setRoom (entry, room) {
    if (room === entry.room) return
    entry.room = room
    let json
    for (const client of entry.clients.values()) {
      // A removal keeps the token. Without one, the host has lost the seat in a relaunch and will give it again.
      if (!rules.tokenOf(room, client.deviceId)) dismiss(client, 'not_found')
      else if (!rules.seatOf(room, client.deviceId)) dismiss(client, 'removed', { seq: room.seq, proofs: room.proofs })
      else if (!entry.isMirror || client.deviceId !== room.hostDeviceId) {
        client.sendJson(json ??= JSON.stringify(membersMessage(room)))
      }
    }
    if (room.state !== 'closed') return
    for (const client of entry.clients.values()) detach(client)
    directory.remove(entry)
  }

  /** The client has gone, or gone elsewhere. Its seat waits for it. */
  function release (client) {
    const { entry, deviceId } = client
    if (!entry) return
    detach(client)
    if (entry.isMirror) return
    entry.goneAtMs.set(deviceId, clock.nowMs())
    setRoom(entry, rules.changeSeat(entry.room, deviceId, { reachable: false }))
  }

  /** A seat has one client and a client one seat. */
  function attach (client, entry, deviceId) {
    const before = entry.clients.get(deviceId)
    if (before === client) return
    if (before) dismiss(before, 'seat_taken')
    release(client)
    Object.assign(client, { entry, deviceId })
    entry.clients.set(deviceId, client)
    entry.goneAtMs.delete(deviceId)
    if (deviceId === entry.room.hostDeviceId) entry.hostSource = client.source
  }

  /** Expires the room, or marks members failed, when the time has come. */
  function age (entry, nowMs) {
    if (nowMs >= entry.expiresAtMs) {
      for (const client of entry.clients.values()) dismiss(client, 'expired')
      return directory.remove(entry)
    }
    for (const [deviceId, atMs] of entry.goneAtMs) {
      if (nowMs - atMs < rules.FAILED_AFTER_MS) continue
      entry.goneAtMs.delete(deviceId)
      setRoom(entry, rules.changeSeat(entry.room, deviceId, { status: 'failed' }))
    }
  }

  return { attach, detach, release, setRoom, age }
}
