import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { parentPort } from 'node:worker_threads'
import { serveEncoders } from './serve.js'

const bundle = createRequire(import.meta.url).resolve('@mediabunny/aac-encoder')
const source = readFileSync(join(dirname(bundle), '../modules/build/aac.js'), 'utf8')

parentPort.on('message', serveEncoders(source, answer => parentPort.postMessage(answer)))
