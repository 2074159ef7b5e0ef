import { useState } from 'react'

/** A name being typed. `check` is one of the profile's validators, and `onAccept` gets the name once it passes. */
export function useNameDraft ({ initial = '', check, onAccept, onChange }) {
  const [text, setText] = useState(initial)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const { name, error } = check(text)
  const submitTo = accept => name ? accept(name) : setWasSubmitted(true)
  return {
    text,
    isEdited: text !== initial,
    // An empty field is no mistake until it is submitted.
    error: wasSubmitted || text.trim() ? error : undefined,
    submitTo,
    handleSubmit: () => submitTo(onAccept),
    handleChange (typed) {
      setText(typed)
      onChange?.(typed)
    }
  }
}
