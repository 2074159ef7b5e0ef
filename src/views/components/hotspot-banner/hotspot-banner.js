import { Banner } from '#views/components/banner'

/** Stays for as long as the user's word that this phone is the hotspot stands in for Wi-Fi. */
export function HotspotBanner ({ onUndo }) {
  return (
    <Banner
      tone='quiet'
      icon='wifi-tethering'
      text='Using this phone’s hotspot'
      detail='Keep it turned on, and connect the other phones to it.'
      steps={[{ label: 'It isn’t the hotspot', onPress: onUndo }]}
    />
  )
}
