// A file of one JSON array a line can be cut anywhere, and only loses the line that was cut.

const escape = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

/** A byte string. The line break comes first, so that a line torn by a kill does not spoil the next. */
export const toJsonLine = (kind, value) => `\n${JSON.stringify([kind, value]).replace(/[\u0080-\uffff]/g, escape)}`

function parseLine (line) {
  try {
    return JSON.parse(line)
  } catch {
    return null // torn by a kill or a full disk
  }
}

/** @returns {[kind: string, value: any][]} */
export const parseJsonLines = text => text.split('\n').filter(Boolean).map(parseLine).filter(Array.isArray)
