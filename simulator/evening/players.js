import { getDialog, noticeActions } from '#core/notices'
import { getProfile, profileActions } from '#core/profile'
import { getNetwork, getRoom, roomActions } from '#core/room'
import { sessionActions } from '#core/session'
import { canBeTapped } from '../band/attend.js'
import { mayForgetRoom } from './owed.js'

const GLANCE_MS = 250
const TRY_AGAIN_MS = 2000
/** How long a member stays in a room after the host has opened another. */
const NOTICE_NEW_ROOM_MS = 3000

export const roomOf = phone => getRoom(phone.state())

/** Answers an open question with the first choice that has one of these tones, or else with one that does no harm. */
export function answer (phone, ...tones) {
  const { choices } = getDialog(phone.state())
  const index = [...tones, undefined].map(tone => choices.findIndex(choice => choice.tone === tone)).find(at => at >= 0)
  phone.dispatch(noticeActions.dialogAnswered(index))
  return choices[index]?.label
}

/**
 * The people who hold the phones. A few times a second each looks at their screen and does only what it offers: gives
 * a name, answers a question, and gets into the host's room, or out of it if they mean to leave.
 */
export function startPlayers ({ phones, scheduler }, log) {
  const [host] = phones
  const players = phones.map(() => ({ wantsOut: false, nextTryMs: 0, strandedSinceMs: null }))

  function tapLeave (phone) {
    phone.dispatch(sessionActions.leaveTapped())
    if (!getDialog(phone.state())) return
    log.tell(`${phone.name} taps ${answer(phone, 'danger')}`)
    for (const { index } of phone === host ? phones : [phone]) log.setState(index, 'away', true)
  }

  function stepIn (phone, player) {
    if (scheduler.nowMs() < player.nextTryMs || !getNetwork(phone.state()).usable) return
    if (phone !== host && (!host.isRunning() || roomOf(host).phase !== 'inside')) return
    player.nextTryMs = scheduler.nowMs() + TRY_AGAIN_MS
    const { problem } = roomOf(phone)
    const wayOn = problem?.nextSteps.find(step => step.action?.type === roomActions.localRoomChosen.type)?.action
    log.tell(
      `${phone.name} ${phone === host ? 'creates a room' : 'enters the code'}${problem ? ` after "${problem.message}"` : ''}`
    )
    phone.dispatch(wayOn ?? (phone === host ? roomActions.createTapped() : roomActions.codeEntered(roomOf(host).code)))
  }

  function stayIn (phone, player) {
    const hostsRoom = host.isRunning() && roomOf(host).phase === 'inside' && roomOf(host).sessionId
    const isStranded = hostsRoom && hostsRoom !== roomOf(phone).sessionId
    player.strandedSinceMs = isStranded ? player.strandedSinceMs ?? scheduler.nowMs() : null
    if (player.wantsOut || (isStranded && scheduler.nowMs() > player.strandedSinceMs + NOTICE_NEW_ROOM_MS)) {
      tapLeave(phone)
    } else if (hostsRoom && !isStranded) {
      log.setState(phone.index, 'away', false)
    }
  }

  function glance (phone) {
    const player = players[phone.index]
    const { loaded, displayName } = getProfile(phone.state())
    if (!loaded) return
    if (!displayName) {
      log.tell(`${phone.name} is asked for a name`)
      phone.dispatch(profileActions.nameEntered(phone.name))
    } else if (getDialog(phone.state())) {
      const { title } = getDialog(phone.state())
      log.tell(`${phone.name} answers "${title}" with ${answer(phone, 'main')}`)
    } else if (roomOf(phone).phase === 'inside') {
      stayIn(phone, player)
    } else if (roomOf(phone).phase === 'outside' && !player.wantsOut) {
      stepIn(phone, player)
    }
  }

  function noteNews (phone) {
    const { phase, hostReachable, sessionId, state, take } = roomOf(phone)
    const shown = phase === 'inside' && hostReachable && `${sessionId} ${state} ${take?.id}`
    const player = players[phone.index]
    if (shown && shown !== player.shown) {
      log.newsFromHost(phone.index).push([scheduler.nowMs() - GLANCE_MS, scheduler.nowMs()])
    }
    player.shown = shown
  }

  function lookAround () {
    phones.slice(1).forEach(noteNews)
    for (const phone of phones) if (canBeTapped(phone)) glance(phone)
    scheduler.after(GLANCE_MS, lookAround)
  }

  function noteLaunch (phone) {
    const closing = log.closed(phone.index).at(-1)
    if (!phone.isRunning() || !closing || !mayForgetRoom(log, phone.index, closing)) return
    for (const { index } of phone === host ? phones : [phone]) log.setState(index, 'away', true)
  }

  for (const phone of phones) {
    log.setState(phone.index, 'away', true)
    phone.onAppChange(() => noteLaunch(phone))
  }
  lookAround()

  return {
    leave (phone) { players[phone.index].wantsOut = true },
    comeBack (phone) { players[phone.index].wantsOut = false }
  }
}
