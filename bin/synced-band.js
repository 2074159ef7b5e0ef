#!/usr/bin/env node
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'

const HELP = `Usage: synced-band <command>

Commands:
  relay                  Run the room relay. PORT and HOST say where it listens.
  rehearse [SCENARIO]    Record, gather and export a take on simulated phones.
                         With no SCENARIO (a JSON file), a built-in band plays.
    --out DIR            Where the results go (default: rehearsal)
    --m4a                Export mix.m4a as well as mix.wav

Options:
  -h, --help             Show this text
  -v, --version          Show the version`

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  out: { type: 'string' },
  m4a: { type: 'boolean' }
}

function refuse (message) {
  console.error(`${message}\n\n${HELP}`)
  process.exit(2)
}

// Each command loads only its own code, so the relay needs no audio library.
const commands = {
  async relay (operands, options) {
    if (operands.length > 0 || Object.keys(options).length > 0) {
      refuse('relay takes no arguments. Its settings are environment variables.')
    }
    const { runRelay } = await import('#server/index.js')
    await runRelay()
  },

  async rehearse ([scenario, ...extra], { out = 'rehearsal', m4a = false }) {
    // `npm run rehearse file --out dir`, with no `--`, keeps the option for npm and passes its value on.
    if (extra.length > 0) {
      refuse('rehearse takes one scenario. With npm, put "--" first: npm run rehearse -- SCENARIO --out DIR')
    }
    if (out === '') refuse('--out needs a folder.')
    // npm runs a script in the project's root, but the user's paths start where they typed them.
    const start = process.env.npm_lifecycle_event === 'rehearse' ? process.env.INIT_CWD ?? '.' : '.'
    const { RehearsalError, rehearse } = await import('#simulator/rehearse/index.js')
    try {
      console.log(
        await rehearse({ scenarioPath: scenario && resolve(start, scenario), folder: resolve(start, out), m4a })
      )
    } catch (error) {
      console.error(error instanceof RehearsalError ? error.message : error)
      process.exitCode = 1
    }
  }
}

function readArguments () {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true })
  } catch (error) {
    refuse(error.message.split('. ')[0])
  }
}

const { values, positionals: [command, ...operands] } = readArguments()
if (values.help) console.log(HELP)
else if (values.version) console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version)
else if (Object.hasOwn(commands, command)) await commands[command](operands, values)
else refuse(command ? `There is no command "${command}".` : 'Give a command.')
