// What a band does on the screens.

export async function enterName (phone, name) {
  await phone.type('Your name', name)
  await phone.tap('Continue')
}

/** Returns the code that the host's screen shows. */
export async function createRoom (host, button = 'Create room') {
  await host.tap(button)
  return host.screen.getByText(/^\d{4}$/).textContent()
}

export async function tapCode (phone, code) {
  for (const digit of code) await phone.tap(digit)
}

export async function joinRoom (phone, code) {
  await phone.tap('Join room')
  await tapCode(phone, code)
}

/** A person's row in the lobby, the recording or the gathering. */
export const rowOf = (phone, name) => phone.screen.getByTestId(`row of ${name}`)

export const seesInRow = (phone, name, text) => rowOf(phone, name).getByText(text, { exact: true }).waitFor()

/** From the Mixer. */
export async function exportWav (phone) {
  await phone.tap('Export')
  await phone.screen.getByRole('radio', { name: 'WAV' }).click()
  await phone.tap('Export and share')
}

/** Taps a control, and after `between()` taps the same place, whatever lies there by then. */
export async function tapTwice (page, control, between) {
  await control.hover()
  const { x, y, width, height } = await control.boundingBox()
  // A busy computer must not turn the double tap into two slow ones.
  const frame = await (await control.elementHandle()).ownerFrame()
  await frame.evaluate(() => {
    const { setTimeout } = window
    window.setTimeout = (run, ms, ...rest) => setTimeout(run, ms > 700 ? 5 * ms : ms, ...rest)
  })
  await page.mouse.click(x + width / 2, y + height / 2)
  await between()
  await page.mouse.click(x + width / 2, y + height / 2)
}
