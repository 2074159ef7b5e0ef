import { useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Icon } from '#views/components/icon'
import { Row } from '#views/components/row'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'

function LicenceRow ({ name, licence, text }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View>
      <Row aria-expanded={isOpen} isActive={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <View style={styles.words}>
          <Text numberOfLines={isOpen ? undefined : 2}>{name}</Text>
          <Text kind='small' tone='quiet'>{licence}</Text>
        </View>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone='quiet' />
      </Row>
      {/* A paragraph at a time: iOS draws nothing at all for one very tall text. */}
      {isOpen && (
        <View style={styles.text}>
          {text.split('\n\n').map((paragraph, index) => <Text key={index} kind='small'>{paragraph}</Text>)}
        </View>
      )}
    </View>
  )
}

export function Licences ({ notices, onBack }) {
  return (
    <Page title='Licences' onBack={onBack}>
      <FlatList data={notices} keyExtractor={item => item.name} renderItem={({ item }) => <LicenceRow {...item} />} />
    </Page>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  text: { gap: space.m, padding: space.l }
})
