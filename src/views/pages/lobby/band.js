import { rules } from '#core/room'
import { Banner } from '#views/components/banner'
import { Heading } from '#views/components/heading'
import { MemberRow } from './member-row.js'

export function Band ({ room, ownId, isCutOff, readLevel, onRemove, onSyncAgain }) {
  const seats = rules.seatsOf(room)
  const isRoughlyInSync = !isCutOff && seats.some(member => member.reachable && member.soundCheck === 'clock_only')
  return (
    <>
      <Heading aside={`${seats.length} of ${rules.MAX_SEATS}`}>Band</Heading>
      {seats.map(member => (
        <MemberRow
          key={member.deviceId}
          member={member}
          isOwn={member.deviceId === ownId}
          isHost={member.deviceId === room.hostDeviceId}
          isAlone={seats.length === 1}
          isCutOff={isCutOff}
          readLevel={() => readLevel(member.deviceId)}
          onRemove={onRemove && (() => onRemove(member))}
        />
      ))}
      {isRoughlyInSync && (
        <Banner
          tone='quiet'
          text='A phone that is roughly in sync may sound a little early or late'
          detail='To sync exactly, unplug headphones, uncover the phones and keep quiet for a moment.'
          steps={[{ label: 'Sync again', onPress: onSyncAgain }]}
        />
      )}
    </>
  )
}
