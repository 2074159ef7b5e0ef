import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { checkCode } from '#core/profile'
import { getRoom, roomActions } from '#core/room'
import { useDevice } from '#views/hooks'
import { CODE_LENGTH } from './code-slots.js'
import { Join } from './join.js'

export function JoinPage ({ navigation }) {
  const dispatch = useDispatch()
  const { clipboard } = useDevice()
  const { phase, problem } = useSelector(getRoom)
  const [digits, setDigits] = useState('')
  const cancel = () => dispatch(roomActions.attemptCancelled())

  useEffect(() => {
    dispatch(roomActions.joinTapped())
    return () => { cancel() }
  }, [])

  function change (next) {
    setDigits(next)
    if (next.length === CODE_LENGTH) dispatch(roomActions.codeEntered(next))
    else if (digits.length === CODE_LENGTH || problem?.code === 'bad_code') cancel()
  }

  async function paste () {
    const text = await clipboard.read()
    setDigits(current => checkCode(text).code ?? current)
    dispatch(roomActions.codeEntered(text))
  }

  return (
    <Join
      digits={digits}
      problem={problem}
      isJoining={phase === 'joining'}
      // A digit after a whole code begins the next one.
      onDigit={digit => change(digits.length === CODE_LENGTH ? digit : digits + digit)}
      onErase={() => change(digits.slice(0, -1))}
      onPaste={paste}
      onSubmit={() => change(digits)}
      onCancel={cancel}
      onStep={dispatch}
      onBack={() => navigation.goBack()}
    />
  )
}
