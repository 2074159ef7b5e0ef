import { Heading } from '#views/components/heading'
import { Meter } from '#views/components/meter'
import { PersonRow } from '#views/components/person-row'

function troubleOf ({ status, reachable, input }) {
  if (status === 'left') return 'Left'
  if (!reachable) return 'Out of reach'
  if (status !== 'recording' && status !== 'ready') return 'Stopped'
  return { clipping: 'Clipping', silent: 'Silent' }[input]
}

/** The other phones in the take, for the host. One in trouble comes first, where it is seen without scrolling. */
export function Players ({ members, readLevel }) {
  const rows = [...members.filter(troubleOf), ...members.filter(member => !troubleOf(member))]
  return (
    <>
      <Heading>Other phones</Heading>
      {rows.map(member => {
        const { deviceId, displayName } = member
        const trouble = troubleOf(member)
        const status = trouble ? { label: trouble, tone: 'bad' } : { label: 'Recording', tone: 'quiet' }
        return (
          <PersonRow key={deviceId} deviceId={deviceId} displayName={displayName} status={status} isActive={Boolean(trouble)}>
            <Meter read={() => readLevel(deviceId)} />
          </PersonRow>
        )
      })}
    </>
  )
}
