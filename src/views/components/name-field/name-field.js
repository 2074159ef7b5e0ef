import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { makeStyles, space, type, useTheme } from '#styles'
import { Text } from '#views/components/text'
import { useAnnouncement } from '#views/hooks'

/** A labelled field for a `useNameDraft`, with its error under it. */
export function NameField ({ label, draft, ...props }) {
  const styles = useStyles()
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(draft.error)
  return (
    <View style={styles.field}>
      <Text kind='caps' tone='quiet' aria-hidden>{label}</Text>
      <TextInput
        aria-label={label}
        value={draft.text}
        onChangeText={draft.handleChange}
        onSubmitEditing={draft.handleSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        submitBehavior='submit'
        enterKeyHint='done'
        autoCorrect={false}
        cursorColor={theme.accent}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, isFocused && styles.focused, draft.error && styles.refused]}
        {...props}
      />
      {draft.error && <Text kind='small' tone='badInk' role='alert'>{draft.error}</Text>}
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  field: { gap: space.s },
  input: {
    minHeight: 52,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: space.corner,
    borderColor: theme.outline,
    backgroundColor: theme.ground,
    color: theme.text,
    fontSize: type.title.fontSize
  },
  focused: { borderColor: theme.accent, outlineStyle: 'solid', outlineWidth: 1, outlineColor: theme.accent },
  refused: { borderColor: theme.badInk, outlineColor: theme.badInk }
}))
