import { Platform } from 'react-native'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const KEY_DIRECTIONS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 }

/** Makes a view a slider for screen readers and keyboards. `onStep` gets 1 or -1. */
export function adjustableProps ({ label, text, min, max, value, onStep }) {
  const common = { accessible: true, 'aria-label': label, 'aria-valuetext': text }
  if (Platform.OS !== 'web') {
    // Given a range as well, a phone would read out the share of it, and call 100% of 150 "67 percent".
    const onAccessibilityAction = ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
    return { ...common, accessibilityRole: 'adjustable', accessibilityActions: ACTIONS, onAccessibilityAction }
  }
  function onKeyDown (event) {
    if (!KEY_DIRECTIONS[event.key]) return
    event.preventDefault()
    onStep(KEY_DIRECTIONS[event.key])
  }
  const range = { 'aria-valuemin': min, 'aria-valuemax': max, 'aria-valuenow': value }
  return { ...common, ...range, role: 'slider', tabIndex: 0, onKeyDown }
}
