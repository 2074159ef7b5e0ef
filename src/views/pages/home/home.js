import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'
import { HotspotBanner } from '#views/components/hotspot-banner'
import { IconButton } from '#views/components/icon-button'
import { Lanes } from '#views/components/lanes'
import { Mark } from '#views/components/mark'
import { NextSteps, Problem } from '#views/components/problem'
import { Text } from '#views/components/text'
import { Title } from '#views/components/title'
import { Page } from '#views/layouts/page'

const Way = props => <Button maxFontSizeMultiplier={1.4} style={styles.way} {...props} />

function Ways ({ isUsable, isCreating, problem, onCreate, onCancel, onStep, onJoin, onTakes }) {
  const createLabel = isCreating ? 'Opening a room…' : 'Create room'
  return (
    <View style={styles.ways}>
      {problem?.nextSteps.length > 0
        ? (
          <NextSteps problem={problem} onStep={onStep} style={styles.step} />
          )
        : (
          <Way
            kind='main'
            icon='add'
            label={createLabel}
            disabled={isCreating || !isUsable}
            onPress={onCreate}
            style={styles.wide}
          />
          )}
      {isCreating
        ? <Way label='Cancel' onPress={onCancel} />
        : <Way icon='dialpad' label='Join room' disabled={!isUsable} onPress={onJoin} />}
      <Way icon='queue-music' label='Takes' onPress={onTakes} />
    </View>
  )
}

export function Home ({
  displayName,
  deviceId,
  network,
  isHotspot,
  problem,
  onHotspot,
  onNotHotspot,
  onSettings,
  ...ways
}) {
  const who = (
    <View style={styles.who}>
      <Mark id={deviceId} />
      <Title kind='title' role='heading' maxFontSizeMultiplier={1.4} style={styles.name}>{displayName}</Title>
    </View>
  )
  const shownProblem = network.banner ? null : problem
  const hotspotSteps = network.mayBeHotspot ? [{ label: 'This phone is the hotspot', onPress: onHotspot }] : []
  return (
    <Page
      title={who}
      action={<IconButton icon='settings' label='Settings' tone='quiet' onPress={onSettings} />}
      foot={<Ways isUsable={network.usable} problem={shownProblem} {...ways} />}
      scroll
    >
      {network.banner && <Banner icon='wifi-off' text={network.banner} steps={hotspotSteps} />}
      {shownProblem && <Problem problem={shownProblem} />}
      {isHotspot && <HotspotBanner onUndo={onNotHotspot} />}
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
  step: { width: '100%' },
  way: { flexGrow: 1, minWidth: '45%', minHeight: 56 }
})
