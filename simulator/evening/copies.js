import { marksInFile, marksOnDisk, spansOfMarks } from './audio.js'
import { intersect, subtract, union } from './spans.js'

/** Watches the disks for the moments at which audio goes from them. */
export function watchCopies ({ phones, scheduler }, log) {
  const [host, ...members] = phones
  const onceOnHost = []
  const removals = []
  const destroyed = phones.map(() => [])

  // The host may delete a take while its receipt is on the way.
  host.disk.onRemove(path => onceOnHost.push(...marksInFile(host, path)))

  for (const member of members) {
    member.disk.onRemove(path => {
      const spans = spansOfMarks(marksInFile(member, path), member.index)
      if (spans.length === 0) return
      const elsewhere = spansOfMarks([...onceOnHost, ...marksOnDisk(host), ...marksOnDisk(member, path)], member.index)
      removals.push({ phone: member.index, atMs: scheduler.nowMs(), spans, lastCopy: subtract(spans, elsewhere) })
    })
  }

  /** Whether the host held all that a file of the member's has of its take, and so could have given a receipt. */
  function couldHaveReceipt (member, span, held) {
    const take = log.takes.findLast(take => take.recordMs <= span[0])
    const files = member.disk.paths().map(path => spansOfMarks(marksInFile(member, path), member.index))
    const source = files.find(spans => intersect(spans, [span]).length > 0) ?? []
    return subtract(intersect(source, [[take.startMs, take.stopMs]]), held).length === 0
  }

  /** A phone has no way to flush a file, so a power cut just after a receipt can destroy the only copy. */
  function followPowerCut (phone, cutPower) {
    if (phone !== host) return cutPower()
    const before = marksOnDisk(host)
    cutPower()
    const after = marksOnDisk(host)
    for (const member of members) {
      const held = spansOfMarks(before, member.index)
      const lost = subtract(held, spansOfMarks(after, member.index)).filter(span => couldHaveReceipt(member, span, held))
      destroyed[member.index] = union(destroyed[member.index], lost)
    }
  }

  return {
    followPowerCut,
    /** Each removal of a member's audio, with the spans of which it was the `lastCopy`. */
    removals,
    /** What of a member's audio a power cut took from the host when a receipt for it was rightly given or due. */
    destroyed: phone => destroyed[phone]
  }
}
