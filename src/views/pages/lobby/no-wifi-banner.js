import { Banner } from '#views/components/banner'

export function NoWifiBanner ({ text, onHotspot }) {
  const steps = [{ label: 'This phone is the hotspot', onPress: onHotspot }]
  return <Banner isPinned icon='wifi-off' text='This phone is off the Wi-Fi' detail={text} steps={steps} />
}
