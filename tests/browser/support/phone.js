/** One phone on the page, as a user finds things on it: by role and by what they say. */
export function findPhone (page, index) {
  const handset = page.getByRole('region', { name: `Phone ${index + 1}`, exact: true })
  const screen = handset.frameLocator('iframe')
  const role = (role, name) => screen.getByRole(role, { name, exact: true })
  const text = wanted => screen.getByText(wanted, { exact: true }).filter({ visible: true })
  const control = name => handset.getByRole('button', { name, exact: true }).or(handset.getByLabel(name, { exact: true }))

  return {
    handset,
    screen,
    role,
    text,
    /** One of the simulator's controls under the phone. */
    control,
    tap: name => role('button', name).click(),
    type: (label, value) => role('textbox', label).fill(value),
    sees: wanted => text(wanted).first().waitFor(),
    stopsSeeing: wanted => text(wanted).first().waitFor({ state: 'detached' }),
    async relaunch () {
      await control('Relaunch').click()
      await screen.getByRole('button').first().waitFor()
    }
  }
}
