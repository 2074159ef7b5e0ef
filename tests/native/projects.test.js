import assert from 'node:assert/strict'
import { existsSync, readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import plist from 'plist'
import { inModules, readJson, readText, root, run } from './support.js'

const app = readJson('app.json')
const { version } = readJson('package.json')
const info = plist.parse(readText('ios/SyncedBand/Info.plist'))
const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true })
  .parse(readText('android/app/src/main/AndroidManifest.xml'))

const listFiles = folder => readdirSync(join(root, folder), { recursive: true }).map(path => join(folder, path))

test('both projects start the component that index.js registers, under the app\'s name and version', () => {
  assert.ok(readText('ios/SyncedBand/SceneDelegate.swift').includes(`withModuleName: "${app.name}"`))
  assert.ok(readText('android/app/src/main/java/com/syncedband/MainActivity.kt').includes(`getMainComponentName(): String = "${app.name}"`))
  assert.equal(info.CFBundleDisplayName, app.displayName)
  assert.ok(readText('android/app/src/main/res/values/strings.xml').includes(`>${app.displayName}<`))
  assert.deepEqual(readText('ios/SyncedBand.xcodeproj/project.pbxproj').match(/(?<=MARKETING_VERSION = ).*(?=;)/g), [version, version])
  assert.ok(readText('android/app/build.gradle').includes(`versionName "${version}"`))
})

test('the plist explains each permission, and none that the app does not need', () => {
  const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))
  assert.deepEqual(reasons.map(([key]) => key).sort(), ['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])
  for (const [key, reason] of reasons) assert.match(reason, /Synced Band/, key)
  assert.match(readText('ios/Podfile'), /^setup_permissions\(\['Microphone'\]\)$/m)
})

test('the plist allows the app\'s Bonjour service, recording while locked, and the icon font', () => {
  const [, type, protocol] = readText('src/device/discovery.js').match(/SERVICE = \['(\w+)', '(\w+)'/)
  assert.deepEqual(info.NSBonjourServices, [`_${type}._${protocol}`])
  assert.deepEqual(info.UIBackgroundModes, ['audio'])
  assert.deepEqual(info.UIAppFonts, readdirSync(inModules('@react-native-vector-icons/material-icons/fonts')))
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)
})

test('the manifest asks for what a room needs, and drops the libraries\' storage permissions', () => {
  const permissions = node => manifest['uses-permission'].filter(entry => entry.node === node).map(({ name }) => name.replace('android.permission.', ''))
  assert.deepEqual(permissions(undefined), [
    'ACCESS_LOCAL_NETWORK', 'CHANGE_WIFI_MULTICAST_STATE', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECORD_AUDIO'
  ])
  assert.deepEqual(permissions('remove'), ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])
})

test('the manifest declares the audio library\'s service for the microphone, and keeps takes out of backups', () => {
  const { service, activity, allowBackup } = manifest.application
  assert.deepEqual([service.foregroundServiceType, service.exported], ['microphone', 'false'])
  assert.ok(existsSync(inModules('react-native-audio-api/android/src/main/java', `${service.name.replaceAll('.', '/')}.kt`)))
  assert.equal(allowBackup, 'false')
  assert.equal(activity.windowSoftInputMode, 'adjustResize')
})

test('the projects\' XML is well formed, and every Android resource that it names exists', () => {
  const android = listFiles('android/app/src/main')
  const files = [...android, ...listFiles('ios/SyncedBand')].filter(path => /\.(xml|plist|storyboard|xcprivacy)$/.test(path))
  const texts = files.map(readText)
  texts.forEach((text, index) => assert.equal(XMLValidator.validate(text), true, files[index]))

  // Those that begin with abc_ are AppCompat's.
  for (const [, kind, name] of texts.join().matchAll(/@(color|drawable|mipmap|string|style)\/(?!abc_)(\w+)/g)) {
    const isFile = android.some(path => new RegExp(`${kind}[^/]*/${name}\\.`).test(path))
    assert.ok(isFile || texts.some(text => text.includes(`<${kind} name="${name}"`)), `@${kind}/${name}`)
  }
})

test('every iOS icon has its size and no alpha channel', () => {
  const folder = 'ios/SyncedBand/Images.xcassets/AppIcon.appiconset'
  const { images } = readJson(`${folder}/Contents.json`)
  assert.ok(images.some(({ idiom }) => idiom === 'ios-marketing'))
  for (const { filename, size, scale } of images) {
    const png = readFileSync(join(root, folder, filename))
    const pixels = parseInt(size) * parseInt(scale)
    assert.deepEqual({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png[25] }, { width: pixels, height: pixels, colourType: 2 })
  }
})

test('reanimated and worklets are the pinned pair, since the audio library does not compile against worklets 0.15', () => {
  const { devDependencies } = readJson('package.json')
  for (const [name, pinned] of Object.entries({ 'react-native-reanimated': '4.8.1', 'react-native-worklets': '0.14.3' })) {
    assert.deepEqual([devDependencies[name], readJson(`node_modules/${name}/package.json`).version], [pinned, pinned])
  }
})

test('each patch is for the installed version, is applied, and touches only source files', () => {
  const patches = readdirSync(join(root, 'patches'))
  assert.ok(patches.length > 0)
  for (const patch of patches) {
    const [, name, patched] = /^(.+)\+(.+)\.patch$/.exec(patch)
    assert.equal(readJson('package.json').devDependencies[name.replace('+', '/')], patched)
    run('git', ['apply', '--reverse', '--check', `patches/${patch}`])
    for (const [, path] of readText(`patches/${patch}`).matchAll(/^diff --git a\/(\S+)/gm)) {
      assert.match(path, /\.(cpp|h|mm?|java|kt|js|ts|gradle)$/)
      assert.doesNotMatch(path, /\/(build|\.cxx|\.gradle|external|jniLibs)\//)
    }
  }
})
