import assert from 'node:assert/strict'
import { test } from 'node:test'
import { checkEndpoint, fingerprintOf } from './addresses.js'

const HOME = { address: '192.168.1.20', mask: '255.255.255.0', gateway: '192.168.1.1' }

test('only private addresses may be dialled', () => {
  for (const address of ['10.0.0.7', '172.20.10.1', '192.168.1.30']) assert.deepEqual(checkEndpoint(`${address}:47417`, HOME.address), { address, port: 47417 })
  const refused = ['203.0.113.5:80', '172.32.0.1:80', '127.0.0.1:80', '169.254.0.9:80', '10.invalid:80', '10.0.0.256:80', '10.0.0.010:80', '10.0.0.1:0', '10.0.0.1:65536', '10.0.0.1', '', null]
  for (const endpoint of refused) {
    assert.equal(checkEndpoint(endpoint, HOME.address), null, endpoint)
    assert.equal(checkEndpoint(endpoint, null), null, endpoint)
  }
})

test('a phone that is itself on loopback dials loopback and nothing else', () => {
  assert.ok(checkEndpoint('127.0.0.1:5000', '127.0.0.1'))
  assert.equal(checkEndpoint('192.168.1.30:5000', '127.0.0.1'), null)
})

test('the fingerprint follows the subnet, its size and the gateway, and is null if any is unknown', () => {
  assert.equal(fingerprintOf({ ...HOME, address: '192.168.1.99' }), fingerprintOf(HOME))
  for (const change of [{ address: '192.168.2.20' }, { mask: '255.255.255.128' }, { gateway: '192.168.1.254' }]) {
    assert.notEqual(fingerprintOf({ ...HOME, ...change }), fingerprintOf(HOME))
  }
  for (const field of Object.keys(HOME)) assert.equal(fingerprintOf({ ...HOME, [field]: null }), null)
})
