import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Heading } from '#views/components/heading'
import { Icon } from '#views/components/icon'
import { IconButton } from '#views/components/icon-button'
import { Text } from '#views/components/text'

function Tip ({ icon, end, style, children }) {
  return (
    <View style={[styles.tip, style]}>
      <Icon name={icon} size={20} tone='quiet' />
      <Text kind='small' tone='quiet' style={styles.words}>{children}</Text>
      {end}
    </View>
  )
}

/** Shown in a phone's first lobby only. `onDone` is called when it is dismissed, or when that lobby goes. */
export function QuietTip ({ onDone }) {
  useEffect(() => () => { onDone() }, [])
  const dismiss = <IconButton icon='close' size={20} tone='quiet' label='Dismiss this tip' onPress={onDone} />
  return (
    <Tip icon='do-not-disturb-on' end={dismiss} style={styles.alone}>
      Turn on Do Not Disturb, so that a call can’t break into a take.
    </Tip>
  )
}

export function Tips () {
  return (
    <>
      <Heading>Before you play</Heading>
      <Tip icon='volume-up'>Each phone chirps once to line up the tracks.</Tip>
      <Tip icon='place'>
        Put each phone near its own player and away from the others: at arm’s length from a voice, two steps from drums
        or an amp.
      </Tip>
    </>
  )
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
  alone: { alignItems: 'center', paddingRight: space.xs, paddingTop: space.s, paddingBottom: 0 },
  words: { flex: 1 }
})
