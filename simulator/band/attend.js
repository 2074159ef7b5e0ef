import { RehearsalError } from '../scenario/parse.js'

const GLANCE_MS = 250
const PATIENCE_MS = 120000

export const canBeTapped = phone => phone.isResponsive() && !phone.isLocked()

/** Runs until `isDone()`, with a `glance()` at the screens a few times a second. Gives up with `whyNot()`. */
export async function attend ({ scheduler }, { isDone, glance, whyNot, withinMs = PATIENCE_MS }) {
  const endMs = scheduler.nowMs() + withinMs
  while (!isDone()) {
    if (scheduler.nowMs() >= endMs) throw new RehearsalError(whyNot())
    glance?.()
    await scheduler.runTo(Math.min(endMs, scheduler.nowMs() + GLANCE_MS), isDone)
  }
}

/** Picks the phone up: waits for a killed or frozen app, and unlocks the screen. */
export function pickUp (world, phone) {
  return attend(world, {
    isDone: () => canBeTapped(phone),
    glance: phone.unlock,
    whyNot: () => `${phone.name}'s app does not answer`,
    withinMs: Infinity
  })
}
