const READ_BYTES = 16384
const NAGLE_MS = 40

/** One end of a connection. Its owner sets `onData`, `onEnd` and `onReset`. */
function createEnd ({ scheduler, network, lane, remoteAddress, peer }) {
  const writes = []
  let isPumping = false
  let wantsFin = false
  let isClosed = false

  const sendFin = leavesAtMs => lane(() => peer().receiveFin(), leavesAtMs)

  /** Sends the next segment, which may join several writes or split one, then waits for another turn on the air. */
  function pump () {
    let segment = ''
    while (writes.length > 0 && segment.length < READ_BYTES) {
      const [write] = writes
      const part = write.bytes.slice(write.sent, write.sent + READ_BYTES - segment.length)
      segment += part
      write.sent += part.length
      if (write.sent === write.bytes.length) writes.shift().onWritten?.()
    }
    const leftAtMs = network.takeAirTime(segment.length)
    if (segment !== '') lane(() => peer().receive(segment), leftAtMs)
    isPumping = writes.length > 0
    if (isPumping) scheduler.at(leftAtMs, pump)
    else if (wantsFin) sendFin(leftAtMs)
  }

  const end = {
    remoteAddress,
    hasNoDelay: false,

    send (bytes, onWritten) {
      if (isClosed) return
      writes.push({ bytes, onWritten, sent: 0 })
      if (isPumping) return
      isPumping = true
      if (end.hasNoDelay) pump()
      else scheduler.after(NAGLE_MS, pump)
    },

    close ({ flush }) {
      if (isClosed) return
      isClosed = true
      if (!flush) writes.length = 0
      if (isPumping) wantsFin = true
      else sendFin()
    },

    /** Drops the connection and tells the other end. */
    reset () {
      isClosed = true
      writes.length = 0
      lane(() => peer().receiveReset())
    },

    /** Drops the connection and tells both ends. */
    abort () {
      end.reset()
      end.onReset()
    },

    receive: bytes => isClosed || end.onData(bytes),
    receiveFin: () => isClosed || end.onEnd(),
    receiveReset: () => isClosed || end.onReset()
  }
  return end
}

/** Both ends of a new connection, the dialler's first. `lanes` and `addresses` are in that order too. */
export function createEnds ({ scheduler, network, lanes, addresses }) {
  const ends = lanes.map((lane, side) => {
    return createEnd({ scheduler, network, lane, remoteAddress: addresses[1 - side], peer: () => ends[1 - side] })
  })
  return ends
}
