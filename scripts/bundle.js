// usage: node scripts/bundle.js ios|android [FOLDER]
// Checks, without Xcode or Gradle, that the release bundle builds and that Hermes can compile it.
// They make their own, optimised, which takes six times as long to compile.
import { execFileSync } from 'node:child_process'
import { mkdirSync, statSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

const root = fileURLToPath(new URL('..', import.meta.url))
const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
  process.platform
]

const [platform, folder = join(root, 'build')] = process.argv.slice(2)
if (!['ios', 'android'].includes(platform)) {
  console.error('usage: node scripts/bundle.js ios|android [FOLDER]')
  process.exit(2)
}

const output = extension => resolve(folder, `${platform}.${extension}`)
const run = (program, args) => execFileSync(program, args, { cwd: root, stdio: 'inherit' })

mkdirSync(folder, { recursive: true })
run(process.execPath, [
  'node_modules/react-native/cli.js',
  'bundle',
  '--platform',
  platform,
  '--entry-file',
  'index.js',
  '--dev',
  'false',
  '--minify',
  'false',
  '--bundle-output',
  output('jsbundle'),
  '--sourcemap-output',
  output('jsbundle.map')
])
run(join(root, 'node_modules/hermes-compiler/hermesc', HERMESC), [
  '-emit-binary',
  '-O0',
  '-w',
  '-out',
  output('hbc'),
  output('jsbundle')
])
console.log(`${output('hbc')}: ${(statSync(output('hbc')).size / 1e6).toFixed(1)} MB`)
