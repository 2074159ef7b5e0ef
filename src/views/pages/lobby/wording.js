const STATUSES = {
  joined: { label: 'Joined', tone: 'quiet' },
  ready: { label: 'Ready', tone: 'good' },
  recording: { label: 'Recording', tone: 'accent' },
  sending: { label: 'Sending', tone: 'quiet' },
  done: { label: 'Done', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' }
}
const OUT_OF_REACH = { label: 'Out of reach', tone: 'bad' }
const UNKNOWN = { label: 'Unknown', tone: 'quiet' }

const WAITS = {
  call: 'On a call',
  clock: 'Syncing its clock…',
  slow_network: 'Slow Wi-Fi. Move it nearer the router.',
  microphone: 'Waiting for its microphone',
  storage: 'Its storage is full. Delete a take to make room.',
  mixing: 'Listening to a take',
  starting: 'Loading its takes…',
  fault: 'It can’t save audio just now, and keeps trying.',
  too_many_tracks: 'Interrupted too often in this take. It can be in the next.'
}

const SYNC = {
  checking: { label: 'Syncing…', icon: 'hearing', tone: 'quiet' },
  checked: { label: 'In sync', icon: 'check', tone: 'goodInk' },
  clock_only: { label: 'Roughly in sync', icon: 'schedule', tone: 'quiet' }
}

/**
 * What a row says of a member. A phone that is cut off knows nothing of the others, and must not blame them.
 * @returns {{ status: object, isLive: boolean, note?: string, sync?: object }}
 */
export function describeMember ({ status, reachable, waitingFor, soundCheck }, { isOwn, isCutOff, isAlone }) {
  const away = status === 'failed' ? STATUSES.failed : OUT_OF_REACH
  if (isCutOff) return { status: isOwn ? away : UNKNOWN, isLive: false }
  if (!reachable) return { status: away, isLive: false, note: 'Unlock it, and check that it is on this Wi-Fi.' }
  // A phone on its own has nothing to sync with.
  return {
    status: STATUSES[status],
    isLive: true,
    note: WAITS[waitingFor],
    sync: isAlone ? undefined : SYNC[soundCheck]
  }
}
