// One phone's screen. It has a frame to itself, so its size, sheets and back button are its own.
import { createRoot } from 'react-dom/client'
import { App } from '#views/app'

const { app, onCopy } = window.frameElement.phone
const root = createRoot(document.getElementById('screen'))

root.render(<App app={app} />)
document.addEventListener('copy', () => onCopy(String(document.getSelection())))
// The app outlives its screen, and must not go on calling into it.
window.addEventListener('pagehide', () => root.unmount())
