import { rules } from '#core/room'
import { Banner } from '#views/components/banner'
import { Heading } from '#views/components/heading'
import { MemberRow } from './member-row.js'

export function Band ({ room, ownId, readLevel, onRemove, onCheckAgain }) {
  const seats = rules.seatsOf(room)
  return (
    <>
      <Heading aside={`${seats.length} of ${rules.MAX_SEATS}`}>Band</Heading>
      {seats.map(member => {
        const isHost = member.deviceId === room.hostDeviceId
        return (
          <MemberRow
            key={member.deviceId}
            member={member}
            aside={member.deviceId === ownId ? 'You' : isHost && 'Host'}
            isAlone={seats.length === 1}
            readLevel={() => readLevel(member.deviceId)}
            isHost={isHost}
            onRemove={onRemove && (() => onRemove(member))}
          />
        )
      })}
      {seats.some(member => member.soundCheck === 'clock_only') && (
        <Banner
          tone='quiet'
          text='A “Clock only” track may sound a little early or late'
          detail='For a tighter fit, turn that phone’s volume up, unplug its headphones and keep quiet for a moment.'
          steps={[{ label: 'Check again', onPress: onCheckAgain }]}
        />
      )}
    </>
  )
}
