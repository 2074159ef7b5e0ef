import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'
import { test } from 'node:test'
import { compileFunction } from 'node:vm'
import babel from '@babel/core'
import { SOCKET_FAKES } from './java/fakes.js'
import { runJava, skip } from './java/index.js'
import { inModules } from './support.js'

const { code } = babel.transformFileSync(inModules('react-native-tcp-socket/src/Socket.js'), {
  configFile: false, presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false }]]
})

/** The library's own Socket, connected, over a native side that only takes notes. */
function openSocket (LibraryBuffer) {
  const native = new EventEmitter()
  const written = []
  const modules = {
    'react-native': { NativeModules: { TcpSockets: { write: (id, text) => written.push(text) } } },
    eventemitter3: EventEmitter,
    buffer: { Buffer: LibraryBuffer },
    './Globals': { getNextId: () => 1, nativeEventEmitter: native }
  }
  const library = {}
  compileFunction(code, ['exports', 'require'])(library, name => modules[name])
  const { default: Socket } = library
  const socket = new Socket()
  native.emit('connect', { id: 1, connection: {} })
  return { socket, native, written }
}

const TEXTS = ['a', 'ab', 'abc', '\x00\xff\x80\x7f'].map(bytes => btoa(bytes))

test('the patched socket passes base64 both ways without a Buffer, and still counts bytes and calls back', () => {
  const { socket, native, written } = openSocket(undefined)
  const received = []
  let confirmed = 0
  socket.setEncoding('base64').on('data', text => received.push(text))

  TEXTS.forEach((text, msgId) => {
    socket.write(text, 'base64', () => confirmed++)
    native.emit('written', { id: 1, msgId })
    native.emit('data', { id: 1, data: text })
  })

  assert.deepEqual({ written, received, confirmed }, { written: TEXTS, received: TEXTS, confirmed: TEXTS.length })
  assert.deepEqual([socket.bytesWritten, socket.bytesRead], [10, 10])
})

test('other encodings work as before', () => {
  const { socket, native, written } = openSocket(Buffer)
  const received = []
  socket.setEncoding('utf8').on('data', text => received.push(text))
  socket.write('é', 'utf8')
  native.emit('data', { id: 1, data: written[0] })
  assert.deepEqual({ written, received }, { written: ['w6k='], received: ['é'] })
})

test('on Android, accepted sockets are numbered far from dialled ones, and a dial can be abandoned', { skip }, () => {
  const folder = 'react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket'
  const sources = ['TcpSocket', 'TcpSocketClient', 'TcpSocketServer'].map(name => inModules(folder, `${name}.java`))
  const seen = runJava({ sources, fakes: SOCKET_FAKES, driver: 'com.asterinet.react.tcpsocket.SocketDriver' })
  assert.deepEqual([seen.acceptedBy0, seen.acceptedBy1].map(Number), [2 ** 30, 2 ** 30 + 1])
  assert.deepEqual([seen.closed, seen.abandonedDial], ['12', 'failed'])
})
