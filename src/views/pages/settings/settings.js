import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { checkDisplayName } from '#core/profile'
import { space } from '#styles'
import { FormatPicker } from '#views/components/format-picker'
import { Heading } from '#views/components/heading'
import { Icon } from '#views/components/icon'
import { Mark } from '#views/components/mark'
import { NameSheet } from '#views/components/name-sheet'
import { Row } from '#views/components/row'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'

export function Settings ({ profile, version, onName, onFormat, onFeedback, onLicences, onBack }) {
  const { displayName, deviceId, defaultFormat } = profile
  const [isNaming, setIsNaming] = useState(false)
  const sheet = isNaming && (
    <NameSheet
      title='Change your name'
      label='Your name'
      name={displayName}
      check={checkDisplayName}
      onSave={onName}
      onClose={() => setIsNaming(false)}
    />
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
      <FormatPicker label='Default export format' value={defaultFormat} onChange={onFormat} />

      <Heading aside={`Version ${version}`}>About</Heading>
      <View style={styles.block}>
        <Text kind='small'>
          Synced Band is free and open source. Audio goes straight from phone to phone, and is never stored on a server.
        </Text>
      </View>

      {onFeedback && (
        <Row role='link' onPress={onFeedback}>
          <View style={styles.grow}>
            <Text kind='strong'>Send feedback</Text>
            <Text kind='small' tone='quiet'>Something wrong or missing? Say which phones were in the room.</Text>
          </View>
          <Icon name='open-in-new' size={20} tone='quiet' />
        </Row>
      )}

      <Row onPress={onLicences}>
        <Text kind='strong' style={styles.grow}>Licences</Text>
        <Icon name='chevron-right' tone='quiet' />
      </Row>
    </Page>
  )
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  block: { paddingHorizontal: space.l, paddingBottom: space.s }
})
