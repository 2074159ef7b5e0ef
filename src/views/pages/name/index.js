import { useDispatch } from 'react-redux'
import { checkDisplayName, profileActions } from '#core/profile'
import { useNameDraft } from '#views/hooks'
import { NamePrompt } from './name-prompt.js'

export function NamePage () {
  const dispatch = useDispatch()
  const draft = useNameDraft({ check: checkDisplayName, onAccept: name => dispatch(profileActions.nameEntered(name)) })
  return <NamePrompt draft={draft} />
}
