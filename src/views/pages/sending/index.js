import { useSelector } from 'react-redux'
import { getRoom } from '#core/room'
import { getSending } from '#core/transfer'
import { Sending } from './sending.js'

export function SendingPage ({ leaveButton }) {
  const sending = useSelector(getSending)
  const room = useSelector(getRoom)
  return sending && <Sending {...sending} room={room} leaveButton={leaveButton} />
}
