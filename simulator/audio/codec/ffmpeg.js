// @mediabunny/aac-encoder is FFmpeg's AAC encoder as WebAssembly, but its API sets no codec options, and with the
// defaults a slice of a track decodes differently from the whole. So its module is loaded bare, and the defaults in
// FFmpeg's own table of options are changed to those of the phones. That leans on the package's layout, which is
// why its version is pinned; the codec's tests fail if the options stop taking effect.
const OPTIONS = { aac_coder: 1 /* fast */, aac_pns: 0, aac_is: 0 }

// An AVOption, in 32-bit words: name, help, offset, type, then the default.
const TYPE_WORD = 3
const DEFAULT_WORD = 4
const HIGHEST_TYPE = 32
const STATIC_DATA_BYTES = 2 ** 21

function setDefaults ({ HEAPU8 }) {
  const words = new Int32Array(HEAPU8.buffer, 0, STATIC_DATA_BYTES / 4)
  const startsWith = (address, name) =>
    [...`${name}\0`].every((letter, at) => HEAPU8[address + at] === letter.charCodeAt(0))

  for (const [name, value] of Object.entries(OPTIONS)) {
    const option = words.findIndex((word, at) => HEAPU8[word] === name.charCodeAt(0) && startsWith(word, name) &&
      words[at + TYPE_WORD] > 0 && words[at + TYPE_WORD] < HIGHEST_TYPE)
    if (option < 0) throw new Error(`This build of the AAC encoder has no option ${name}`)
    words[option + DEFAULT_WORD] = value
  }
}

/** @param {string} source the package's Emscripten module, which is published half CommonJS and half ES module */
export async function loadFfmpeg (source) {
  const url = `data:text/javascript,${encodeURIComponent(`const exports = {};${source};export default Module`)}`
  const { default: createModule } = await import(/* @vite-ignore */ url)
  const ffmpeg = await createModule()
  setDefaults(ffmpeg)
  return ffmpeg
}
