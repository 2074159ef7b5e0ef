/**
 * The stack of screens that fits where this phone now is. In a room, the room is the stack's root, so that no swipe
 * or back button can slip out of it. Whatever is open above the root stays open, until a take starts.
 */
export function fitRoutes (routes, { isInside, isRecording }) {
  const name = isInside ? 'Room' : 'Home'
  const [root, ...above] = routes
  const kept = above.filter(route => !isRecording && !(isInside && route.name === 'Join'))
  if (root.name === name && kept.length === above.length) return routes
  return [root.name === name ? root : { name }, ...kept]
}
