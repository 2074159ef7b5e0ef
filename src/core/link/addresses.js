import { sign } from './proofs.js'

/** Every phone listens here where it can, so that a hotspot's owner is found by its gateway address alone. */
export const USUAL_PORT = 47417

const ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)$/
// The three private ranges, and 100.64/10, which some routers and building networks hand out.
const PRIVATE = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./
const LOOPBACK = /^127\./
const LARGEST_SUBNET = 2 ** 24
const SEARCHED_ADDRESSES = 254

const toNumber = address => address.split('.').reduce((number, byte) => 256 * number + Number(byte), 0)
const toAddress = number => [24, 16, 8, 0].map(shift => (number >>> shift) & 255).join('.')

/** The first and last address, as numbers, that a phone may have on this subnet. Null if that cannot be told. */
function subnetOf (address, mask) {
  if (!ADDRESS.test(address) || !ADDRESS.test(mask) || LOOPBACK.test(address)) return null
  const size = 2 ** 32 - toNumber(mask)
  if (size > LARGEST_SUBNET || (size & (size - 1)) !== 0) return null
  const base = toNumber(address) - toNumber(address) % size
  return { first: base + 1, last: base + size - 2 }
}

function isLocal (address, ownAddress, ownMask) {
  if (LOOPBACK.test(ownAddress)) return LOOPBACK.test(address)
  if (PRIVATE.test(address)) return true
  const subnet = subnetOf(ownAddress, ownMask)
  return subnet !== null && toNumber(address) >= subnet.first && toNumber(address) <= subnet.last
}

/** An endpoint is "address:port", which the spec calls a lanAddress. It is null when the address is unknown. */
export const toEndpoint = (address, port = USUAL_PORT) => address ? `${address}:${port}` : null

export const addressOf = endpoint => endpoint?.split(':')[0]

/**
 * The address and port of an endpoint that may be dialled, else null. Endpoints come from other phones, so only
 * private addresses and this phone's own subnet pass. Loopback passes only for a phone that is itself on loopback,
 * which no real phone is.
 */
export function checkEndpoint (endpoint, ownAddress, ownMask) {
  const [, address = '', digits] = /^(.+):(\d{1,5})$/.exec(endpoint) ?? []
  const port = Number(digits)
  const isAllowed = ADDRESS.test(address) && isLocal(address, ownAddress, ownMask) && port > 0 && port < 65536
  return isAllowed ? { address, port } : null
}

/** Up to 254 other addresses of this phone's subnet, nearest first, since many routers lease them in order. */
export function nearestAddresses ({ address, mask }) {
  const subnet = subnetOf(address, mask)
  if (!subnet) return []
  const own = toNumber(address)
  const numbers = []
  for (let distance = 1; distance <= SEARCHED_ADDRESSES; distance++) numbers.push(own - distance, own + distance)
  const inSubnet = numbers.filter(number => number >= subnet.first && number <= subnet.last)
  return inSubnet.slice(0, SEARCHED_ADDRESSES).map(toAddress)
}

/**
 * False for a gateway that looks like a router's. A hotspot is at 172.20.10.1 on iOS, at 192.168.43.1 on an older
 * Android, and on a newer one at a random address that does not end in 1.
 */
export function looksLikeHotspot (gateway) {
  return ['172.20.10.1', '192.168.43.1'].includes(gateway) || !/\.(1|254)$/.test(gateway)
}

/** The same for every phone on one subnet behind one gateway, or null when this phone cannot tell. */
export function fingerprintOf ({ address, mask, gateway }) {
  if (![address, mask, gateway].every(text => ADDRESS.test(text))) return null
  const maskBytes = mask.split('.')
  const subnet = address.split('.').map((byte, index) => byte & maskBytes[index]).join('.')
  return sign('network', subnet, mask, gateway)
}
