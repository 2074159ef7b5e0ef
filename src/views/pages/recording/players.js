import { Heading } from '#views/components/heading'
import { Meter } from '#views/components/meter'
import { PersonRow } from '#views/components/person-row'

const PAUSES = { call: 'On a call', storage: 'Storage full', microphone: 'No microphone' }

/** What keeps a phone from recording, or from being heard of. Such a phone has no level to show. */
function absenceOf ({ status, reachable, waitingFor }) {
  if (status === 'left') return 'Left'
  if (!reachable) return 'Out of reach'
  return status === 'joined' ? PAUSES[waitingFor] ?? 'Not recording' : null
}

const troubleOf = member => absenceOf(member) ?? { clipping: 'Too loud', silent: 'Silent' }[member.input]
const LABELS = { sending: 'Finished', done: 'Finished' }

/** The other phones in the take, for the host. One in trouble comes first, where it is seen without scrolling. */
export function Players ({ members, readLevel }) {
  const rows = [...members.filter(troubleOf), ...members.filter(member => !troubleOf(member))]
  return (
    <>
      <Heading>Other phones</Heading>
      {rows.map(member => {
        const { deviceId, displayName } = member
        const trouble = troubleOf(member)
        const status = trouble
          ? { label: trouble, tone: 'bad' }
          : { label: LABELS[member.status] ?? 'Recording', tone: 'quiet' }
        return (
          <PersonRow
            key={deviceId}
            deviceId={deviceId}
            displayName={displayName}
            status={status}
            isActive={Boolean(trouble)}
          >
            {!absenceOf(member) && !LABELS[member.status] && <Meter read={() => readLevel(deviceId)} />}
          </PersonRow>
        )
      })}
    </>
  )
}
