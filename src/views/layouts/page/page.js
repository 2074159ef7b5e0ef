import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, space } from '#styles'
import { IconButton } from '#views/components/icon-button'
import { Text } from '#views/components/text'

export const HEAD_HEIGHT = 52

/**
 * A head, a body and an optional foot, clear of the status and home bars. Body and foot bring their own padding.
 * `title` is a text or an element, and `action` sits at the head's far end. `overlay` is a sheet over all of it.
 */
export function Page ({ title, onBack, action, foot, overlay, scroll = false, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const clearOfHomeBar = { paddingBottom: foot ? 0 : insets.bottom }
  return (
    <View style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {/* Were this view flattened, each change of aria-hidden would detach what is under it. */}
      <View style={styles.fill} aria-hidden={Boolean(overlay)} collapsable={false}>
        <View style={[styles.head, { paddingTop: insets.top }]}>
          {onBack && <IconButton icon='arrow-back' label='Back' onPress={onBack} />}
          <View style={[styles.title, !onBack && styles.titleAtEdge]}>
            {typeof title === 'string'
              ? <Text kind='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={1.4}>{title}</Text>
              : title}
          </View>
          {action}
        </View>
        {scroll
          ? (
            <ScrollView
              style={styles.fill}
              contentContainerStyle={[styles.scrolled, clearOfHomeBar]}
              keyboardShouldPersistTaps='handled'
            >
              {children}
            </ScrollView>
            )
          : <View style={[styles.fill, clearOfHomeBar]}>{children}</View>}
        {foot && <View style={[styles.foot, { paddingBottom: insets.bottom }]}>{foot}</View>}
      </View>
      {overlay}
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  page: { flex: 1, backgroundColor: theme.ground },
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.head
  },
  title: { flex: 1, minHeight: HEAD_HEIGHT, justifyContent: 'center', paddingHorizontal: space.xs },
  titleAtEdge: { paddingLeft: space.m },
  scrolled: { flexGrow: 1 },
  foot: { borderTopWidth: 1, borderColor: theme.hairline, backgroundColor: theme.panel }
}))
