import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'
import { IconButton } from '#views/components/icon-button'
import { Lanes } from '#views/components/lanes'
import { Mark } from '#views/components/mark'
import { Problem } from '#views/components/problem'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'

export function Home ({ displayName, deviceId, network, problem, isCreating, onCreate, onCancel, onHotspot, onStep, onJoin, onTakes, onSettings }) {
  const who = (
    <View style={styles.who}>
      <Mark id={deviceId} />
      <Text kind='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>{displayName}</Text>
    </View>
  )
  const ways = (
    <View style={styles.ways}>
      <Button kind='main' icon='add' label={isCreating ? 'Opening a room…' : 'Create room'} disabled={isCreating || !network.usable} onPress={onCreate} style={styles.wide} />
      {isCreating
        ? <Button label='Cancel' onPress={onCancel} style={styles.way} />
        : <Button icon='dialpad' label='Join room' disabled={!network.usable} onPress={onJoin} style={styles.way} />}
      <Button icon='queue-music' label='Takes' onPress={onTakes} style={styles.way} />
    </View>
  )
  return (
    <Page title={who} action={<IconButton icon='settings' label='Settings' tone='quiet' onPress={onSettings} />} foot={ways} scroll>
      {network.banner
        ? <Banner icon='wifi-off' text={network.banner} steps={network.mayBeHotspot ? [{ label: 'This phone is the hotspot', onPress: onHotspot }] : []} />
        : problem && <Problem problem={problem} onStep={onStep} />}
      <View style={styles.welcome}>
        <Lanes />
        <Text kind='display' maxFontSizeMultiplier={1.4}>Every phone, one take</Text>
        <Text tone='quiet'>Put a phone by each player. One creates a room, and the rest join with its code.</Text>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  who: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  name: { flexShrink: 1 },
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.l },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.l },
  wide: { width: '100%', minHeight: 56 },
  way: { flexGrow: 1, minWidth: '45%', minHeight: 56 }
})
