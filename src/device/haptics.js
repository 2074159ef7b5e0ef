const EFFECTS = { record: 'impactHeavy', solo: 'impactLight', detent: 'selection' }

export function createHaptics (HapticFeedback) {
  // The fallback is a buzz of about half a second, which a microphone would hear.
  return { tap: kind => HapticFeedback.trigger(EFFECTS[kind], { enableVibrateFallback: false }) }
}
