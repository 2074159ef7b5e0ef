import { BlockList, isIP } from 'node:net'

const family = address => `ipv${isIP(address)}`
const unmapped = address => address.replace(/^::ffff:(?=\d+\.)/i, '')

/** One home gets a whole /64 of IPv6, so that is what counts as one source. */
function toSource (address) {
  if (isIP(address) !== 6) return address
  const [head, tail = []] = address.split('::').map(half => half.split(':').filter(Boolean))
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail]
  return groups.slice(0, 4).map(group => parseInt(group, 16).toString(16)).join(':')
}

/**
 * Returns the function that tells whom a request counts against. X-Forwarded-For is believed only as far back
 * as trusted proxies wrote it, since a client can put anything at its start.
 * @param {string[]} trustedProxies addresses, or ranges like 10.0.0.0/8
 */
export function createSourceReader (trustedProxies) {
  const trusted = new BlockList()
  for (const proxy of trustedProxies) {
    const [address, prefix] = proxy.split('/')
    if (prefix) trusted.addSubnet(address, Number(prefix), family(address))
    else trusted.addAddress(address, family(address))
  }

  return ({ socket, headers }) => {
    const hops = (headers['x-forwarded-for'] ?? '').split(',').map(hop => unmapped(hop.trim()))
    let address = unmapped(socket.remoteAddress ?? '')
    while (isIP(address) && trusted.check(address, family(address)) && isIP(hops.at(-1) ?? '')) address = hops.pop()
    return toSource(address)
  }
}
