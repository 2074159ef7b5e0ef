export { Transport } from './transport.js'
