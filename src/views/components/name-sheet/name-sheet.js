import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Button } from '#views/components/button'
import { NameField } from '#views/components/name-field'
import { Sheet } from '#views/components/sheet'
import { useNameDraft } from '#views/hooks'

/** Edits a name. Once something is typed, Back or a stray tap outside asks before throwing it away. */
export function NameSheet ({ title, label, name, check, onSave, onClose }) {
  const draft = useNameDraft({ initial: name, check, onAccept: accepted => { onSave(accepted); onClose() } })
  const [isAsking, setIsAsking] = useState(false)
  if (isAsking) {
    return (
      <Sheet title='Discard the new name?' onDismiss={() => setIsAsking(false)}>
        <View style={styles.buttons}>
          <Button label='Discard' onPress={onClose} style={styles.button} />
          <Button label='Keep editing' kind='main' onPress={() => setIsAsking(false)} style={styles.button} />
        </View>
      </Sheet>
    )
  }
  return (
    <Sheet title={title} onDismiss={draft.isEdited ? () => setIsAsking(true) : onClose}>
      <NameField label={label} draft={draft} autoFocus selectTextOnFocus />
      <View style={styles.buttons}>
        <Button label='Cancel' onPress={onClose} style={styles.button} />
        <Button label='Save' kind='main' onPress={draft.handleSubmit} style={styles.button} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.m },
  button: { flex: 1 }
})
