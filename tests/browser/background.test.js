import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from './support/index.js'

/** How many animation frames the app asks for while the browser shows ten. */
const countFrames = phone => phone.screen.locator('body').evaluate(async () => {
  const request = window.requestAnimationFrame.bind(window)
  const show = async count => { while (count-- > 0) await new Promise(request) }
  await show(10)
  let asked = 0
  window.requestAnimationFrame = draw => {
    asked++
    return request(draw)
  }
  await show(10)
  window.requestAnimationFrame = request
  return asked
})

test('a locked phone asks for no animation frames, and its timer is right again once unlocked', async t => {
  const { phones: [ana], run } = await openSimulator(t, { phones: 2, speed: 0, options: { codec: 'blank' } })
  await run(({ world, band }) => band.gatherBand(world))
  await ana.tap('Record')
  await run(({ world }) => world.run(3000))
  await ana.screen.getByRole('timer').filter({ hasText: '00:01' }).waitFor()
  assert.ok(await countFrames(ana) >= 10)

  await run(({ world }) => {
    world.phones[0].lock()
    return world.run(5000)
  })
  assert.equal(await countFrames(ana), 0)

  await run(({ world }) => {
    world.phones[0].unlock()
    return world.run(100)
  })
  await ana.screen.getByRole('timer').filter({ hasText: '00:06' }).waitFor()
})
