import { useDispatch, useSelector } from 'react-redux'
import { getProfile, profileActions } from '#core/profile'
import { useDevice } from '#views/hooks'
import { Licences } from './licences.js'
import notices from './licences.json'
import { Settings } from './settings.js'

export function SettingsPage ({ navigation }) {
  const dispatch = useDispatch()
  const profile = useSelector(getProfile)
  const { config } = useDevice()
  return (
    <Settings
      profile={profile}
      version={config.version}
      onName={name => dispatch(profileActions.nameEntered(name))}
      onFormat={format => dispatch(profileActions.formatChosen(format))}
      onLicences={() => navigation.navigate('Licences')}
      onBack={() => navigation.goBack()}
    />
  )
}

export const LicencesPage = ({ navigation }) => <Licences notices={notices} onBack={() => navigation.goBack()} />
