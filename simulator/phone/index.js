import { createApp } from '#core/app.js'
import { createEmitter } from '#core/utils'
import { createDevice } from '#device/index.js'
import { createLibraries } from '../stand-ins/index.js'
import { createDisk } from './disk.js'
import { createDiskView } from './disk-view.js'
import { createFault } from './fault.js'
import { createProcess } from './process.js'
import { createScreen } from './screen.js'
import { followSuspension } from './suspension.js'
import { createSystemClock } from './system-clock.js'

const CALL_MS = 10000

/** A virtual phone: the shipped app over stand-ins, and the things that a person or bad luck can do to it. */
export function createPhone ({ index, spec, scheduler, random, air, relay, sound, config, startDateMs, reportError }) {
  const { name, os } = spec
  const radio = air.radios[index]
  const disk = createDisk(scheduler)
  const encoderFault = createFault(scheduler, 'The encoder failed')
  const screen = createScreen(scheduler)
  const systemClock = createSystemClock({ scheduler, random: random.fork('clock'), ppm: spec.clockPpm, startDateMs })
  const granted = { microphone: true, localNetwork: true }
  const appChanged = createEmitter()
  const fileShared = createEmitter()
  const turnBegan = createEmitter()
  let process = null
  let launches = 0
  let slowMs = 0

  const signs = {
    errors: [],
    shared: [],
    haptics: [],
    prompts: [],
    breadcrumbs: [],
    isAwake: false,
    settingsOpened: 0,
    clipboard: '',
    noteShared (file) {
      signs.shared.push(file)
      fileShared.emit(file)
    }
  }

  function noteError (error) {
    signs.errors.push(error)
    reportError(error)
  }

  function kill () {
    if (!process?.isAlive()) return
    process.exit()
    signs.isAwake = false
    appChanged.emit()
  }

  /** The app stays closed until `launch()`. */
  function reboot () {
    kill()
    systemClock.restart()
  }

  /** A reboot that also spoils what files were given in the last second: `how` is 'torn' or 'zeroed'. */
  function cutPower (how = 'torn') {
    reboot()
    disk.spoilUnflushed(how, random.fork(`power ${scheduler.nowMs()}`))
  }

  function launch () {
    kill()
    screen.unlock()
    const chance = random.fork(`launch ${++launches}`)
    const isGranted = kind => granted[kind]
    const container = os === 'ios' ? `/var/mobile/Containers/${launches}` : '/data/user/0/app'
    process = createProcess({
      scheduler, random: chance.fork('thread'), reportError: noteError, getSlowMs: () => slowMs, onTurn: turnBegan.emit
    })
    process.encoderFault = encoderFault
    const parts = { scheduler, process, screen, systemClock, radio, sound, air, relay, disk, signs }
    if (os === 'ios') followSuspension(parts)
    phone.libraries = createLibraries({ ...parts, name, os, config, container, isGranted, random: chance })
    phone.device = createDevice(phone.libraries)
    phone.app = createApp(phone.device)
    appChanged.emit()
  }

  screen.onChange(sound.setLocked)

  // `app`, `device` and `libraries` are those of the latest launch.
  const phone = Object.assign(signs, {
    index,
    name,
    os,
    kill,
    reboot,
    cutPower,
    launch,
    disk: createDiskView(disk),
    truth: Object.assign(sound.truth, {
      uptimeAt: systemClock.uptimeAt,
      roomMsAtUptime: systemClock.roomMsAt,
      sleeps: systemClock.sleeps
    }),
    state: () => phone.app.store.getState(),
    dispatch: action => process.isAlive() && phone.app.store.dispatch(action),
    isRunning: () => process?.isAlive() ?? false,
    isSuspended: () => process.isSuspended(),
    isResponsive: () => process.isResponsive(),
    onAppChange: appChanged.on,
    onShare: fileShared.on,
    /** Fires as each turn of the phone's JS thread begins. */
    onTurn: turnBegan.on,
    address: radio.address,
    isOnline: radio.isUp,
    setWifi: radio.setOn,
    moveTo: networkName => radio.join(air.networkNamed(networkName)),
    changeAddress: () => radio.join(radio.network()),
    lock: screen.lock,
    unlock: screen.unlock,
    isLocked: screen.isLocked,
    onLockChange: screen.onChange,
    stall: ms => process.stall(ms),
    slow (ms) { slowMs = ms },
    setDate: systemClock.shiftDate,
    setFreeBytes: disk.setFreeBytes,
    failReads: disk.readFault.arm,
    failWrites: disk.writeFault.arm,
    breakEncoder: encoderFault.arm,
    setPermission (kind, isGranted) { granted[kind] = isGranted },
    call: (ms = CALL_MS) => sound.call(ms),
    ring: sound.ring,
    dropAudio: ms => sound.dropAudio(ms),
    connectHeadset: () => sound.connectHeadset(),
    disconnectHeadset: () => sound.disconnectHeadset(),
    changeInput: latencyMs => sound.changeInput(latencyMs),
    setHears: samples => sound.setHears(samples)
  })
  return phone
}
