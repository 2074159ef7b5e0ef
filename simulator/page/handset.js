import { BAND_PARTS, decodeSound } from '../audio/index.js'

const SYSTEMS = { ios: 'iOS', android: 'Android' }
const OTHER_NETWORK = 'next door'
const CALL_MS = 10000
const RELAUNCH_MS = 500
const DOWNLOAD_KEPT_MS = 60000

function download (phone, { path, name, mimeType }) {
  const href = URL.createObjectURL(new Blob(phone.disk.chunks(path), { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_KEPT_MS)
}

/** Puts one virtual phone on the page: its screen, and the controls under it. */
export function createHandset ({ world, phone, musicians, getFontScale, say }) {
  const { scheduler, scenario } = world
  const element = document.getElementById('phone').content.firstElementChild.cloneNode(true)
  const find = selector => element.querySelector(selector)
  const controls = find('form').elements
  const title = `Phone ${phone.index + 1}`
  let backListeners
  let callsUnderWay = 0

  function showSigns () {
    const network = controls.elsewhere.checked ? 'Other Wi-Fi' : 'Wi-Fi'
    find('.status-bar span').textContent = [
      callsUnderWay > 0 && 'On a call',
      controls.wifi.checked ? network : 'No Wi-Fi'
    ]
      .filter(Boolean)
      .join(' · ')
    find('.cover').textContent = phone.isRunning() ? phone.isLocked() ? 'Locked' : '' : 'The app is closed'
    controls.lock.checked = phone.isLocked()
  }

  function showScreen () {
    showSigns()
    backListeners = new Set()
    if (!phone.isRunning()) return find('.screen').replaceChildren()
    const onCopy = text => { for (const other of world.phones) other.clipboard = text }
    const frame = Object.assign(document.createElement('iframe'), {
      title,
      src: '/phone/index.html',
      phone: { app: phone.app, fontScale: getFontScale(), backListeners, onCopy }
    })
    find('.screen').replaceChildren(frame)
  }

  async function hearFile () {
    const [file] = controls.file.files
    if (!file) return
    try {
      musicians.replacePart(phone.index, await decodeSound(new Uint8Array(await file.arrayBuffer()), file.name))
      controls.part.value = file.name
    } catch (error) {
      say(error.message)
    }
  }

  const actions = {
    wifi: () => phone.setWifi(controls.wifi.checked),
    elsewhere: () => phone.moveTo(controls.elsewhere.checked ? OTHER_NETWORK : scenario.phones[phone.index].network),
    lock: () => controls.lock.checked ? phone.lock() : phone.unlock(),
    call () {
      callsUnderWay++
      phone.call(CALL_MS)
      scheduler.after(CALL_MS, () => { callsUnderWay--; showSigns() })
    },
    relaunch () {
      phone.kill()
      scheduler.after(RELAUNCH_MS, phone.launch)
    },
    // As on Android: the latest listener first, until one takes the press.
    back: () => [...backListeners].reverse().some(listener => listener())
  }

  for (const [name, act] of Object.entries(actions)) {
    controls[name].addEventListener('click', () => {
      act()
      showSigns()
    })
  }
  controls.file.addEventListener('change', hearFile)
  controls.part.value = BAND_PARTS[phone.index] ?? 'nothing'
  controls.back.hidden = phone.os !== 'android'
  find('.hears').hidden = !musicians
  find('.status-bar b').textContent = `${title} · ${SYSTEMS[phone.os]}`
  element.ariaLabel = title

  phone.onAppChange(showScreen)
  phone.onShare(file => download(phone, file))
  showScreen()
  document.querySelector('main').append(element)
  return { showScreen }
}
