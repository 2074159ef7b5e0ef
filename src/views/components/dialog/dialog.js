import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Button } from '#views/components/button'
import { Sheet } from '#views/components/sheet'
import { Text } from '#views/components/text'

/** `onAnswer` gets the index of the choice, or nothing when the dialog is dismissed. */
export function Dialog ({ title, detail, choices, onAnswer }) {
  return (
    <Sheet title={title} isCentred onDismiss={() => onAnswer()}>
      {detail && <Text tone='quiet'>{detail}</Text>}
      <View style={styles.choices}>
        {choices.map(({ label, tone }, index) => (
          <Button key={label} label={label} kind={tone} onPress={() => onAnswer(index)} style={styles.choice} />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.s },
  choice: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' }
})
