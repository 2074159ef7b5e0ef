// Each script's digits run in order from its zero: Latin, Arabic-Indic, Persian, Devanagari, Bengali, Thai.
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50]
// Chat apps wrap numbers in invisible direction marks.
const SEPARATORS = /[\s\p{Pd}\p{Default_Ignorable_Code_Point}]/gu

function toLatinDigit (character) {
  const point = character.codePointAt(0)
  const zero = ZEROS.find(zero => point >= zero && point <= zero + 9)
  return zero === undefined ? character : String(point - zero)
}

/**
 * Takes a code alone, however it is spaced, or a sentence whose only digits are one code.
 * @returns {{ code: string } | { error: string }}
 */
export function checkCode (text) {
  const plain =
    typeof text === 'string' ? Array.from(text.normalize('NFKC').replace(SEPARATORS, ''), toLatinDigit).join('') : ''
  const [, code] = /^\D*(\d{4})\D*$/.exec(plain) ?? []
  return code ? { code } : { error: 'Enter the 4-digit code' }
}
