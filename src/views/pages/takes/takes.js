import { useState } from 'react'
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native'
import { space, useTheme } from '#styles'
import { Button } from '#views/components/button'
import { EmptyMessage } from '#views/components/empty-message'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { TakeRow } from './take-row.js'
import { TakeSheet } from './take-sheet.js'

export function Takes ({ takes, isLoaded, isInRoom, onOpen, onRename, onDelete, onBack }) {
  const theme = useTheme()
  const [chosenId, setChosenId] = useState(null)
  const chosen = takes.find(take => take.id === chosenId)

  const sheet = chosen && (
    <TakeSheet
      take={chosen}
      onRename={name => onRename(chosenId, name)}
      onDelete={() => onDelete(chosenId)}
      onClose={() => setChosenId(null)}
    />
  )
  const count = takes.length > 0 && (
    <Text kind='tag' tone='quiet' maxFontSizeMultiplier={1.4} style={styles.count}>{takes.length} on this phone</Text>
  )
  const nothing = isLoaded
    ? (
      <EmptyMessage icon='queue-music' title='No takes yet — create a room to record'>
        <Button label={isInRoom ? 'Back to the room' : 'Go to Home'} onPress={onBack} />
      </EmptyMessage>
      )
    : <ActivityIndicator aria-label='Loading takes' color={theme.accent} style={styles.fill} />

  return (
    <Page title='Takes' onBack={onBack} action={count} overlay={sheet}>
      <FlatList
        data={takes}
        extraData={chosenId}
        renderItem={({ item }) => (
          <TakeRow take={item} isActive={item.id === chosenId} onOpen={onOpen} onMore={setChosenId} />
        )}
        ListEmptyComponent={nothing}
        windowSize={9}
        contentContainerStyle={styles.fill}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.m },
  fill: { flexGrow: 1 }
})
