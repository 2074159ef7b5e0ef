import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { before, describe, test } from 'node:test'
import { promisify } from 'node:util'
import { collectLicences, readSources } from '../../scripts/licences/collect.js'
import { makeScratchFolder, readJson, readText, root } from './support.js'

const PLATFORMS = ['ios', 'android']
const HERMES_MAGIC = 'c61fbc03c103191f'
const NOT_FOR_PHONES = /^(simulator|server|bench|tests|scripts|bin)\/|\.test\.js$|\.web\.js$|^node_modules\/(ws|mediabunny|@mediabunny|node-web-audio-api|react-native-web|react-dom)\//

// Node has all of these, so no other test would notice. Each pattern is a use, not a mention.
const MISSING_ON_PHONES = [
  /\.(toSorted|toReversed|toSpliced|isWellFormed|toWellFormed|toBase64|toHex|throwIfAborted)\(/,
  /(?<!\bv)\.(union|intersection|difference|isSubsetOf)\(/, // of sets, not of valibot
  /\.(keys|values|entries|matchAll)\(\)\s*\.(map|filter|some|every|find|forEach|reduce|toArray)\(/,
  /\b(Object|Map)\.groupBy\(|\bPromise\.(withResolvers|try)\(|\bArray\.fromAsync\(|\bUint8Array\.from(Base64|Hex)\(|\bMath\.sumPrecise\(/,
  /\bIntl\.(Segmenter|ListFormat|PluralRules|RelativeTimeFormat|DurationFormat)\b/,
  /\b(max|min|not)(Graphemes|Words)\(/, // valibot counts these with Intl.Segmenter
  /\bstructuredClone\(|\bWebAssembly\.|\bBuffer\.\w|\bcrypto\.(subtle|randomUUID)\b|\bprocess\.(nextTick|hrtime)\b/
]

const folder = makeScratchFolder()
const sourcesOf = platform => readSources(join(folder, `${platform}.jsbundle.map`))
const pathsOf = platform => sourcesOf(platform).map(path => relative(root, path))

describe('the release bundles', () => {
  before(() => Promise.all(PLATFORMS.map(platform => promisify(execFile)(process.execPath, ['scripts/bundle.js', platform, folder], { cwd: root }))))

  for (const platform of PLATFORMS) {
    test(`${platform} compiles to Hermes bytecode, with its worklets made`, () => {
      assert.equal(readFileSync(join(folder, `${platform}.hbc`)).toString('hex', 0, 8), HERMES_MAGIC)
      assert.ok(readFileSync(join(folder, `${platform}.jsbundle`), 'utf8').includes('.__workletHash ='))
    })

    test(`${platform} gives no audio context a Hermes runtime of its own`, () => {
      const bundle = readFileSync(join(folder, `${platform}.jsbundle`), 'utf8')
      assert.ok(bundle.includes('createAudioRuntime') && !bundle.includes('AudioWorkletRuntime'))
    })

    test(`${platform} holds the app, and no simulator, relay or test code`, () => {
      const paths = pathsOf(platform)
      for (const path of ['src/core/app.js', 'src/device/native.js', 'src/views/app/index.js']) assert.ok(paths.includes(path), path)
      assert.deepEqual(paths.filter(path => NOT_FOR_PHONES.test(path)), [])
    })

    test(`${platform} uses nothing of its own that Hermes or React Native lacks`, () => {
      const uses = pathsOf(platform).filter(path => /^src\/.*\.js$/.test(path))
        .flatMap(path => MISSING_ON_PHONES.flatMap(pattern => readText(path).match(pattern) ?? []).slice(0, 1).map(use => `${path}: ${use}`))
      assert.deepEqual(uses, [])
    })
  }

  test('the screens import only names that the core exports, which neither Metro nor Vite checks', async () => {
    const missing = []
    for (const path of pathsOf('ios').filter(path => /^src\/views\/.*\.js$/.test(path))) {
      for (const [, names, feature] of readText(path).matchAll(/import \{([^}]+)\} from '(#core\/[^']+)'/g)) {
        const exported = await import(feature)
        missing.push(...names.split(',').map(name => name.trim().split(' ')[0]).filter(name => !(name in exported)).map(name => `${path}: ${name}`))
      }
    }
    assert.deepEqual(missing, [])
  })

  test('the licence notices in Settings are those of what is bundled', () => {
    const [shown, bundled] = [readJson('src/views/pages/settings/licences.json'), collectLicences(PLATFORMS.flatMap(sourcesOf))]
    const names = notices => notices.map(({ name }) => name)
    assert.deepEqual(names(shown), names(bundled), 'Run node scripts/licences/index.js')
    assert.deepEqual(shown, bundled, 'Run node scripts/licences/index.js')
    assert.deepEqual(names(bundled.filter(({ licence }) => !/^(MIT|ISC|Apache-2\.0|BSD-[23]-Clause)$/.test(licence))), ['FFmpeg'])
  })
})
