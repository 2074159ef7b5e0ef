import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

const read = path => readFileSync(path, 'utf8')
const standardText = licence => read(new URL(`texts/${licence}.txt`, import.meta.url))

/** Joins the lines of each paragraph, so that the text wraps to a phone's width. */
const reflow = text => text.trim().split(/\n\s*\n/).map(paragraph => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n')

/** The paths of the modules in a bundle, from Metro's source map. */
export const readSources = sourceMap =>
  JSON.parse(read(sourceMap))
    .sections.flatMap(({ map }) => map.sources)
    .map(path => path.replaceAll('\\', '/'))

function describePackage (folder) {
  const { name, license: licence, author } = JSON.parse(read(join(folder, 'package.json')))
  const file = readdirSync(folder).find(file => /^licen[cs]e/i.test(file))
  const holder = (author?.name ?? author)?.replace(/\s*[<(].*/, '') || `the authors of ${name}`
  return {
    name,
    licence,
    text: reflow(file ? read(join(folder, file)) : `Copyright ${holder}\n\n${standardText(licence)}`)
  }
}

/**
 * The notices for a phone build: its native libraries, then every package with code in the given bundles.
 * Packages with the same text share an entry.
 * @param {string[]} sources the paths of the bundles' modules
 * @returns {{ name: string, licence: string, text: string }[]}
 */
export function collectLicences (sources) {
  const folders = new Set(sources.flatMap(source => source.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []))
  const byText = new Map()
  for (const { name, licence, text } of [...folders].map(describePackage).sort((a, b) => a.name < b.name ? -1 : 1)) {
    if (!byText.has(text)) byText.set(text, { names: new Set(), licence })
    byText.get(text).names.add(name)
  }

  const native = JSON.parse(read(new URL('native.json', import.meta.url)))
  return [
    ...native.map(({ name, licence, copyright }) => ({
      name,
      licence,
      text: reflow(`${copyright}\n\n${standardText(licence)}`)
    })),
    ...[...byText].map(([text, { names, licence }]) => ({ name: [...names].join(', '), licence, text }))
  ]
}
