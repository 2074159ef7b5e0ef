import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { checkDisplayName } from '#core/profile'
import { space } from '#styles'
import { Heading } from '#views/components/heading'
import { Icon } from '#views/components/icon'
import { Mark } from '#views/components/mark'
import { NameSheet } from '#views/components/name-sheet'
import { Row } from '#views/components/row'
import { Segments } from '#views/components/segments'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'

const FORMATS = [
  { value: 'm4a', label: 'M4A', detail: 'AAC at 256 kbps. Small, for sending to the band.' },
  { value: 'wav', label: 'WAV', detail: '16-bit. Large, for editing elsewhere.' }
]

export function Settings ({ profile: { displayName, deviceId, defaultFormat }, version, onName, onFormat, onLicences, onBack }) {
  const [isNaming, setIsNaming] = useState(false)
  const sheet = isNaming && (
    <NameSheet title='Change your name' label='Your name' name={displayName} check={checkDisplayName} onSave={onName} onClose={() => setIsNaming(false)} />
  )
  return (
    <Page title='Settings' onBack={onBack} overlay={sheet} scroll>
      <Heading>Display name</Heading>
      <Row aria-label={`Change your name, ${displayName}`} onPress={() => setIsNaming(true)}>
        <Mark id={deviceId} size={36} />
        <Text kind='strong' style={styles.grow}>{displayName}</Text>
        <Icon name='edit' size={20} tone='quiet' />
      </Row>

      <Heading>Default export format</Heading>
      <View style={styles.block}>
        <Segments label='Default export format' options={FORMATS} value={defaultFormat} onChange={onFormat} />
        <Text kind='small' tone='quiet'>{FORMATS.find(format => format.value === defaultFormat).detail}</Text>
      </View>

      <Heading aside={`Version ${version}`}>About</Heading>
      <View style={styles.block}>
        <Text kind='small'>Synced Band is free and open source. Audio goes straight from phone to phone, and is never stored on a server.</Text>
      </View>

      <Heading>Feedback</Heading>
      <View style={styles.block}>
        <Text kind='small'>Something wrong or missing? Open an issue on the project’s page, or tell whoever gave you the app. Say which phones were in the room.</Text>
      </View>

      <Row onPress={onLicences}>
        <Text kind='strong' style={styles.grow}>Licences</Text>
        <Icon name='chevron-right' tone='quiet' />
      </Row>
    </Page>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  block: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s }
})
