import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { getDamage, getLevels, getMix, getMixLoaded, getSettings, mixerActions } from '#core/mixer'
import { describeSync } from '#core/sound-check'
import { Strip } from '#views/components/strip'
import { useServices } from '#views/hooks'

/** Connected apart from the page, since it changes on every step of a drag. */
export function Strips ({ takeId, parts, played }) {
  const dispatch = useDispatch()
  const { player } = useServices()
  const isLoaded = useSelector(state => getMixLoaded(state, takeId))
  const mix = useSelector(state => getMix(state, takeId))
  const levels = useSelector(state => getLevels(state, takeId))
  const { asCaptured, keptVolumes } = useSelector(state => getSettings(state, takeId))
  const damage = useSelector(getDamage)
  const onDrag = useCallback(change => dispatch(mixerActions.stripDragged(change)), [dispatch])
  const onChange = useCallback(change => dispatch(mixerActions.stripChanged(change)), [dispatch])

  // Faders that first showed their defaults would jump.
  if (!isLoaded) return null
  return parts.map(part => (
    <Strip
      key={part.deviceId}
      {...mix.find(strip => strip.deviceId === part.deviceId)}
      part={part}
      syncLabel={parts.length > 1 && part.tracks.length > 0 ? describeSync(part.tracks).label : null}
      levels={levels?.members[part.deviceId]}
      showsTrim={!asCaptured && !keptVolumes}
      damage={damage[part.deviceId]}
      played={played}
      readLevel={player.level}
      onDrag={onDrag}
      onChange={onChange}
    />
  ))
}
