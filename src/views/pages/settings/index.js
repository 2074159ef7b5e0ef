import { Linking } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { noticeActions } from '#core/notices'
import { getProfile, profileActions } from '#core/profile'
import { useDevice } from '#views/hooks'
import appSettings from '../../../../app.json'
import { Licences } from './licences.js'
import notices from './licences.json'
import { Settings } from './settings.js'

export function SettingsPage ({ navigation }) {
  const dispatch = useDispatch()
  const profile = useSelector(getProfile)
  const { config } = useDevice()
  const { feedbackUrl } = appSettings

  const sendFeedback = () => Linking.openURL(feedbackUrl).catch(() => {
    dispatch(noticeActions.noticeRaised({ text: `No app on this phone opens ${feedbackUrl}`, tone: 'bad' }))
  })

  return (
    <Settings
      profile={profile}
      version={config.version}
      onName={name => dispatch(profileActions.nameEntered(name))}
      onFormat={format => dispatch(profileActions.formatChosen(format))}
      onFeedback={feedbackUrl && sendFeedback}
      onLicences={() => navigation.navigate('Licences')}
      onBack={() => navigation.goBack()}
    />
  )
}

export const LicencesPage = ({ navigation }) => <Licences notices={notices} onBack={() => navigation.goBack()} />
