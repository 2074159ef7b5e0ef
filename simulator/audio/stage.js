import { createLibraries } from './library/index.js'
import { createHardware } from './room/hardware.js'
import { createAir } from './room/air.js'

/**
 * The room's sound, and each phone's audio hardware in it.
 * @param scenario with its defaults applied; `phones[].hears` and `roomResponse` are 48 kHz samples or null
 * @param {'aac'|'blank'} codec 'blank' encodes every track as silence, at no cost
 */
export function createStage ({ scheduler, scenario, random, codec = 'aac' }) {
  const air = createAir(scenario)
  const running = new Set()

  const phones = scenario.phones.map((_, index) => {
    const hardware = createHardware({ scheduler, scenario, index, air, random: random.fork(`audio ${index}`) })
    let launch = null

    return {
      createLibraries (process) {
        const { libraries, ...current } = createLibraries({ scheduler, hardware, process, codec })
        launch = current
        running.add(current)
        process.onExit(() => {
          if (running.delete(current)) current.shutDown()
        })
        return libraries
      },
      holdsAudio: () => running.has(launch) && launch.holdsAudio(),
      dropAudio: hardware.dropAudio,
      call: hardware.call,
      ring: hardware.ring,
      setLocked: hardware.setLocked,
      connectHeadset: hardware.connectHeadset,
      disconnectHeadset: hardware.disconnectHeadset,
      changeInput: hardware.changeInput,
      setMediaVolume: hardware.setVolume,
      setHears: hardware.setHears,
      truth: hardware.truth
    }
  })

  return {
    phone: index => phones[index],
    close () {
      for (const launch of running) launch.shutDown()
      running.clear()
    }
  }
}
