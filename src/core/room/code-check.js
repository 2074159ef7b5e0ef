import { searchForHost } from './host-search.js'

// Long enough for one pass over the subnet.
const CHECK_MS = 3500
// Each check lets the other host test one guess at this room's code, so there are few.
const MAX_CHECKS = 30

/**
 * Finds out whether a room nearby has this room's code, by trying it on each host as a joiner would. A host with
 * another code learns only that. `onTaken` should change the code and start again.
 */
export function createCodeCheck (phone, getRoom, onTaken) {
  let checksLeft = MAX_CHECKS
  let search = null
  let cancelTimer = null

  function stop () {
    cancelTimer?.()
    search?.stop()
    search = null
  }

  function start () {
    stop()
    const checked = new Set([getRoom().sessionId])
    search = searchForHost(phone, {
      wants: sessionId => checksLeft > 0 && !checked.has(sessionId),
      getSecret () {
        checksLeft--
        return { code: getRoom().code }
      },
      ask: () => ['code_check', null],
      onJoined: ({ channel }) => channel.close(),
      onRefused: onTaken,
      onUnproved: ({ hosting }) => checked.add(hosting)
    })
    cancelTimer = phone.device.clock.after(CHECK_MS, stop)
  }

  return { start, stop, meet: meeting => search ? search.meet(meeting) : meeting.channel.close() }
}
