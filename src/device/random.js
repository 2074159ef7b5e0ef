import { v4 } from 'uuid'

export function createRandomSource (crypto) {
  const bytes = count => crypto.getRandomValues(new Uint8Array(count))
  return { bytes, uuid: () => v4({ random: bytes(16) }) }
}
