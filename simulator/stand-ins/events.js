/** The part of Node's EventEmitter that the libraries' users need, for the browser too. */
export class Events {
  #listeners = new Map()

  on (name, listener) {
    this.#listeners.set(name, [...this.#listeners.get(name) ?? [], listener])
    return this
  }

  removeListener (name, listener) {
    this.#listeners.set(name, this.#listeners.get(name)?.filter(other => other !== listener))
    return this
  }

  emit (name, value) {
    for (const listener of this.#listeners.get(name) ?? []) listener(value)
  }
}
