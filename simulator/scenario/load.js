import { readFile } from 'node:fs/promises'
import { basename, dirname, resolve } from 'node:path'
import { decodeSound } from '../audio/index.js'
import { RehearsalError, parseScenario } from './parse.js'
import { parseTrace } from './trace.js'

const REASONS = { ENOENT: 'there is no such file', EISDIR: 'it is a folder', EACCES: 'it may not be read' }

/** Windows PowerShell saves text as UTF-16. The decoder drops a byte-order mark. */
const toText = bytes => new TextDecoder(bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8').decode(bytes)

async function readAs (label, path, interpret) {
  try {
    return await interpret(await readFile(path))
  } catch (error) {
    throw new RehearsalError(`${label} (${path}): ${REASONS[error.code] ?? error.message}`)
  }
}

function parseJson (bytes) {
  try {
    return JSON.parse(toText(bytes))
  } catch (error) {
    const position = Number(/position (\d+)/.exec(error.message)?.[1])
    const place = Number.isNaN(position) ? '' : ` on line ${toText(bytes).slice(0, position).split('\n').length}`
    throw new Error(`it is not valid JSON${place}. ${error.message}`)
  }
}

/** Reads a scenario file and every file that it names. Their paths start from the scenario's own folder. */
export async function loadScenario (scenarioPath) {
  const scenario = parseScenario(await readAs('The scenario', scenarioPath, parseJson))

  const load = (field, path, interpret) =>
    typeof path === 'string' ? readAs(field, resolve(dirname(scenarioPath), path), interpret) : path
  const loadSound = (field, path) => load(field, path, bytes => decodeSound(bytes, basename(path)))

  scenario.wifi.trace = await load('wifi.trace', scenario.wifi.trace, bytes => parseTrace(toText(bytes)))
  scenario.roomResponse = await loadSound('roomResponse', scenario.roomResponse)
  for (const [index, phone] of scenario.phones.entries()) {
    phone.hears = await loadSound(`phones[${index}].hears`, phone.hears)
  }
  return scenario
}
