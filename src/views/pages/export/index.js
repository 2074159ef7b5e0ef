import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { exportActions, getExportJob } from '#core/export'
import { getMix, getUnreadable } from '#core/mixer'
import { getProfile } from '#core/profile'
import { getTake } from '#core/takes'
import { MissingTake } from '#views/components/missing-take'
import { Export } from './export.js'

export function ExportPage ({ navigation, route }) {
  const { takeId } = route.params
  const dispatch = useDispatch()
  const take = useSelector(state => getTake(state, takeId))
  const mix = useSelector(state => getMix(state, takeId))
  const unreadable = useSelector(getUnreadable)
  const job = useSelector(getExportJob)
  const [format, setFormat] = useState(useSelector(getProfile).defaultFormat)
  const cancel = () => { dispatch(exportActions.cancelTapped()) }

  // A share sheet must not spring up over some other screen, and the mix may change before the next visit.
  useEffect(() => cancel, [])

  if (!take) return <MissingTake onBack={() => navigation.goBack()} />

  const rows = take.tracks.map((track, index) => {
    const isUnreadable = unreadable[track.id] || job?.unreadable.includes(track.id)
    return { track, ...mix[index], silentBecause: mix[index].silentBecause ?? (isUnreadable ? 'unreadable' : null) }
  })

  return (
    <Export
      take={take}
      rows={rows}
      format={format}
      job={job?.takeId === takeId && job.format === format ? job : null}
      onBack={() => navigation.goBack()}
      onFormat={setFormat}
      onExport={() => dispatch(exportActions.exportTapped({ takeId, format }))}
      onShare={() => dispatch(exportActions.shareTapped())}
      onCancel={cancel}
    />
  )
}
