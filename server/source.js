import { BlockList, SocketAddress, isIP } from 'node:net'

const family = address => `ipv${isIP(address)}`

/** One spelling for each address, with no IPv6 zone, and IPv4 as itself. Null for anything but an address. */
function toAddress (text = '') {
  const [address] = text.trim().split('%')
  if (!isIP(address)) return null
  return new SocketAddress({ address, family: family(address) }).address.replace(/^::ffff:(?=\d+\.)/, '')
}

/** One home gets a whole /64 of IPv6, so that is what counts as one source. */
function toSource (address) {
  if (isIP(address) === 4) return address
  const [head, tail = []] = address.split('::').map(half => half.split(':').filter(Boolean))
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail]
  return groups.slice(0, 4).join(':')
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
    const hops = (headers['x-forwarded-for'] ?? '').split(',')
    let address = toAddress(socket.remoteAddress)
    // A socket that has already gone has no address.
    if (!address) return 'unknown'
    while (trusted.check(address, family(address))) {
      const hop = toAddress(hops.pop())
      if (!hop) break
      address = hop
    }
    return toSource(address)
  }
}
