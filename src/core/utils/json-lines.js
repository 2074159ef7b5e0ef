import { toAsciiJson } from './byte-string.js'

// A file of one JSON array a line can be cut anywhere, and only loses the line that was cut.

/** A byte string. The line break comes first, so that a line torn by a kill does not spoil the next. */
export const toJsonLine = (kind, value) => `\n${toAsciiJson([kind, value])}`

function parseLine (line) {
  try {
    return JSON.parse(line)
  } catch {
    return null // torn by a kill or a full disk
  }
}

/** @returns {[kind: string, value: any][]} */
export const parseJsonLines = text => text.split('\n').filter(Boolean).map(parseLine).filter(Array.isArray)
