import { createEmitter } from '#core/utils'

/** Whether the app is on screen. iOS also calls it "inactive" under a prompt, which is neither event. */
export function createAppState ({ AppState, DeviceInfo }) {
  const foreground = createEmitter()
  const background = createEmitter()
  let isAway = AppState.currentState === 'background'

  AppState.addEventListener('change', state => {
    if (state !== (isAway ? 'active' : 'background')) return
    isAway = !isAway
    if (isAway) background.emit()
    else foreground.emit()
  })

  return {
    onForeground: foreground.on,
    onBackground: background.on,
    isInBackground: () => isAway,
    isActive: () => AppState.currentState === 'active',
    deviceName: () => DeviceInfo.getDeviceName()
  }
}
