// Holds the audio that the phones can play against the audio that they owe.
import { getTakes } from '#core/takes'
import { marksOnDisk, readTake, spansOfMarks } from './audio.js'
import { placeableTimes } from './clocks.js'
import { closingsThatForget, owedAudio } from './owed.js'
import { MAX_LATENCY_MS } from './plan.js'
import { intersect, showMs, showSpans, subtract, totalMs, union } from './spans.js'

/** A packet lasts 21 ms, and a latency that nothing measured moves an edge about as far. */
const SHORTEST_LOSS_MS = 60
/** How far from the other tracks one may lie, by its label. Its microphone's latency may be unmeasured. */
const MAX_ERROR_MS = { fitted: MAX_LATENCY_MS + 10, rough: 250 }
const MAX_START_ERROR_MS = 100

const EXPECTED_ERRORS = {
  'failing reads': /Input\/output error/,
  'failing writes': /Input\/output error/,
  'broken encoder': /The encoder failed/,
  'full disk': /No space left|disk is full|ENOENT/,
  'damaged record': /^(?!TypeError|ReferenceError|RangeError)/,
  'power cut': /^(?!TypeError|ReferenceError|RangeError)/
}

const audible = spans => spans.filter(([from, to]) => to - from >= SHORTEST_LOSS_MS)
const offsetOf = mark => mark.roomMs - mark.takeMs
const median = values => values.sort((a, b) => a - b)[values.length >> 1]

/** The take's tracks on this phone, with only the marks that the Mixer reaches. One that is not placed counts whole. */
async function playableTracks (world, phone, takeId) {
  const take = getTakes(phone.state()).find(take => take.id === takeId)
  const tracks = take ? await readTake(world, phone, take) : []
  const isReached = mark => mark.takeMs >= 0 && mark.takeMs <= take.durationMs
  return tracks.map(track => track.timing === 'none' ? track : { ...track, marks: track.marks.filter(isReached) })
}

/**
 * The host must play the take. Only if it died before its disk would store any of it, and it has no such take, has it
 * "left" as the specification has it: each member must then be able to play its own track.
 */
async function tracksToJudge ({ world, log }, take) {
  const [host, ...members] = world.phones
  if (take.isDeleted) return []
  const isForgotten = closingsThatForget(log, take).length > 0 && !getTakes(host.state()).some(({ id }) => id === take.id)
  if (!isForgotten) return playableTracks(world, host, take.id)
  const tracks = []
  for (const member of members) {
    for (const track of await playableTracks(world, member, take.id)) tracks.push({ ...track, part: member.index })
  }
  return tracks
}

function judgePlacing ({ log, fail, counts }, take, tracks) {
  const placed = tracks.filter(track => track.timing !== 'none' && track.marks.length > 0)
  const fittedOffsets = placed.filter(track => track.timing === 'fitted').flatMap(track => track.marks.map(offsetOf))
  const zeroMs = median(fittedOffsets) ?? take.startMs
  if (Math.abs(zeroMs - take.startMs) > MAX_START_ERROR_MS) {
    fail('misplaced', take, `it starts ${showMs(zeroMs - take.startMs)} s from the end of its countdown`)
  }
  for (const { timing, marks } of placed) {
    const errorOf = mark => Math.abs(offsetOf(mark) - zeroMs)
    const worst = marks.reduce((worst, mark) => errorOf(mark) > errorOf(worst) ? mark : worst)
    const key = timing === 'fitted' ? 'worstFittedMs' : 'worstRoughMs'
    counts[key] = Math.max(counts[key], errorOf(worst))
    if (errorOf(worst) <= MAX_ERROR_MS[timing]) continue
    const where = showSpans(spansOfMarks(marks.filter(mark => errorOf(mark) > MAX_ERROR_MS[timing]), worst.phone))
    const lateMs = (zeroMs - offsetOf(worst)).toFixed(0)
    fail('misplaced', take, `${log.nameOf(worst.phone)}'s ${timing} audio of ${where} plays ${lateMs} ms late`)
  }
}

/** Each strip holds one phone's audio, and nothing plays twice. */
function judgeStrips ({ log, fail }, take, tracks) {
  for (const { error } of tracks) if (error) fail('unreadable', take, error.message)
  for (const part of new Set(tracks.map(track => track.part))) {
    const phones = new Set(
      tracks.filter(track => track.part === part).flatMap(({ marks }) => marks.map(mark => mark.phone))
    )
    if (phones.size > 1) fail('misplaced', take, `one strip holds ${[...phones].map(log.nameOf).join(' and ')}`)
  }
  for (let phone = 0; phone < log.phoneCount; phone++) {
    const spans = tracks.map(({ marks }) => spansOfMarks(marks, phone))
    const twice = audible(union(...spans.map((own, index) => intersect(own, spans.slice(0, index).flat()))))
    if (twice.length > 0) fail('misplaced', take, `${log.nameOf(phone)}'s audio of ${showSpans(twice)} plays twice`)
  }
}

