import { createWorld } from '../world.js'
import { createHandset } from './handset.js'
import { createMusicians } from './musicians.js'
import { pace } from './pace.js'
import { loadSettings } from './settings.js'

const LARGE_FONT_SCALE = 2
const ERROR_GLANCE_MS = 250

const form = document.getElementById('room')
const controls = form.elements
const say = text => { document.getElementById('message').textContent = text }

function showError (error) {
  console.error(error)
  say(`Something went wrong: ${error.message}`)
}

async function openSimulator () {
  const { relayUrl, shown, speed, band, fontScale, scenario, options } = await loadSettings()
  const realRelay = relayUrl && { relayUrl, WebSocket: window.WebSocket }
  const world = await createWorld(
    { musicFromSeconds: 0, ...scenario },
    { startDateMs: Date.now(), ...realRelay, ...options }
  )
  for (const spare of world.phones.slice(shown)) spare.kill()
  const musicians = band && createMusicians(world, band)
  const handsets = []

  function addPhone () {
    const phone = world.phones[handsets.length]
    if (!phone.isRunning()) phone.launch()
    handsets.push(
      createHandset({
        world,
        phone,
        musicians,
        say,
        getFontScale: () => controls.largeText.checked ? LARGE_FONT_SCALE : fontScale
      })
    )
    controls.add.disabled = handsets.length === world.phones.length
  }

  controls.add.addEventListener('click', addPhone)
  controls.band.addEventListener('change', () => musicians.change({ when: controls.band.value }))
  controls.listen.addEventListener('change', () => musicians.change({ isHeard: controls.listen.checked }))
  controls.relay.addEventListener('change', () => controls.relay.checked ? world.relay.start() : world.relay.stop())
  controls.largeText.addEventListener('change', () => handsets.forEach(handset => handset.showScreen()))
  controls.band.value = band
  controls.band.disabled = controls.listen.disabled = !musicians
  controls.relay.checked = world.scenario.relay === 'up'
  form.inert = false

  while (handsets.length < shown) addPhone()
  setInterval(() => world.errors.splice(0).forEach(showError), ERROR_GLANCE_MS)
  say('Name each phone. Tap Create room on one, and enter its code on the others.')
  return { world, ...pace(world.scheduler, speed, showError) }
}

// Within reach of the browser's console, and of tests.
window.simulator = openSimulator()
window.simulator.catch(showError)
