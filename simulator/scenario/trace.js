const DELAY = /^\+?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i
// A spreadsheet's #N/A or #DIV/0! is a bad cell, not a comment.
const COMMENT = /#(?!N\/A|[A-Z/0]+[!?]).*/
const COMMA_OUTSIDE_QUOTES = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/
const SEPARATORS = [/[;\t|]/, COMMA_OUTSIDE_QUOTES]
const COLUMNS = ['up', 'down']

/** Where commas do not part the cells, a spreadsheet may use them as decimal marks. */
function cellsOf (line) {
  const cells = line.split(SEPARATORS.find(separator => separator.test(line.trim())) ?? /\s+/)
  return cells.map(cell => cell.trim().replace(/^"(.*)"$/, '$1').trim().replace(',', '.')).filter(Boolean)
}

/** The places of the two columns, if this line is a header that names them. */
function namedColumns (cells) {
  const places = COLUMNS.map(name => cells.findIndex(cell => cell.toLowerCase().startsWith(name)))
  return places.includes(-1) ? null : { places, count: cells.length }
}

/**
 * Reads `upMs,downMs` lines into pairs. Empty lines, `#` comments and any title above the numbers are passed
 * over, and a header may put the two columns in any place among others.
 */
export function parseTrace (text) {
  const pairs = []
  let columns = { places: [0, 1], count: 2 }

  for (const [at, line] of text.split(/\r\n|\r|\n/).entries()) {
    const cells = cellsOf(line.replace(COMMENT, ''))
    if (cells.length === 0) continue
    const header = namedColumns(cells)
    const pair = columns.places.map(place => cells[place])

    if (header) {
      columns = header
    } else if (cells.length === columns.count && pair.every(cell => DELAY.test(cell))) {
      pairs.push(pair.map(Number))
    } else if (pairs.length > 0 || pair.some(cell => /^[-+]?[\d.]+$/.test(cell))) {
      throw new Error(`line ${at + 1} must be two delays in ms, as in "1.5,2.25"; it is "${line.slice(0, 60)}"`)
    }
  }

  if (pairs.length === 0) throw new Error('it has no "upMs,downMs" lines')
  return pairs
}
