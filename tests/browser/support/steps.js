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
