// The phone libraries are devDependencies, so that the relay installs without them. These tests show that both builds still find them.
import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import { basename } from 'node:path'
import { test } from 'node:test'
import { inModules, makeScratchFolder, readJson, run } from './support.js'

const reactNative = (...args) => run(process.execPath, [inModules('react-native/cli.js'), ...args])

const { dependencies, devDependencies } = readJson('package.json')
const nativeLibraries = Object.keys({ ...dependencies, ...devDependencies })
  .filter(name => name !== 'react-native' && existsSync(inModules(name, 'android')))

test('autolinking finds both projects, and every native library for both systems', () => {
  const config = JSON.parse(reactNative('config'))
  assert.equal(config.project.android.packageName, 'com.syncedband')
  assert.equal(config.project.ios.xcodeProject.name.split('.')[0], 'SyncedBand')

  assert.ok(nativeLibraries.includes('react-native-audio-api'))
  assert.deepEqual(Object.keys(config.dependencies).sort(), nativeLibraries.toSorted())
  for (const [name, { platforms }] of Object.entries(config.dependencies)) {
    assert.ok(existsSync(platforms.ios.podspecPath), name)
    assert.match(platforms.android.packageInstance, /^new \w+\(/, name)
  }
})

for (const platform of ['ios', 'android']) {
  test(`codegen writes the interface of every library that has one, for ${platform}`, () => {
    const folder = makeScratchFolder()
    reactNative('codegen', '--platform', platform, '--outputPath', folder)
    const written = new Set(readdirSync(folder, { recursive: true }).map(path => basename(path)))

    const specs = nativeLibraries.map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(spec => spec && !spec.includesGeneratedCode)
    assert.ok(specs.length > 0)
    for (const { name } of specs) assert.ok(written.has(`${name}.h`) || written.has(name), name)
  })
}
