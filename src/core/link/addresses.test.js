import assert from 'node:assert/strict'
import { BlockList } from 'node:net'
import { test } from 'node:test'
import fc from 'fast-check'
import { checkEndpoint, fingerprintOf, nearestAddresses } from './addresses.js'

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

test('100.64/10 may be dialled, and so may a public address on the phone\'s own subnet', () => {
  for (const address of ['100.64.0.1', '100.127.255.254']) assert.ok(checkEndpoint(`${address}:1`, HOME.address))
  for (const address of ['100.63.255.254', '100.128.0.1']) assert.equal(checkEndpoint(`${address}:1`, HOME.address), null)
  assert.ok(checkEndpoint('203.0.113.5:1', '203.0.113.9', '255.255.255.0'))
  for (const mask of ['255.255.255.248', '0.0.0.0', '255.0.255.0', null]) {
    assert.equal(checkEndpoint('203.0.113.5:1', '203.0.113.9', mask), null, mask)
  }
})

test('the search covers a small subnet whole, nearest first, and nothing without a subnet', () => {
  const hotspot = nearestAddresses({ address: '172.20.10.3', mask: '255.255.255.240' })
  assert.deepEqual(hotspot.map(address => Number(address.split('.')[3])), [2, 4, 1, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14])
  assert.equal(nearestAddresses({ ...HOME, address: '192.168.1.1' }).length, 253)
  assert.deepEqual(nearestAddresses({ address: '10.0.2.0', mask: '255.255.0.0' }).slice(0, 2), ['10.0.1.255', '10.0.2.1'])
  for (const change of [{ address: null }, { mask: null }, { address: '127.0.0.1' }]) {
    assert.deepEqual(nearestAddresses({ ...HOME, ...change }), [])
  }
})

test('the search never leaves the phone\'s subnet, repeats no address, and tries at most 254', () => {
  fc.assert(fc.property(fc.ipV4(), fc.integer({ min: 0, max: 32 }), (address, bits) => {
    const mask = [0, 8, 16, 24].map(before => 256 - 2 ** (8 - Math.min(8, Math.max(0, bits - before)))).join('.')
    const subnet = new BlockList()
    subnet.addSubnet(address, bits)
    const found = nearestAddresses({ address, mask })
    assert.ok(found.length <= 254 && new Set([...found, address]).size === found.length + 1)
    assert.ok(found.every(each => subnet.check(each) && checkEndpoint(`${each}:1`, address, mask)))
  }), { seed: 1, numRuns: 60 })
})
