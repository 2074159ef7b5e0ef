import { sign } from './proofs.js'

/** Every phone listens here where it can, so that a hotspot's owner is found by its gateway address alone. */
export const USUAL_PORT = 47417

const ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/
const PRIVATE = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./
const LOOPBACK = /^127\./

/** An endpoint is "address:port", which the spec calls a lanAddress. It is null when the address is unknown. */
export const toEndpoint = (address, port = USUAL_PORT) => address ? `${address}:${port}` : null

export const addressOf = endpoint => endpoint?.split(':')[0]

/**
 * The address and port of an endpoint that may be dialled, else null. Endpoints come from other phones, so only
 * private addresses pass. Loopback passes only for a phone that is itself on loopback, which no real phone is.
 */
export function checkEndpoint (endpoint, ownAddress) {
  const [, address = '', digits] = /^(.+):(\d{1,5})$/.exec(endpoint) ?? []
  const port = Number(digits)
  const range = LOOPBACK.test(ownAddress) ? LOOPBACK : PRIVATE
  return ADDRESS.test(address) && range.test(address) && port > 0 && port < 65536 ? { address, port } : null
}

/** The same for every phone on one subnet behind one gateway, or null when this phone cannot tell. */
export function fingerprintOf ({ address, mask, gateway }) {
  if (![address, mask, gateway].every(text => ADDRESS.test(text))) return null
  const maskBytes = mask.split('.')
  const subnet = address.split('.').map((byte, index) => byte & maskBytes[index]).join('.')
  return sign('network', subnet, mask, gateway)
}
