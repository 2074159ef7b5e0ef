import { marksInFile, marksOnDisk, spansOfMarks } from './audio.js'
import { subtract } from './spans.js'

/**
 * Watches the members' disks for the moments at which audio goes from them.
 * @returns {object[]} a list that grows by each removal, with the spans of which it was the `lastCopy`
 */
export function watchRemovals ({ phones, scheduler }) {
  const [host, ...members] = phones
  const onceOnHost = []
  const removals = []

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

  return removals
}
