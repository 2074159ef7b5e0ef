import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { WebSocket } from 'ws'

export const RELAY_COMMAND = [fileURLToPath(new URL('../../bin/synced-band.js', import.meta.url)), 'relay']

/** The real relay, in its own process on a free loopback port. `stop()` resolves to its exit code. */
export async function spawnRelay (env = {}) {
  const child = spawn(process.execPath, RELAY_COMMAND, { env: { ...process.env, PORT: '0', HOST: '127.0.0.1', ...env }, stdio: ['ignore', 'pipe', 'inherit'] })
  const exited = once(child, 'close')
  const lines = createInterface(child.stdout)
  const log = []
  lines.on('line', line => log.push(line))
  const [firstLine] = await Promise.race([once(lines, 'line'), exited])
  const url = /ws:\S+/.exec(firstLine)?.[0]
  if (!url) throw new Error('The relay did not start')

  async function stop () {
    child.kill('SIGTERM')
    return (await exited)[0]
  }

  return { url, log, pid: child.pid, stop }
}

/** A WebSocket to the relay whose `ask` resolves to the next `joined` or `error`. */
export async function connectClient (url, options) {
  const socket = new WebSocket(url, options)
  const waiting = []
  const closed = new Promise(resolve => socket.on('close', resolve))
  socket.on('message', data => {
    const reply = JSON.parse(data)
    if (reply.type === 'joined' || reply.type === 'error') waiting.shift()?.(reply)
  })
  await once(socket, 'open')

  const askRaw = data => new Promise(resolve => {
    waiting.push(resolve)
    socket.send(data)
  })

  return { socket, closed, askRaw, ask: message => askRaw(JSON.stringify(message)) }
}
