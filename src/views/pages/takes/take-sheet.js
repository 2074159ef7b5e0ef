import { useState } from 'react'
import { checkTakeName } from '#core/profile'
import { Button } from '#views/components/button'
import { NameSheet } from '#views/components/name-sheet'
import { Sheet } from '#views/components/sheet'
import { Text } from '#views/components/text'

const UNSENT = 'The host does not have all of this track yet. It is sent when you are next in their room.'

export function TakeSheet ({ take, onRename, onDelete, onClose }) {
  const [isRenaming, setIsRenaming] = useState(false)
  if (isRenaming) {
    const field = { label: 'Take name', name: take.name, check: checkTakeName }
    return <NameSheet title='Rename take' {...field} onSave={onRename} onClose={onClose} />
  }
  return (
    <Sheet title={take.name} onDismiss={onClose}>
      {take.unsent && <Text kind='small' tone='quiet'>{UNSENT}</Text>}
      <Button icon='edit' label='Rename' onPress={() => setIsRenaming(true)} />
      <Button icon='delete-outline' label='Delete' onPress={() => { onClose(); onDelete() }} />
      <Button kind='quiet' label='Cancel' onPress={onClose} />
    </Sheet>
  )
}
