const PAGE_BYTES = 2 ** 18

/** A file's bytes in pages, so that an hour of WAV needs no single large array and an append copies little. */
export function createStoredFile () {
  const pages = []
  let size = 0

  function pageHolding (index, length) {
    const page = pages[index]
    if (page?.length >= length) return page
    pages[index] = new Uint8Array(index > 0 ? PAGE_BYTES : Math.min(PAGE_BYTES, 2 * length))
    if (page) pages[index].set(page)
    return pages[index]
  }

  /** Gives a view of each page's share of this range, with the view's place in the range. */
  function * views (position, length) {
    for (let done = 0; done < length;) {
      const start = (position + done) % PAGE_BYTES
      const end = Math.min(PAGE_BYTES, start + length - done)
      yield [pageHolding(Math.floor((position + done) / PAGE_BYTES), end).subarray(start, end), done]
      done += end - start
    }
  }

  function write (position, bytes) {
    for (const [view, at] of views(position, bytes.length)) view.set(bytes.subarray(at, at + view.length))
    if (bytes.length > 0) size = Math.max(size, position + bytes.length)
  }

  function read (position = 0, length = size) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - position)))
    for (const [view, at] of views(position, bytes.length)) bytes.set(view, at)
    return bytes
  }

  /** What is cut off reads as zeros if the file grows over it again. */
  function truncate (length) {
    for (const [view] of views(length, size - length)) view.fill(0)
    size = Math.min(size, length)
  }

  return { write, read, truncate, size: () => size, chunks: () => Array.from(views(0, size), ([view]) => view) }
}