function judgeKeeping ({ removals, fail, counts }, take, { name, index }, { owed, tracks, onDisks }) {
  for (const { atMs, lastCopy } of removals.filter(removal => removal.phone === index)) {
    const gone = audible(intersect(owed, lastCopy))
    if (gone.length > 0) {
      fail('deleted', take, `at ${showMs(atMs)} s ${name} removed the only copy of ${showSpans(gone)}`)
    }
  }
  if (take.isDeleted) return

  counts.owedMs += totalMs(owed)
  const missing = audible(subtract(owed, ...tracks.map(({ marks }) => spansOfMarks(marks, index))))
  const [stranded, lost] = [intersect(missing, onDisks), subtract(missing, onDisks)].map(audible)
  if (lost.length > 0) fail('lost', take, `${name}'s audio of ${showSpans(lost)} is on no disk`)
  if (stranded.length > 0) {
    fail('missing', take, `${name}'s audio of ${showSpans(stranded)} is on a disk, but the host cannot play it`)
  }
}

function judgeUnplaced ({ log, fail, counts }, take, tracks, owed) {
  const unplaced = tracks.filter(track => track.timing === 'none' && track.marks.length > 0)
  const placeable = unplaced.length > 0 && placeableTimes(log, take, owed)
  for (const { marks } of unplaced) {
    const [{ phone }] = marks
    const needless = audible(intersect(intersect(spansOfMarks(marks, phone), owed[phone]), placeable[phone]))
    if (needless.length === 0) counts.unplaced++
    else fail('unplaced', take, `${log.nameOf(phone)}'s audio of ${showSpans(needless)} could be placed, and is not`)
  }
}

async function judgeTake (court, take, allMarks) {
  const { world, log, removals, counts } = court
  const tracks = await tracksToJudge(court, take)
  const owed = []
  for (const phone of world.phones) {
    const onDisks = spansOfMarks(allMarks, phone.index)
    const removed = removals.filter(removal => removal.phone === phone.index).map(removal => removal.spans)
    // A phone that missed the last take's Stop records on into this one, which says nothing of what it knew.
    const firstHeardMs = union(onDisks, ...removed).find(([from]) => from > take.recordMs)?.[0]
    owed.push(owedAudio(log, take, phone.index, firstHeardMs))
    judgeKeeping(court, take, phone, { owed: owed.at(-1), tracks, onDisks })
  }
  counts.takes++
  counts.tracks += tracks.length
  counts.rough += tracks.filter(track => track.timing === 'rough').length
  judgePlacing(court, take, tracks)
  judgeStrips(court, take, tracks)
  judgeUnplaced(court, take, tracks, owed)
}

const describeError = error => error.cause ? `${error} (${describeError(error.cause)})` : String(error)

/** The app should report a fault that it was dealt. Any other error is its own. */
export function judgeErrors ({ phones }, log) {
  return phones.flatMap(({ errors, index, name }) => {
    const expected = log.faultsOn(index, ...Object.keys(EXPECTED_ERRORS)).map(({ kind }) => EXPECTED_ERRORS[kind])
    const own = errors.filter(error => !expected.some(pattern => pattern.test(describeError(error))))
    const texts = own.map(
      error => `${name} reported ${describeError(error)} ${error.stack?.split('\n')[1]?.trim() ?? ''}`
    )
    return [...new Set(texts)].map(text => ({ kind: 'error', text }))
  })
}

export const NO_COUNTS = { takes: 0, tracks: 0, owedMs: 0, rough: 0, unplaced: 0, worstFittedMs: 0, worstRoughMs: 0 }

/** @returns {Promise<{ problems: { kind: string, text: string }[], counts: typeof NO_COUNTS }>} */
export async function judgeAudio ({ world, log, removals }) {
  const problems = []
  const counts = { ...NO_COUNTS }
  const fail = (kind, take, text) => problems.push({ kind, text: `take ${take.number}: ${text}` })
  const allMarks = world.phones.flatMap(phone => marksOnDisk(phone))
  for (const take of log.takes) await judgeTake({ world, log, removals, fail, counts }, take, allMarks)
  return { problems, counts }
}
