import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { exportActions, getExportJob } from '#core/export'
import { getDamage, getMix, getParts } from '#core/mixer'
import { getProfile } from '#core/profile'
import { getTake } from '#core/takes'
import { MissingTake } from '#views/components/missing-take'
import { Export } from './export.js'

export function ExportPage ({ navigation, route }) {
  const { takeId } = route.params
  const dispatch = useDispatch()
  const take = useSelector(state => getTake(state, takeId))
  const mix = useSelector(state => getMix(state, takeId))
  const parts = useSelector(state => getParts(state, takeId))
  const damageHeard = useSelector(getDamage)
  const job = useSelector(getExportJob)
  const [format, setFormat] = useState(useSelector(getProfile).defaultFormat)
  const cancel = () => { dispatch(exportActions.cancelTapped()) }

  // A share sheet must not spring up over some other screen.
  useEffect(() => cancel, [])

  if (!take) return <MissingTake onBack={() => navigation.goBack()} />

  const shownJob = job?.takeId === takeId && job.format === format ? job : null
  const rows = parts.map((part, index) => {
    const damage = shownJob?.damage[part.deviceId] ?? damageHeard[part.deviceId]
    const silentBecause = mix[index].silentBecause ?? (damage === 'all' ? 'unreadable' : null)
    return { ...mix[index], displayName: part.displayName, damage, silentBecause }
  })

  return (
    <Export
      take={take}
      rows={rows}
      format={format}
      job={shownJob}
      onBack={() => navigation.goBack()}
      onFormat={setFormat}
      onExport={() => dispatch(exportActions.exportTapped({ takeId, format }))}
      onShare={() => dispatch(exportActions.shareTapped())}
      onCancel={cancel}
    />
  )
}
