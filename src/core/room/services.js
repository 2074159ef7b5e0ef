import { createLinks, createLan, sign } from '#core/link'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { attemptCreate, openLocalRoom } from './create-attempt.js'
import { createGoodbyes } from './goodbyes.js'
import { closingGoodbye, createHost, resumeRoom } from './host.js'
import { attemptJoin } from './join-attempt.js'
import { createMember } from './member.js'
import { ENDINGS, describeProblem } from './problems.js'
import { createRelayClient } from './relay-client.js'
import { getIsHotspot, getRoom } from './selectors.js'
import { roomActions } from './slice.js'
import { createSeatStore } from './stored-seat.js'

const TICK_MS = 1000

/**
 * This phone's time in one room, as its host or as a member.
 * @typedef {object} Membership
 * @property {() => void} begin
 * @property {() => void} tick
 * @property {(report: object) => void} report
 * @property {(command: object) => void} [command] the host's alone
 * @property {() => void} [unlock] the host's alone: lets phones try codes again
 * @property {() => void} leave
 * @property {() => object} view for the store
 * @property {() => object} record for storage
 */

/** The sockets' side of the room. A phone has one attempt to get in, or one membership, or neither. */
export function createRoomServices ({ device, store, linkMessages }) {
  const profile = () => getProfile(store.getState())
  const links = createLinks(device, linkMessages, () => profile().deviceId)
  const lan = createLan(device, () => profile().deviceId)
  const relay = createRelayClient(device)
  const seats = createSeatStore(device)
  const goodbyes = createGoodbyes(device, lan)
  let membership = null
  let stopAttempt = null

  function describePhone () {
    const { deviceId, deviceKey, displayName } = profile()
    const self = {
      deviceId,
      introduce: () => ({ deviceId, displayName, ...lan.whereabouts() }),
      // A token that can be made again needs no storing, and is the same however often a join is repeated.
      tokenFor: sessionId => sign(deviceKey, sessionId)
    }
    return { device, links, lan, self }
  }

  const saveSeat = () => seats.save({ ...membership.record(), isHotspot: getIsHotspot(store.getState()) })

  const tell = (notice, showWhile) => store.dispatch(noticeActions.noticeRaised(notice, { showWhile }))

  function onChange () {
    if (!membership) return
    saveSeat()
    store.dispatch(roomActions.roomChanged(membership.view()))
  }

  function onNewCode (code) {
    const text = `Another band nearby had the same code, so yours is now ${code}`
    tell({ text, isSticky: true }, state => getRoom(state).code === code && getRoom(state).state === 'open')
  }

  function beginMembership (createMembership, start) {
    stopAttempt = null
    goodbyes.withdraw(start.room.sessionId)
    const stopTicking = device.clock.every(TICK_MS, () => {
      if (seats.isStale()) saveSeat()
      membership.tick()
    })

    function onEnd (reason, goodbye) {
      membership = null
      stopTicking()
      relay.close()
      lan.setRole(null)
      if (goodbye) goodbyes.add(goodbye)
      seats.save(null)
      links.dropAll()
      store.dispatch(roomActions.roomEnded({ reason }))
      if (!ENDINGS[reason]) return
      tell({ text: ENDINGS[reason], tone: 'bad', isSticky: true }, state => getRoom(state).phase !== 'inside')
    }

    membership = createMembership(describePhone(), relay, start, { onChange, onEnd, onNewCode })
    membership.begin()
  }

  function cancel () {
    if (!stopAttempt) return
    stopAttempt()
    stopAttempt = null
    relay.close()
  }

  /** Resolves to the kind of problem that ended the attempt, or to null once inside. */
  const attempt = run => new Promise(resolve => {
    const enterAs = createMembership => start => {
      beginMembership(createMembership, start)
      resolve(null)
    }
    stopAttempt = run(enterAs, kind => {
      cancel()
      resolve(kind)
    })
  })

  const create = () => attempt((enterAs, onFailed) => attemptCreate(describePhone(), relay, {
    onOpened: room => enterAs(createHost)({ room }),
    onFailed
  }))

  const join = code => attempt((enterAs, onFailed) => attemptJoin(describePhone(), relay, code, {
    onSeated: enterAs(createMember),
    onHeld: kind => store.dispatch(roomActions.attemptHeld(describeProblem(kind))),
    onFailed
  }))

  /** Says whether this phone is back in the stored seat. */
  function resume (seat) {
    const { isHost, room, awayMs } = seat
    const hasLeft = goodbyes.has(room.sessionId)
    if (hasLeft || seat.isOver) {
      if (isHost && !hasLeft) goodbyes.add(closingGoodbye(room, seat.keys))
      seats.save(null)
      return false
    }
    cancel()
    if (isHost) {
      beginMembership(createHost, {
        ...seat,
        room: resumeRoom(room, device.clock.dateMs()),
        ageMs: seat.ageMs + awayMs
      })
    } else {
      beginMembership(createMember, { ...seat, silentMs: seat.silentMs + awayMs })
    }
    lan.open()
    return true
  }

  async function loadSeat () {
    const seat = await seats.load()
    // Without its goodbyes this phone loses nothing, and the others only wait longer.
    await goodbyes.resume().catch(device.crashReports.report)
    return seat
  }

  return {
    peers: links.peers,
    room: {
      listen: lan.open,
      setNetwork: lan.setNetwork,
      loadSeat,
      forgetSeat: () => seats.save(null),
      resume,
      create,
      createLocally: () => beginMembership(createHost, { room: openLocalRoom(describePhone()) }),
      join,
      cancel,
      report: report => membership?.report(report),
      command: command => membership?.command?.(command),
      unlock: () => membership?.unlock?.(),
      leave: () => membership?.leave()
    }
  }
}
