import { useDispatch, useSelector } from 'react-redux'
import { getNotice, noticeActions } from '#core/notices'
import { getStage } from '#core/session'
import { useAnnouncement } from '#views/hooks'
import { Notice } from './notice.js'

export function CurrentNotice () {
  const dispatch = useDispatch()
  const notice = useSelector(getNotice)
  // A screen reader's voice would be recorded into the take.
  const isRecording = useSelector(state => getStage(state) === 'recording')
  useAnnouncement(!isRecording && notice?.text)
  return notice && <Notice {...notice} onDismiss={() => dispatch(noticeActions.noticeCleared())} />
}
