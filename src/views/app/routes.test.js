import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fitRoutes } from './routes.js'

const stackOf = names => names.map(name => ({ name, key: name }))
const fit = (names, where) => fitRoutes(stackOf(names), where).map(route => route.name)

test('getting into a room replaces Home and Join with it', () => {
  assert.deepEqual(fit(['Home', 'Join'], { isInside: true }), ['Room'])
})

test('a room that ends leaves an open Mixer open', () => {
  assert.deepEqual(fit(['Room', 'Takes', 'Mixer'], { isInside: false }), ['Home', 'Takes', 'Mixer'])
})

test('a take closes every screen above the room, and keeps the room mounted', () => {
  assert.deepEqual(fitRoutes(stackOf(['Room', 'Mixer', 'Export']), { isInside: true, isRecording: true }), stackOf(['Room']))
})

test('a stack that fits is left alone', () => {
  const routes = stackOf(['Home', 'Join'])
  assert.equal(fitRoutes(routes, { isInside: false }), routes)
})
