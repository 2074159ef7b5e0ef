const DATABASE_NAME = 'synced-band'

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]))
const parse = text => JSON.parse(text ?? 'null')

/** Small JSON records, on async-storage. Reading a damaged one rejects with a SyntaxError. */
export function createStorage (createAsyncStorage) {
  const database = createAsyncStorage(DATABASE_NAME)
  return {
    get: async key => parse(await database.getItem(key)),
    set: (key, value) => database.setItem(key, JSON.stringify(value)),
    setMany: entries => database.setMany(mapValues(entries, value => JSON.stringify(value))),
    remove: keys => database.removeMany(keys),
    keys: () => database.getAllKeys()
  }
}
