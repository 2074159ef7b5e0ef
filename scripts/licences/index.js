// usage: node scripts/licences/index.js
// Rewrites the licence notices that Settings shows, from what is in the two release bundles.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { collectLicences, readSources } from './collect.js'

const inRoot = path => fileURLToPath(new URL(`../../${path}`, import.meta.url))

const sources = ['ios', 'android'].flatMap(platform => {
  execFileSync(process.execPath, [inRoot('scripts/bundle.js'), platform], { stdio: 'inherit' })
  return readSources(inRoot(`build/${platform}.jsbundle.map`))
})
writeFileSync(
  inRoot('src/views/pages/settings/licences.json'),
  JSON.stringify(collectLicences(sources), null, 2) + '\n'
)
