import { Pressable, View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Icon } from '#views/components/icon'
import { Text } from '#views/components/text'

function Key ({ label, onPress, children }) {
  const styles = useStyles()
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.key, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

export function Pad ({ onDigit, onErase, onPaste }) {
  const styles = useStyles()
  const digitKey = digit => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
      <Text kind='display' maxFontSizeMultiplier={1.4} style={styles.digit}>{digit}</Text>
    </Key>
  )
  return (
    <View style={styles.pad}>
      {[...'123456789'].map(digitKey)}
      <Key label='Paste' onPress={onPaste}>
        <Text kind='strong' tone='accentInk' maxFontSizeMultiplier={1.6}>
          Paste
        </Text>
      </Key>
      {digitKey('0')}
      <Key label='Delete digit' onPress={onErase}><Icon name='backspace' tone='quiet' /></Key>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: space.xs },
  key: { width: '33%', height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: space.corner },
  pressed: { backgroundColor: theme.pressed },
  digit: { fontWeight: '400' }
}))
