import CRC32 from 'crc-32'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

// Clockwise from the upper left, in pairs: the top, right and left faces of a cube.
const FACE_LIGHTNESS = [64, 64, 40, 40, 52, 52]

function facetColours (id) {
  const hash = CRC32.str(id) >>> 0
  return FACE_LIGHTNESS.map((lightness, facet) => {
    const twist = (hash >>> (9 + 3 * facet)) & 7
    return `hsl(${(hash % 360 + twist * 9) % 360}, 72%, ${lightness + (facet % 2 ? 4 : -3)}%)`
  })
}

/** A person's mark: a hexagon of six triangles, coloured from their id so that it is the same on every phone. */
export const Mark = memo(function Mark ({ id, size = 32 }) {
  const side = size / 2
  const height = (side * Math.sqrt(3)) / 2
  const triangle = {
    left: side / 2,
    top: side - height / 2,
    borderLeftWidth: side / 2,
    borderRightWidth: side / 2,
    borderTopWidth: height
  }
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {facetColours(id).map((colour, facet) => {
        // A hair's overlap, or the ground shows through the seams.
        const transform = [{ rotate: `${facet * 60 - 30}deg` }, { translateY: 0.4 - height / 2 }]
        return <View key={facet} style={[styles.facet, triangle, { borderTopColor: colour, transform }]} />
      })}
    </View>
  )
})

const styles = StyleSheet.create({
  facet: { position: 'absolute', borderLeftColor: 'transparent', borderRightColor: 'transparent' }
})
