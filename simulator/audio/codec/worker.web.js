import source from '../../../node_modules/@mediabunny/aac-encoder/dist/modules/build/aac.js?raw'
import { serveEncoders } from './serve.js'

const serve = serveEncoders(source, answer => globalThis.postMessage(answer))
globalThis.onmessage = ({ data }) => serve(data)
