import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { readText, root } from './support.js'

// Fabric flattens a View that only lays out, and makes it a native view when it is hidden from screen readers.
// Each change then detaches everything under it. The web build cannot show this, so the source is checked.
test('a View whose aria-hidden changes is never flattened', () => {
  const paths = readdirSync(join(root, 'src/views'), { recursive: true }).filter(path => path.endsWith('.js'))
  const tags = paths.flatMap(path => readText(join('src/views', path)).match(/<View\b[^<]*?aria-hidden=\{[^<]*/g) ?? [])
  assert.ok(tags.length >= 2)
  assert.deepEqual(tags.filter(tag => !tag.includes('collapsable={false}')), [])
})
