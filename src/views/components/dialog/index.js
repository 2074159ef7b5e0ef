import { useDispatch, useSelector } from 'react-redux'
import { getDialog, noticeActions } from '#core/notices'
import { Dialog } from './dialog.js'

export function CurrentDialog () {
  const dispatch = useDispatch()
  const dialog = useSelector(getDialog)
  return (
    dialog && (
      <Dialog key={dialog.title} {...dialog} onAnswer={index => dispatch(noticeActions.dialogAnswered(index))} />
    )
  )
}
