import { checkCode } from '#core/profile'
import { MAX_SEATS } from './rules.js'
import { NO_WIFI } from './selectors.js'
import { roomActions } from './slice.js'

const openSettings = { label: 'Open Settings', action: roomActions.settingsTapped() }
const continueLocally = { label: 'Continue on this Wi-Fi', action: roomActions.localRoomChosen() }
const stopWaiting = { label: 'Stop waiting', action: roomActions.attemptCancelled() }

const WITHOUT_RELAY = 'You can record without it, as long as everyone is on this Wi-Fi.'

// `first` is a better next step than trying again; `only` replaces it.
const PROBLEMS = {
  bad_code: { message: checkCode('').error, only: [] },
  no_name: { message: 'Enter a name first', only: [] },
  no_wifi: { message: NO_WIFI },
  microphone_denied: {
    message: 'Allow the microphone to record',
    detail: 'Each phone records its own part. Turn on Microphone for this app in Settings.',
    first: openSettings
  },
  local_network_denied: {
    message: 'Allow local network access',
    detail: 'The phones find each other and send their tracks over your Wi-Fi. ' +
      'Turn on Local Network for this app in Settings.',
    first: openSettings
  },
  cannot_listen: {
    message: 'This phone can’t open a room',
    detail: 'Turn its Wi-Fi off and on, or let someone else host.'
  },
  relay_down: {
    message: 'Can’t reach the server. Try again.',
    detail: WITHOUT_RELAY,
    first: continueLocally
  },
  relay_busy: {
    message: 'The server has no room to spare. Try again later.',
    detail: WITHOUT_RELAY,
    first: continueLocally
  },
  not_found: { message: 'Room not found', detail: 'Check the code on the host’s screen.' },
  no_host: {
    code: 'not_found',
    message: 'Room not found',
    detail: 'No host answered on this Wi-Fi. Check that both phones are on the same one. ' +
      'If they are, turn on one phone’s hotspot and connect the others to it.'
  },
  different_network: { message: 'This room is on a different Wi-Fi. Connect to the same network.' },
  room_full: { message: 'This room is full', detail: `A room holds ${MAX_SEATS} phones. Ask the host to remove one.` },
  recording_in_progress: {
    message: 'A recording is already in progress',
    detail: 'Stay on this screen and you will be let in when it ends.',
    only: [stopWaiting]
  },
  host_unreachable: {
    message: 'The room is there, but this phone can’t reach the host',
    detail: 'Check that the host’s app is open. If it is, this Wi-Fi hides phones from each other, as guest ' +
      'networks do: turn on one phone’s hotspot and connect the others to it.'
  },
  seat_taken: { message: 'Another phone is in this room as you', detail: 'Ask the host to open a new room.' },
  rate_limited: { message: 'Too many wrong codes', detail: 'Wait a minute, and check the code on the host’s screen.' },
  locked: {
    message: 'A room nearby has had too many wrong codes',
    detail: 'If it is your band’s, ask the host to tap “Allow joining”.'
  },
  host_is_newer: {
    code: 'unsupported_protocol',
    message: 'Update this app to join',
    detail: 'A host nearby has a newer version.'
  },
  host_is_older: {
    code: 'unsupported_protocol',
    message: 'The host needs to update the app',
    detail: 'A host nearby has an older version, which this one can’t join.'
  },
  unsupported_protocol: {
    message: 'The server needs another version of the app',
    detail: 'Update the app on every phone.'
  },
  not_understood: { message: 'The host could not understand this phone', detail: 'Update the app on every phone.' }
}

export const isProblem = kind => Object.keys(PROBLEMS).includes(kind)

/** What the screen shows. `retry` is the action that began the attempt. */
export function describeProblem (kind, retry) {
  const { code = kind, message, detail = null, first, only } = PROBLEMS[kind]
  return {
    kind,
    code,
    message,
    detail,
    nextSteps: only ?? [first, { label: 'Try again', action: retry }].filter(Boolean)
  }
}

/** What a member is told when its membership ends by no choice of its own. */
export const ENDINGS = {
  closed: 'The host closed the room',
  removed: 'The host removed you from the room',
  lost: 'The host has been out of reach for too long, so you have left the room'
}
