const PROBE_STEP_MS = 250
const PROBE_STEPS = 12

const verdict = isGranted => isGranted ? 'granted' : 'denied'

/** Each question shows the system's prompt if it still may. */
export function createPermissions ({ permissions, PermissionsAndroid, Platform }, { app, clock, discovery, network }) {
  const { ANDROID, IOS } = permissions.PERMISSIONS
  let probe = null

  // The user may come back from Settings with another answer.
  app.onBackground(() => { probe = null })

  async function microphone () {
    const status = await permissions.request(Platform.OS === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO)
    return verdict(status === permissions.RESULTS.GRANTED)
  }

  /** iOS has no way to ask: an app that is refused does not see even its own Bonjour service. */
  const seesOwnService = () => new Promise(resolve => {
    let steps = 0
    const finish = isSeen => {
      stopLooking()
      stopCounting()
      resolve(isSeen)
    }
    const stopLooking = discovery.lookForSelf(() => finish(true))
    // The time that the user spends on the prompt does not count.
    const stopCounting = clock.every(PROBE_STEP_MS, () => {
      steps = app.isActive() ? steps + 1 : 0
      if (steps >= PROBE_STEPS) finish(false)
    })
  })

  async function localNetworkOnIos () {
    // Bonjour is unreliable on a hotspot's owner, where silence would prove nothing.
    if ((await network.read()).kind !== 'wifi') return true
    probe ??= seesOwnService()
    const isSeen = await probe
    if (!isSeen) probe = null
    return isSeen
  }

  async function localNetworkOnAndroid () {
    if (!network.needsAndroidPermission) return true
    const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK)
    const isGranted = status === PermissionsAndroid.RESULTS.GRANTED
    if (isGranted) discovery.allow()
    return isGranted
  }

  return {
    microphone,
    localNetwork: async () => verdict(await (Platform.OS === 'ios' ? localNetworkOnIos() : localNetworkOnAndroid())),
    openSettings: () => permissions.openSettings('application')
  }
}
