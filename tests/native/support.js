import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after } from 'node:test'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('../..', import.meta.url))
export const inModules = (...parts) => join(root, 'node_modules', ...parts)
export const readText = path => readFileSync(join(root, path), 'utf8')
export const readJson = path => JSON.parse(readText(path))

/** Runs a program in the project's root and returns its output as bytes. A failure throws, with what it printed. */
export const run = (program, args, options) => execFileSync(program, args, { cwd: root, maxBuffer: 2 ** 28, stdio: 'pipe', ...options })

export function succeeds (program, args) {
  try {
    run(program, args)
    return true
  } catch {
    return false
  }
}

/** The `skip` option of a test that needs a toolchain. In CI nothing is skipped. */
export const unlessInstalled = (isInstalled, what) => !isInstalled && !process.env.CI && `needs ${what}`

/** A folder that is removed after the file's tests. */
export function makeScratchFolder () {
  const folder = mkdtempSync(join(tmpdir(), 'synced-band-'))
  after(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}
