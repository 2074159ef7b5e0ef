import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { buildPage } from '#simulator/page/build.js'

const project = fileURLToPath(new URL('../../..', import.meta.url))
const builds = join(project, 'build/pages')
const SOURCES = ['src', 'server', 'simulator', 'tests/support', 'tests/browser/support']
const KEPT_MS = 30 * 60 * 1000

function fingerprintSources () {
  const paths = SOURCES.flatMap(folder => readdirSync(join(project, folder), { recursive: true }).map(name => join(folder, name)))
  const hash = createHash('sha256')
  for (const path of ['package-lock.json', ...paths.filter(path => /(?<!\.test)\.\w+$/.test(path)).sort()]) {
    hash.update(`${path} ${statSync(join(project, path)).mtimeMs}\n`)
  }
  return hash.digest('hex').slice(0, 16)
}

function removeOldBuilds () {
  for (const folder of readdirSync(builds).map(name => join(builds, name))) {
    if (Date.now() - statSync(folder, { throwIfNoEntry: false })?.mtimeMs > KEPT_MS) rmSync(folder, { recursive: true, force: true })
  }
}

/** The folder of the page as the sources now stand. Every test file shares one build. */
export async function builtPage () {
  const folder = join(builds, fingerprintSources())
  if (existsSync(folder)) return folder
  mkdirSync(builds, { recursive: true })
  removeOldBuilds()
  const draft = mkdtempSync(join(builds, 'draft-'))
  try {
    await buildPage(draft, { kit: fileURLToPath(new URL('in-page.js', import.meta.url)) })
    renameSync(draft, folder)
  } catch (error) {
    rmSync(draft, { recursive: true, force: true })
    // Another test file may have finished the same build first.
    if (!existsSync(folder)) throw error
  }
  return folder
}
