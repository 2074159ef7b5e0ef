import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, space } from '#styles'
import { Text } from '#views/components/text'
import { useAnnouncement, useBackButton } from '#views/hooks'

/**
 * A panel over the screen, above the keyboard. It is drawn in place and not as a system modal, because iOS drops
 * a modal that opens while another closes. Without `onDismiss`, only its own buttons close it.
 */
export function Sheet ({ title, isCentred = false, onDismiss, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  useBackButton(onDismiss)
  useAnnouncement(title)
  return (
    <View
      role='dialog'
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.place, isCentred && styles.centred, { paddingTop: insets.top + space.l }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, isCentred ? styles.floating : { paddingBottom: insets.bottom }]}>
          <ScrollView bounces={false} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
            <Text kind='title' role='heading'>{title}</Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  scrim: { backgroundColor: theme.scrim },
  place: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: { flexShrink: 1, backgroundColor: theme.panel },
  floating: { marginHorizontal: space.xl, marginBottom: space.xxl, padding: space.xs, borderRadius: space.corner },
  content: { gap: space.m, padding: space.l }
}))
