import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Icon } from '#views/components/icon'
import { Text } from '#views/components/text'

/** Fills a page that has nothing to list. `children` is the way on, such as a button. */
export function EmptyMessage ({ icon, title, detail, children }) {
  return (
    <View style={styles.message}>
      {icon && <Icon name={icon} size={48} tone='outline' />}
      <Text kind='title' style={styles.centred}>{title}</Text>
      {detail && <Text tone='quiet' style={styles.centred}>{detail}</Text>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.xxl },
  centred: { textAlign: 'center' }
})
