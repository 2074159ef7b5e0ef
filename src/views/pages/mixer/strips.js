import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { getMix, getMixLoaded, getUnreadable, getWaveforms, mixerActions } from '#core/mixer'
import { Strip } from '#views/components/strip'
import { useServices } from '#views/hooks'

/** Connected apart from the page, since it changes on every step of a drag. */
export function Strips ({ take, played }) {
  const dispatch = useDispatch()
  const { player } = useServices()
  const isLoaded = useSelector(state => getMixLoaded(state, take.id))
  const mix = useSelector(state => getMix(state, take.id))
  const waveforms = useSelector(getWaveforms)
  const unreadable = useSelector(getUnreadable)
  const onDrag = useCallback(change => dispatch(mixerActions.stripDragged(change)), [dispatch])
  const onChange = useCallback(change => dispatch(mixerActions.stripChanged(change)), [dispatch])

  // Faders that first showed their defaults would jump.
  if (!isLoaded) return null
  return take.tracks.map((track, index) => (
    <Strip
      key={track.id}
      {...mix[index]}
      track={track}
      bars={waveforms[track.id]}
      isUnreadable={unreadable[track.id]}
      played={played}
      readLevel={player.level}
      onDrag={onDrag}
      onChange={onChange}
    />
  ))
}
