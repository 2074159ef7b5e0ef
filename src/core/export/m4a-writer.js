import { withGains } from './limiter.js'

export async function openM4aWriter ({ encoder }, path) {
  const file = await encoder.openM4a(path)
  return {
    write: slice => file.encode(withGains(slice.left, slice), withGains(slice.right, slice)),
    close: () => file.close()
  }
}
