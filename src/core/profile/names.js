import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

export const DISPLAY_NAME_LIMIT = 20
export const TAKE_NAME_LIMIT = 60

// Room for the longest emoji in every place, but not for accents stacked without end.
const BYTES_PER_CHARACTER = 40
// File systems allow 255 bytes, which must also hold an extension.
const FILE_NAME_BYTES = 200

// Control characters, broken surrogate pairs, and the overrides that would turn the text around a name backwards.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu
const LINE_BREAKS = /[\t\n\r\u2028\u2029]+/g
const INVISIBLE = /[\s\p{Default_Ignorable_Code_Point}\u2800]/gu

const byteLength = text => encodeURIComponent(text).replace(/%../g, '.').length
const visiblePart = text => text.replace(INVISIBLE, '')
const tidy = text => text.replace(LINE_BREAKS, ' ').replace(UNPRINTABLE, '').normalize('NFC').trim()
const fits = (name, limit) => byteLength(name) <= limit * BYTES_PER_CHARACTER && countGraphemes(name) <= limit

function checkName (text, limit) {
  const name = typeof text === 'string' ? tidy(text) : ''
  if (visiblePart(name) === '') return { error: 'Enter a name' }
  return fits(name, limit) ? { name } : { error: `Use ${limit} characters or fewer` }
}

/** @returns {{ name: string } | { error: string }} */
export const checkDisplayName = text => checkName(text, DISPLAY_NAME_LIMIT)

/** @returns {{ name: string } | { error: string }} */
export const checkTakeName = text => checkName(text, TAKE_NAME_LIMIT)

/** Drops whole characters from the end until the text is short enough. */
function shorten (text, isShortEnough) {
  const characters = [...splitGraphemes(text)]
  while (characters.length > 0 && !isShortEnough(characters.join(''))) characters.pop()
  return characters.join('').trimEnd()
}

/** What two names share when a reader would take one for the other. */
const likeness = name =>
  name
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()

/** The name itself if it is free, else the first free of "name (2)", "name (3)" and so on, within the limit. */
export function uniqueName (name, takenNames, limit) {
  const taken = new Set(takenNames.map(likeness))
  let candidate = name
  for (let count = 2; taken.has(likeness(candidate)); count++) {
    const suffix = ` (${count})`
    candidate = shorten(name, base => fits(base + suffix, limit)) + suffix
  }
  return candidate
}

/** A name, without an extension, that every file system and share target accepts. */
export function safeFileName (name) {
  const plain = tidy(name).replace(/[/\\|]/g, '-').replace(/[:*?"<>#%\s]+/g, ' ').replace(/^[ .-]+/, '')
  const short = shorten(plain, text => byteLength(text) <= FILE_NAME_BYTES).replace(/[ .]+$/, '')
  if (visiblePart(short) === '') return 'Take'
  const isWindowsDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(short)
  return isWindowsDevice ? `Take ${short}` : short
}
