import { useEffect } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { getDialog } from '#core/notices'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { CurrentDialog } from '#views/components/dialog'
import { CurrentNotice } from '#views/components/notice'
import { NamePage } from '#views/pages/name'
import { Navigator } from './navigator.js'

/** The current screen, with the notice and the dialog over it. */
export function Shell () {
  // Waiting for the stored seat spares a relaunched member a flash of Home.
  const isLoaded = useSelector(state => getProfile(state).loaded && getRoom(state).phase !== 'starting')
  const hasName = useSelector(state => getProfile(state).displayName !== null)
  const hasDialog = useSelector(state => getDialog(state) !== null)

  useEffect(() => {
    if (hasDialog) Keyboard.dismiss()
  }, [hasDialog])

  return isLoaded && (
    <>
      {/* Were this view flattened, each change of aria-hidden would detach the native screens under it. */}
      <View style={styles.screen} aria-hidden={hasDialog} collapsable={false}>
        {hasName ? <Navigator /> : <NamePage />}
      </View>
      <CurrentNotice />
      <CurrentDialog />
    </>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
})
