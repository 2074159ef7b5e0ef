import { createRateLimit } from '#core/link'
import { isProofOf, proofFor } from './handshake.js'
import { linkSchemas, read } from './messages.js'
import { join, obey, reseat, seatOf, snapshotOf, tokenOf } from './rules.js'

// A joiner tries its code once on every host on the Wi-Fi, so honest phones spend one an attempt.
const WRONG_CODES = { count: 20, periodMs: 2 * 60 * 1000 }

/** The host's side of the handshake. Returns the function that receives a meeting. */
export function createAdmission ({ device, links }, { getRoom, setRoom }) {
  const wrongCodes = createRateLimit(WRONG_CODES, device.clock)

  function letIn (meeting, deviceId, room) {
    setRoom(room)
    meeting.channel.send('joined', { room: snapshotOf(getRoom()), proof: proofFor('joined', tokenOf(room, deviceId), meeting) })
    links.attach(deviceId, meeting.channel)
  }

  function answerJoin (meeting, joiner) {
    const { channel } = meeting
    if (!wrongCodes.allows(channel.remoteAddress)) return channel.refuse('rate_limited')
    const { room, error } = join(getRoom(), joiner)
    if (error === 'not_found') wrongCodes.spend(channel.remoteAddress)
    if (error) channel.refuse(error)
    else letIn(meeting, joiner.deviceId, room)
  }

  function answerRejoin (meeting, { deviceId, lanAddress, proof, report }) {
    const token = tokenOf(getRoom(), deviceId)
    if (!token || !isProofOf(proof, 'rejoin', token, meeting)) return meeting.channel.refuse('not_found')
    if (!seatOf(getRoom(), deviceId)) return meeting.channel.refuse('removed', { proof: proofFor('removed', token, meeting) })
    const room = reseat(getRoom(), { deviceId, lanAddress })
    letIn(meeting, deviceId, obey(room, deviceId, report).room ?? room)
  }

  return meeting => meeting.channel.handle({
    onMessage (type, body) {
      const request = ['join_room', 'rejoin'].includes(type) && read(linkSchemas[type], body)
      if (!request) meeting.channel.refuse('bad_message')
      else if (getRoom().state === 'closed') meeting.channel.refuse('not_found')
      else if (type === 'join_room') answerJoin(meeting, request)
      else answerRejoin(meeting, request)
    }
  })
}
