import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function launchChromium () {
  const onPath = NAMES.flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
  const executablePath = process.env.CHROMIUM || onPath.find(existsSync)
  if (!executablePath) throw new Error('The browser tests need chromium on PATH, or its path in CHROMIUM')
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'] })
}
