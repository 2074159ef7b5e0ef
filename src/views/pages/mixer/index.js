import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import {
  getIsPlaying, getLastChange, getLevels, getLoop, getParts, getSaveState, getSettings, mixerActions
} from '#core/mixer'
import { getRoom } from '#core/room'
import { getTake } from '#core/takes'
import { MissingTake } from '#views/components/missing-take'
import { useFrameValue, useServices } from '#views/hooks'
import { Mixer } from './mixer.js'

export function MixerPage ({ navigation, route }) {
  const { takeId } = route.params
  const dispatch = useDispatch()
  const { player } = useServices()
  const take = useSelector(state => getTake(state, takeId))
  const parts = useSelector(state => getParts(state, takeId))
  const settings = useSelector(state => getSettings(state, takeId))
  const levels = useSelector(state => getLevels(state, takeId))
  const saveState = useSelector(state => getSaveState(state, takeId))
  const lastChange = useSelector(getLastChange)
  const isPlaying = useSelector(getIsPlaying)
  const loop = useSelector(getLoop)
  const isHosting = useSelector(state => getRoom(state).phase === 'inside' && getRoom(state).isHost)
  const played = useFrameValue(() => take?.durationMs ? player.positionMs() / take.durationMs : 0)

  useEffect(() => {
    dispatch(mixerActions.opened(takeId))
    return () => { dispatch(mixerActions.closed()) }
  }, [takeId])

  if (!take) return <MissingTake onBack={() => navigation.goBack()} />

  const transport = {
    isPlaying,
    loop,
    readPositionMs: player.positionMs,
    onPlay: () => dispatch(mixerActions.playTapped()),
    onPause: () => dispatch(mixerActions.pauseTapped()),
    onSeek: positionMs => dispatch(mixerActions.seeked(positionMs)),
    onLoop: () => dispatch(mixerActions.loopTapped(player.positionMs())),
    onExport () {
      dispatch(mixerActions.pauseTapped())
      navigation.navigate('Export', { takeId })
    }
  }

  return (
    <Mixer
      take={take}
      parts={parts}
      settings={settings}
      levels={levels}
      saveState={saveState}
      lastChange={lastChange}
      played={played}
      transport={transport}
      onBack={() => navigation.goBack()}
      onUndo={() => dispatch(mixerActions.undoTapped())}
      onSave={() => dispatch(mixerActions.saveTapped())}
      onLevelling={isOn => dispatch(mixerActions.levellingSwitched(isOn))}
      onRecordAnother={isHosting ? () => navigation.popTo('Room') : null}
    />
  )
}
