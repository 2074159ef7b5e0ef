import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Runs a program to its end. Resolves to `{ code, stdout, stderr }` whatever the code. */
export const runCommand = (program, args, options) => new Promise(resolve => {
  execFile(program, args, { maxBuffer: 2 ** 28, ...options }, (error, stdout, stderr) => resolve({ code: error ? error.code ?? error.signal : 0, stdout, stderr }))
})

/** An empty folder that goes when the test ends. */
export async function makeScratchFolder (t) {
  const folder = await mkdtemp(join(tmpdir(), 'synced-band-'))
  t.after(() => rm(folder, { recursive: true, force: true }))
  return folder
}
