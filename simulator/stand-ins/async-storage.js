import { createDiskQueue } from '../phone/disk-queue.js'

const ANDROID_ROW_LIMIT = 2 * 2 ** 20

/** async-storage 3, which is SQLite on both systems: each call is one transaction, stored whole or not at all. */
export function createAsyncStorageStandIn (launch) {
  const { disk, os } = launch
  const enqueue = createDiskQueue(launch)
  const change = run => enqueue(run, { isChange: true })

  function get (key) {
    disk.readFault.strike(key)
    const value = disk.records.get(key) ?? null
    if (os === 'android' && value?.length > ANDROID_ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow')
    return value
  }

  const setMany = entries => change(() => {
    const values = Object.values(entries)
    if (values.some(value => typeof value !== 'string')) throw new Error('A value must be a string')
    for (const key of Object.keys(entries)) disk.writeFault.strike(key)
    if (values.join('').length > disk.freeBytes()) throw new Error('database or disk is full')
    for (const [key, value] of Object.entries(entries)) disk.records.set(key, value)
  })

  function getAllKeys () {
    disk.readFault.strike()
    return [...disk.records.keys()]
  }

  return () => ({
    setMany,
    setItem: (key, value) => setMany({ [key]: value }),
    getItem: key => enqueue(() => get(key)),
    getMany: keys => enqueue(() => Object.fromEntries(keys.map(key => [key, get(key)]))),
    removeItem: key => change(() => { disk.records.delete(key) }),
    removeMany: keys => change(() => { for (const key of keys) disk.records.delete(key) }),
    getAllKeys: () => enqueue(getAllKeys)
  })
}
