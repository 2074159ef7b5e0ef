const ANDROID_STEPS = 100
const SET_MS = [2, 15]

/** react-native-volume-manager. `setVolume` returns at once, and says nothing when the system ignores it. */
export function createVolumeManager ({ scheduler, hardware, process, system }) {
  const isIos = hardware.os === 'ios'
  const random = hardware.random.fork('volume')
  let freeAtMs = 0

  /** The module's calls run in order, on a thread of their own. */
  const inTurn = act => new Promise(resolve => {
    freeAtMs = Math.max(freeAtMs, scheduler.nowMs()) + random.between(...SET_MS)
    scheduler.at(freeAtMs, () => resolve(process.answer(act())))
  })

  function setVolume (volume) {
    // iOS's volume is set through a slider, which works only on screen.
    if (isIos ? hardware.isLocked() : system.isCutOff()) return
    // Android multiplies 32-bit floats and rounds down.
    const step = Math.floor(Math.fround(Math.fround(volume) * ANDROID_STEPS))
    hardware.setVolume(isIos ? volume : step / ANDROID_STEPS)
  }

  return {
    getVolume: () => inTurn(() => ({ volume: Math.fround(hardware.getVolume()) })),
    async setVolume (volume) { inTurn(() => setVolume(volume)) },
    async showNativeVolumeUI () {}
  }
}
