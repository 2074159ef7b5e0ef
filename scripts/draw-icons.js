// Draws the app's icon into ios/ and android/: three tracks whose peaks line up. Run it after changing the drawing.
import { execFileSync } from 'node:child_process'
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { fileURLToPath } from 'node:url'

const ACCENT = '#FF492F'
const IOS = 'ios/SyncedBand/Images.xcassets'
const ANDROID = 'android/app/src/main/res'
const ANDROID_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }
const OVERSAMPLING = 4

// In the units of an adaptive icon: 108 across, of which the middle 72 show.
const SHOWN = 72
const BAR_WIDTH = 3.6
const TRACKS = [[3.6, 7, 13, 5, 3.6], [3.6, 5, 8, 13, 9, 6, 3.6], [3.6, 5, 13, 8, 3.6]]
const bars = TRACKS.flatMap((heights, row) => heights.map((height, column) => ({
  x: 6.4 * (column - (heights.length - 1) / 2), y: 15.6 * (row - 1), height
})))

const isOnBar = (x, y) => bars.some(bar => Math.abs(x - bar.x) < BAR_WIDTH / 2 && Math.abs(y - bar.y) < bar.height / 2)

function write (path, content) {
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url))
  mkdirSync(dirname(file), { recursive: true })
  writeFileSync(file, content)
}

/** A square icon has no alpha channel, which the App Store refuses. */
function drawPng (pixels, shape) {
  const size = pixels * OVERSAMPLING
  const accent = [...Buffer.from(ACCENT.slice(1), 'hex')]
  const image = Buffer.alloc(size * size * 4)
  for (let i = 0; i < size * size; i++) {
    const [x, y] = [i % size, Math.floor(i / size)].map(at => ((at + 0.5) / size - 0.5) * SHOWN)
    image.set(
      [...isOnBar(x, y) ? [255, 255, 255] : accent, shape === 'square' || Math.hypot(x, y) < SHOWN / 2 ? 255 : 0],
      i * 4
    )
  }
  return execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      '-f',
      'rawvideo',
      '-pix_fmt',
      'rgba',
      '-s',
      `${size}x${size}`,
      '-i',
      '-',
      '-vf',
      `scale=${pixels}:-1:flags=area+full_chroma_inp+full_chroma_int`,
      '-pix_fmt',
      shape === 'square' ? 'rgb24' : 'rgba',
      '-c:v',
      'png',
      '-f',
      'image2pipe',
      '-'
    ],
    { input: image }
  )
}

function writeImageSet (folder, shape, slots) {
  const images = slots.map(({ points, scale, ...slot }) => {
    const filename = `${points * scale}.png`
    write(`${IOS}/${folder}/${filename}`, drawPng(points * scale, shape))
    return { ...slot, scale: `${scale}x`, filename }
  })
  write(
    `${IOS}/${folder}/Contents.json`,
    JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2) + '\n'
  )
}

function writeVector (name, dp, units) {
  const round = number => Number(number.toFixed(2))
  const path = bars.map(
    ({ x, y, height }) =>
      `M${round(units / 2 + x - BAR_WIDTH / 2)},${round(units / 2 + y - height / 2)}h${BAR_WIDTH}v${height}h-${BAR_WIDTH}z`
  )
  write(
    `${ANDROID}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${units}" android:viewportHeight="${units}">
    <path android:fillColor="#FFFFFF" android:pathData="${path.join(' ')}" />
</vector>
`)
}

const iconSlot = (idiom, points, scale) => ({ idiom, size: `${points}x${points}`, points, scale })
writeImageSet('AppIcon.appiconset', 'square', [
  ...[20, 29, 40, 60].flatMap(points => [2, 3].map(scale => iconSlot('iphone', points, scale))),
  iconSlot('ios-marketing', 1024, 1)
])
writeImageSet('LaunchMark.imageset', 'round', [2, 3].map(scale => ({ idiom: 'universal', points: 120, scale })))

for (const [density, pixels] of Object.entries(ANDROID_PIXELS)) {
  write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, drawPng(pixels, 'round'))
}
writeVector('ic_launcher_foreground', 108, 108)
writeVector('ic_notification', 24, 48)
