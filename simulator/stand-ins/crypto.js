/** react-native-get-random-values, from a seed. */
export function createCryptoStandIn (random) {
  function getRandomValues (bytes) {
    for (let at = 0; at < bytes.length; at++) bytes[at] = random.next() * 256
    return bytes
  }

  return { getRandomValues }
}
