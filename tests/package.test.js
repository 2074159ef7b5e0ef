import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, readFile, stat, symlink, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { makeScratchFolder, runCommand } from './support/command.js'

const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Unpacks what `npm pack` makes. Its declared dependencies, and only those, are linked in, so no registry is needed. */
async function install (folder) {
  const packed = await runCommand('npm', ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder], { cwd: ROOT })
  assert.equal(packed.code, 0, packed.stderr)
  await runCommand('tar', ['-xzf', packed.stdout.trim().split('\n').pop()], { cwd: folder })
  const manifest = JSON.parse(await readFile(join(folder, 'package/package.json')))
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name)
    await mkdir(dirname(link), { recursive: true })
    await symlink(join(ROOT, 'node_modules', name), link)
  }
  return { manifest, command: join(folder, 'package', manifest.bin['synced-band']) }
}

test('the packed command, outside the checkout', async t => {
  const folder = await makeScratchFolder(t)
  const { manifest, command } = await install(folder)

  await t.test('needs no phone library and no install script', () => {
    assert.deepEqual(Object.keys(manifest.dependencies).filter(name => /react-native/.test(name)), [])
    assert.deepEqual(Object.keys(manifest.scripts).filter(name => /install$/.test(name)), [])
  })

  await t.test('runs the relay until it is told to stop', async t => {
    const relay = spawn(command, ['relay'], { cwd: folder, env: { ...process.env, HOST: '127.0.0.1', PORT: '0' }, stdio: ['ignore', 'pipe', 'inherit'] })
    t.after(() => relay.kill())
    const exit = once(relay, 'exit')
    const [firstLine] = await Promise.race([once(relay.stdout, 'data'), exit])
    const [address] = /127\.0\.0\.1:\d+/.exec(firstLine)
    assert.equal((await fetch(`http://${address}/health`)).status, 200)
    relay.kill('SIGTERM')
    assert.deepEqual(await exit, [0, null])
  })

  await t.test('rehearses into the folder where it is run', async () => {
    await writeFile(join(folder, 'duo.json'), JSON.stringify({ recordAtSeconds: 4, takeSeconds: 1, phones: [{}, { os: 'android' }] }))
    const { code, stderr } = await runCommand(process.execPath, [command, 'rehearse', 'duo.json'], { cwd: folder })
    assert.equal(code, 0, stderr)
    assert.ok((await stat(join(folder, 'rehearsal/mix.wav'))).size >= 48000 * 4)
  })
})
