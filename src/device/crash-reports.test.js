import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCrashReports } from './crash-reports.js'

const SECRETS = ['Ana', '0042', '192.168.1.7', '/var/mobile', 'take.aac', 'UklGR']

function start (dsn = 'https://key@sentry.invalid/1') {
  const calls = { init: [], captureException: [], addBreadcrumb: [] }
  const Sentry = Object.fromEntries(Object.keys(calls).map(name => [name, value => { calls[name].push(value) }]))
  return { reports: createCrashReports(Sentry, dsn, '1.2.3'), calls, options: calls.init[0] }
}

test('without a DSN Sentry is never called, and errors go to the log', t => {
  const log = t.mock.method(console, 'error', () => {})
  const { reports, calls } = start(null)
  reports.report(new Error('broken'))
  reports.breadcrumb('room', 'joined')
  assert.deepEqual(calls, { init: [], captureException: [], addBreadcrumb: [] })
  assert.equal(log.mock.callCount(), 1)
})

test('errors and breadcrumbs reach Sentry', () => {
  const { reports, calls, options } = start()
  const error = new Error('broken')
  reports.report(error)
  reports.breadcrumb('transfer', 'transfer/retryTapped')
  assert.deepEqual(calls.captureException, [error])
  assert.equal(options.beforeBreadcrumb(calls.addBreadcrumb[0]).message, 'transfer/retryTapped')
  assert.equal(options.release, 'synced-band@1.2.3')
})

test('nothing can be sent around the filter', () => {
  const { options } = start()
  for (const option of ['enableNative', 'enableAutoSessionTracking', 'sendDefaultPii']) assert.equal(options[option], false, option)
  const defaults = ['ReactNativeErrorHandlers', 'Breadcrumbs', 'DeviceContext', 'Screenshot', 'AddedNextYear'].map(name => ({ name }))
  assert.deepEqual(options.integrations(defaults), [{ name: 'ReactNativeErrorHandlers' }])
})

test('only the bare names of room and transfer events become breadcrumbs', () => {
  const { beforeBreadcrumb } = start().options
  assert.deepEqual(
    beforeBreadcrumb({ category: 'room', message: 'joined', timestamp: 5, data: { name: 'Ana' } }),
    { category: 'room', message: 'joined', timestamp: 5 }
  )
  assert.equal(beforeBreadcrumb({ category: 'console', message: 'joined' }), null)
  for (const message of [...SECRETS, 'joined 0042', undefined]) assert.equal(beforeBreadcrumb({ category: 'room', message }), null, message)
})

test('a report keeps the type and the stack, and no name, code, address, path or audio', () => {
  const { beforeSend } = start().options
  const secret = SECRETS.join(' ')
  const frame = { filename: 'app:///main.jsbundle', function: 'sendChunk', lineno: 1, colno: 4711, in_app: true }
  const thrown = {
    type: 'TypeError',
    value: secret,
    mechanism: { type: 'onerror', handled: false, data: { secret } },
    stacktrace: { frames: [{ filename: 'app:///take.aac', function: 'Ana' }, { ...frame, abs_path: secret, vars: { secret } }] }
  }
  const sent = beforeSend({
    event_id: 'abc',
    message: secret,
    user: { ip_address: secret },
    extra: { __serialized__: secret },
    contexts: { device: { name: secret } },
    breadcrumbs: [{ category: 'xhr', data: { url: secret } }, { category: 'room', message: 'joined', timestamp: 5 }],
    exception: { values: [{ type: secret }, thrown] }
  })

  for (const text of SECRETS) assert.ok(!JSON.stringify(sent).includes(text), text)
  assert.equal(sent.event_id, 'abc')
  assert.deepEqual(sent.breadcrumbs, [{ category: 'room', message: 'joined', timestamp: 5 }])
  assert.deepEqual(sent.exception.values[1], {
    type: 'TypeError', value: 'Message withheld', mechanism: { type: 'onerror', handled: false }, stacktrace: { frames: [frame] }
  })
  assert.equal(beforeSend({ message: secret }), null)
})
