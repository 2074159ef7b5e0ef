import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { makeScratchFolder, run, succeeds, unlessInstalled } from '../support.js'

export const skip = unlessInstalled(succeeds('javac', ['-version']), 'a JDK')

/**
 * Compiles a library's files with their fakes and a driver from this folder, and runs the driver.
 * Returns what it printed as `name=value` lines.
 */
export function runJava ({ sources, fakes, driver }) {
  const folder = makeScratchFolder()
  const fakePaths = Object.entries(fakes).map(([name, source]) => {
    const path = join(folder, `${name.replaceAll('.', '/')}.java`)
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, `package ${name.replace(/\.\w+$/, '')};\n${source}\n`)
    return path
  })
  const driverPath = join(import.meta.dirname, `${driver.split('.').at(-1)}.java`)
  run('javac', ['-J-XX:TieredStopAtLevel=1', '-d', folder, ...fakePaths, ...sources, driverPath])

  // The only names that the JVM can look up, so that no test asks a real DNS server.
  const hosts = join(folder, 'hosts')
  writeFileSync(hosts, '127.0.0.1 looked-up\n')
  const output = run('java', [`-Djdk.net.hosts.file=${hosts}`, '-cp', folder, driver], { timeout: 60_000, encoding: 'utf8' })
  return Object.fromEntries([...output.matchAll(/^(\w+)=(.*)$/gm)].map(([, name, value]) => [name, value]))
}
