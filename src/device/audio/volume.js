import { createQueue } from '#core/utils'

const AUDIBLE_VOLUME = 0.8
// Android rounds down to a step, so a volume that was read from it would come back one step lower.
const ROUNDING_MARGIN = { ios: 0, android: 0.001 }
const SAME_VOLUME = 0.005

// iOS lists the outputs in use. Android lists all that are connected, and prefers any that is not built in. Its
// numbered types are the FM radio, the telephone line, the speaker's second path and the screen recorder.
const BUILT_IN_OUTPUTS = [
  'Speaker', 'Receiver',
  'Built-in Speaker', 'Built-in Earpiece', 'Other (14)', 'Other (18)', 'Other (24)', 'Other (25)'
]

/** The system's media volume, which scales whatever the app plays. Each output has a volume of its own. */
export function createVolume ({ audioApi, VolumeManager }, { app, crashReports, session, os }) {
  const inTurn = createQueue()
  let holders = 0
  let raised = null // `{ from, to }` until the speaker has its own volume back

  const read = async () => (await VolumeManager.getVolume()).volume
  const isSame = (one, other) => Math.abs(one - other) < SAME_VOLUME

  /** Resolves to what the volume then is, since the system may round a change or ignore it. */
  async function set (volume) {
    await VolumeManager.setVolume(volume + ROUNDING_MARGIN[os], { showUI: false, playSound: false })
    // On iOS that also hides the system's volume bar, until it is asked for again.
    await VolumeManager.showNativeVolumeUI({ enabled: true })
    return read()
  }

  /** Whether sound goes anywhere but the phone's own speaker. */
  async function hasHeadphones () {
    const { availableOutputs } = await audioApi.AudioManager.getDevicesInfo()
    return availableOutputs.some(({ category }) => !BUILT_IN_OUTPUTS.includes(category))
  }

  async function raise (least) {
    if (await hasHeadphones()) return
    const before = await read()
    if (before >= least || isSame(before, least)) return
    const from = raised && isSame(before, raised.to) ? raised.from : before
    raised = { from, to: await set(least) }
  }

  async function lower () {
    if (!raised || holders > 0 || await hasHeadphones()) return
    const isUsersChoice = !isSame(await read(), raised.to)
    if (isUsersChoice || isSame(await set(raised.from), raised.from)) raised = null
  }

  // Headphones or a locked screen may have been in the way.
  const lowerLate = () => { if (raised) inTurn(lower).catch(crashReports.report) }
  app.onForeground(lowerLate)
  session.onUnplug(lowerLate)

  /**
   * Brings the speaker up to at least this volume, from 0 to 1, and never touches headphones. Resolves to the function
   * that restores it. A volume that the user sets meanwhile stays.
   */
  const raiseVolume = (least = AUDIBLE_VOLUME) => inTurn(async () => {
    await raise(least)
    holders++
    let restoring = null
    return () => (restoring ??= inTurn(() => {
      holders--
      return lower()
    }))
  })

  return { raiseVolume, hasHeadphones }
}
