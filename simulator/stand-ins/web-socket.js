const [CONNECTING, OPEN, CLOSING, CLOSED] = [0, 1, 2, 3]
const INTERNET_MS = 15
const FAILED_DIAL_MS = 100

/**
 * React Native's WebSocket, by way of the phone's Wi-Fi. A socket whose network has gone says nothing at either end.
 * `relay.connect(url, source, { onOpen, onMessage, onClose })` gives the far end, `{ send, close }`.
 */
export function createWebSocketStandIn ({ scheduler, process, radio, air, relay, os }) {
  const open = new Set()
  process.onExit(() => { for (const socket of open) socket.abort() })
  process.onExit(radio.onSocketsReclaimed(() => { for (const socket of open) socket.abort() }))

  return class WebSocket {
    static openCount = () => open.size

    readyState = CONNECTING
    #far
    #up
    #isAborted = false

    constructor (url) {
      if (!process.isAlive()) return
      if (!radio.isUp() || !radio.network().internet) {
        scheduler.after(FAILED_DIAL_MS, () => this.#finish())
        return
      }
      const [up, down] = air.pathToInternet(radio, INTERNET_MS)
      this.#up = up
      open.add(this)
      up(() => {
        this.#far = relay.connect(url, radio.network().publicAddress, {
          onOpen: () => down(() => process.deliver(() => this.#open())),
          onMessage: data => down(() => process.deliver(() => this.readyState === OPEN && this.onmessage?.({ data }))),
          onClose: () => down(() => this.#finish())
        })
      })
    }

    #open () {
      if (this.#isAborted) return
      this.readyState = OPEN
      this.onopen?.({})
    }

    #finish () {
      open.delete(this)
      process.deliver(() => {
        if (this.readyState === CLOSED) return
        if (this.readyState === CONNECTING) this.onerror?.({})
        this.readyState = CLOSED
        this.onclose?.({})
      })
    }

    send (text) {
      if (this.readyState === CONNECTING) throw new Error('INVALID_STATE_ERR')
      if (this.readyState === OPEN) this.#up(() => this.#far.send(text))
    }

    close () {
      if (this.readyState >= CLOSING) return
      // Android's native side knows a socket only once it is open, so that one goes on to open.
      const isIgnored = os === 'android' && this.readyState === CONNECTING
      this.readyState = CLOSING
      if (!isIgnored) this.abort()
    }

    abort () {
      this.#isAborted = true
      this.#up?.(() => this.#far.close())
      this.#finish()
    }
  }
}
