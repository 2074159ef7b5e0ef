import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Button } from '#views/components/button'
import { IconButton } from '#views/components/icon-button'
import { Timeline } from './timeline.js'

const SCALING = { maxFontSizeMultiplier: 1.2 }

function loopKey (loop) {
  if (!loop) return { label: 'Loop A–B', 'aria-label': 'Loop A–B: set A here' }
  if (loop.toMs === null) return { label: 'Set B', icon: 'repeat', 'aria-label': 'Set B here' }
  return { label: 'End loop', kind: 'link', 'aria-label': 'End loop' }
}

/** The bar at the Mixer's foot. `played` is a shared value, 0 to 1 across the take. */
export function Transport ({ isPlaying, loop, onPlay, onPause, onLoop, onExport, ...timeline }) {
  const styles = useStyles()
  return (
    <View style={styles.transport}>
      <Timeline loop={loop} {...timeline} />
      <View style={styles.keys}>
        <Button {...loopKey(loop)} {...SCALING} style={[styles.key, loop && styles.looping]} onPress={onLoop} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play-arrow'}
          label={isPlaying ? 'Pause' : 'Play'}
          size={30}
          tone='accent'
          style={styles.play}
          onPress={isPlaying ? onPause : onPlay}
        />
        <Button label='Export' icon='ios-share' {...SCALING} style={styles.key} onPress={onExport} />
      </View>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  transport: { paddingHorizontal: space.l, paddingBottom: space.xs },
  keys: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  key: { flex: 1, paddingHorizontal: space.xs },
  looping: { borderColor: theme.accent },
  play: { borderWidth: 2, borderColor: theme.accent }
}))
