import assert from 'node:assert/strict'
import { readFileSync, readdirSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'

const ROOT = join(import.meta.dirname, '..')
/** A feature imports only those before it, so there is no cycle. */
const FEATURES = ['utils', 'time-map', 'notices', 'profile', 'link', 'room', 'input', 'clock', 'sound-check', 'takes', 'recording', 'transfer', 'mixer', 'music', 'export', 'session']

function sourcesIn (folder) {
  const paths = readdirSync(join(ROOT, folder), { recursive: true }).filter(path => /(?<!\.test)\.js$/.test(path)).map(path => join(folder, path))
  return paths.map(path => {
    const code = readFileSync(join(ROOT, path), 'utf8').replace(/\/\*[^]*?\*\/|^\s*\/\/.*$/gm, '')
    const imports = [...code.matchAll(/(?:from|import) '([^']+)'/g)]
      .map(([, name]) => name.startsWith('.') ? join(dirname(path), name) : name.replace(/^#(core|device|views|styles)/, 'src/$1').replace('#', ''))
    return { path, code, imports }
  })
}

const offences = (folder, isBarred) => sourcesIn(folder).flatMap(({ path, imports }) => imports.filter(name => isBarred(name, path)).map(name => `${path} imports ${name}`))

test('imports run one way between the layers', () => {
  assert.deepEqual(offences('src/core', name => /^(src\/(?!core)|server|simulator|node:|@?react(?!.*toolkit))/.test(name)), [])
  assert.deepEqual(offences('src/views', name => /^(src\/device|server|simulator|node:)/.test(name)), [])
  assert.deepEqual(offences('src/device', (name, path) => /^(src\/views|server|simulator|node:)/.test(name) || (/react-native/.test(name) && !path.endsWith('native.js'))), [])
  assert.deepEqual(offences('server', name => /^(src\/(?!core)|simulator)/.test(name)), [])
})

test('core features form no cycle', () => {
  const folders = readdirSync(join(ROOT, 'src/core'), { withFileTypes: true }).filter(entry => entry.isDirectory())
  assert.deepEqual(folders.map(({ name }) => name).sort(), [...FEATURES].sort())
  const rankOf = path => FEATURES.indexOf(path.split('/')[2])
  for (const feature of FEATURES) assert.deepEqual(offences(`src/core/${feature}`, (name, path) => name.startsWith('src/core/') && rankOf(name) > rankOf(path)), [])
})

test('core reads time and chance only from its device', () => {
  const barred = /\b(Date\.now|Math\.random|performance\.now|setTimeout|setInterval|new Date\(\))/
  assert.deepEqual(sourcesIn('src/core').filter(({ code }) => barred.test(code)).map(({ path }) => path), [])
})
