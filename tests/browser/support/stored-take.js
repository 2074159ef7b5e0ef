import { openSimulator } from './index.js'

export async function openTake (phone, takeName) {
  await phone.relaunch()
  await phone.tap('Takes')
  await phone.text(takeName).click()
  await phone.role('slider', 'Ana volume').waitFor()
}

/** A phone in the Mixer, on a stored take in which each player holds one tone. `tones` gives their names and pitches. */
export async function openTones (t, { name = 'Jam', seconds = 4, tones, level = 0.2, ...settings }) {
  const simulator = await openSimulator(t, { phones: 1, ...settings })
  await simulator.run(async ({ world, seedTake }, { name, seconds, tones, level }) => {
    const tracks = Object.entries(tones).map(([memberName, hz]) => ({
      memberName,
      samples: new Float32Array(seconds * 48000).map((_, frame) => level * Math.sin(2 * Math.PI * hz * frame / 48000))
    }))
    await world.finish(seedTake(world.phones[0].device, { name, durationMs: seconds * 1000, tracks }))
  }, { name, seconds, tones, level })
  const [phone] = simulator.phones
  await openTake(phone, name)
  return { ...simulator, phone }
}
