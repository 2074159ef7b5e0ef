import { createEmitter } from '#core/utils'
import { pathOfUrl } from '../phone/disk-view.js'

const PROMPT_MS = 5
const ANDROID_VERSION = 37

/** The small libraries: each asks the system one thing or tells it one thing. What they are told goes to `signs`. */
export function createSystemStandIns ({ scheduler, process, screen, disk, container, signs, name, os, isGranted }) {
  const whileAlive = act => (...values) => { if (process.isAlive()) act(...values) }
  const stateNow = () => screen.isLocked() ? 'background' : 'active'
  const stateChanged = createEmitter()
  const AppState = { currentState: stateNow(), addEventListener: (_, listener) => stateChanged.on(listener) }

  function passThrough (...states) {
    for (const state of states) process.post(() => stateChanged.emit(AppState.currentState = state))
  }

  process.onExit(
    screen.onChange(isLocked =>
      isLocked && os === 'ios' ? passThrough('inactive', 'background') : passThrough(stateNow())
    )
  )

  /** Android puts an app in the background under a prompt or the share sheet. */
  const showSheet = () => passThrough(os === 'ios' ? 'inactive' : 'background', stateNow())

  // Answers outlive a launch. A test may set `promptMs` on the phone, for a user who takes time over a prompt.
  signs.answered ??= []
  const isAnswered = kind => signs.answered.includes(kind)

  function ask (kind, refusal) {
    if (!signs.prompts.includes(kind)) {
      signs.prompts.push(kind)
      showSheet()
    }
    const answerMs = isAnswered(kind) ? PROMPT_MS : signs.promptMs ?? PROMPT_MS
    if (!isAnswered(kind)) scheduler.after(answerMs, () => signs.answered.push(kind))
    return process.answer(isGranted(kind) ? 'granted' : refusal, answerMs)
  }

  // Android needs an activity on screen to take the flag.
  const setAwake = whileAlive(wanted => { if (os === 'ios' || !screen.isLocked()) signs.isAwake = wanted })

  async function share ({ url, type, failOnCancel = true }) {
    const path = pathOfUrl(url, container)
    if (/[ #?]/.test(url) || !disk.exists(decodeURIComponent(url).slice(`file://${container}`.length))) {
      throw new Error('No such file')
    }
    if (os === 'android' && !path.startsWith('cache/')) throw new Error('Failed to find configured root')
    if (process.isAlive()) signs.noteShared({ path, name: path.split('/').pop(), mimeType: type })
    showSheet()
    if (failOnCancel) throw new Error('User did not share')
    return { success: false, dismissedAction: true }
  }

  return {
    AppState,
    Platform: { OS: os, Version: os === 'ios' ? '26.0' : ANDROID_VERSION },
    permissions: {
      PERMISSIONS: { IOS: { MICROPHONE: 'microphone' }, ANDROID: { RECORD_AUDIO: 'microphone' } },
      RESULTS: { GRANTED: 'granted' },
      request: kind => ask(kind, 'blocked'),
      openSettings: () => process.answer(signs.settingsOpened++)
    },
    PermissionsAndroid: {
      PERMISSIONS: { ACCESS_LOCAL_NETWORK: 'localNetwork' },
      RESULTS: { GRANTED: 'granted' },
      check: kind => process.answer(isAnswered(kind) && isGranted(kind), 1),
      request: kind => ask(kind, 'never_ask_again')
    },
    // Since iOS 16 an app is told only the model.
    DeviceInfo: { getDeviceName: () => process.answer(os === 'ios' ? 'iPhone' : `${name}'s phone`) },
    Clipboard: { getString: () => process.answer(signs.clipboard) },
    keepAwake: { activateKeepAwake: () => setAwake(true), deactivateKeepAwake: () => setAwake(false) },
    HapticFeedback: { trigger: whileAlive(effect => signs.haptics.push({ effect, atMs: scheduler.nowMs() })) },
    Share: { open: options => process.answer(share(options), PROMPT_MS) },
    Sentry: {
      init () {},
      captureException: whileAlive(process.reportError),
      addBreadcrumb: whileAlive(breadcrumb => signs.breadcrumbs.push(breadcrumb))
    }
  }
}
