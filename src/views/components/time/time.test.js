import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatTime } from './time.js'

test('times read as minutes and seconds, with hours only when there are any', () => {
  assert.deepEqual(
    [-400, 0, 999, 187000, 3599999, 3600000].map(formatTime),
    ['00:00', '00:00', '00:00', '03:07', '59:59', '1:00:00']
  )
})
