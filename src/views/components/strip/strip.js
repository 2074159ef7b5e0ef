import { memo } from 'react'
import { View } from 'react-native'
import { MAX_VOLUME } from '#core/mixer'
import { makeStyles, space } from '#styles'
import { Mark } from '#views/components/mark'
import { Meter } from '#views/components/meter'
import { Pill } from '#views/components/pill'
import { Slider } from '#views/components/slider'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { Waveform } from '#views/components/waveform'
import { useLargeText } from '#views/hooks'
import { Toggle } from './toggle.js'
import { describeSilence, panLabel, panSpoken } from './words.js'

const SCALES = { volume: { min: 0, max: MAX_VOLUME * 100, detent: 100 }, pan: { min: -100, max: 100, detent: 0 } }
const FIGURE_SCALE = 1.4

/**
 * One track's controls. Its settings come as separate props, so that a drag draws no other strip again.
 * `onDrag` and `onChange` get `{ trackId, ...settings }`.
 */
export const Strip = memo(function Strip ({ track, volume, pan, muted, solo, silentBecause, isUnreadable, bars, played, readLevel, onDrag, onChange }) {
  const styles = useStyles()
  const isLarge = useLargeText()
  const { id: trackId, memberName } = track
  const silence = describeSilence(isUnreadable ? 'unreadable' : silentBecause)
  const percents = { volume: Math.round(volume * 100), pan: Math.round(pan * 100) }
  const figure = [styles.figure, isLarge && styles.largeFigure]

  const slider = name => ({
    scale: SCALES[name],
    value: percents[name],
    isDimmed: silentBecause !== null,
    onDrag: percent => onDrag({ trackId, [name]: percent / 100, isAtDetent: percent === SCALES[name].detent }),
    onChange: percent => onChange({ trackId, [name]: percent / 100 })
  })

  return (
    <View role='group' aria-label={memberName} style={[styles.strip, solo && styles.soloed]}>
      <View style={styles.line}>
        {!isLarge && <Mark id={track.deviceId} size={28} />}
        <View style={styles.words}>
          <Text kind='strong'>{memberName}</Text>
          <Text kind='tag' tone='quiet'>{track.soundChecked ? 'Sound-checked' : 'Clock only'}</Text>
          {track.interrupted && <Text kind='tag' tone='badInk'>Interrupted at {formatTime(track.trimOffsetMs + track.durationMs)}</Text>}
        </View>
        <Toggle text='Mute' label={`Mute ${memberName}`} tone='selected' isOn={muted} onChange={muted => onChange({ trackId, muted })} />
        <Toggle text='Solo' label={`Solo ${memberName}`} tone='accentInk' isOn={solo} onChange={solo => onChange({ trackId, solo })} />
      </View>
      <View style={styles.line}>
        <View style={styles.picture}>
          <Waveform bars={bars} played={played} isDimmed={Boolean(silence)} />
          {silence && <View style={styles.over}><View style={styles.backing}><Pill label={silence} tone={isUnreadable ? 'bad' : 'quiet'} /></View></View>}
        </View>
        <Slider kind='pan' label={`${memberName} pan`} text={panSpoken(percents.pan)} style={styles.pan} {...slider('pan')}>
          <View aria-hidden style={styles.sides}>
            {['L', 'R'].map(side => <Text key={side} kind='tag' tone='quiet' selectable={false} maxFontSizeMultiplier={1}>{side}</Text>)}
          </View>
        </Slider>
        <Text aria-hidden kind='mono' tone='quiet' maxFontSizeMultiplier={FIGURE_SCALE} style={figure}>{panLabel(percents.pan)}</Text>
      </View>
      <View style={styles.line}>
        <Slider kind='fader' label={`${memberName} volume`} text={`${percents.volume}%`} style={styles.fader} {...slider('volume')}>
          <Meter height={3} read={() => readLevel(trackId)} />
        </Slider>
        <Text aria-hidden kind='mono' maxFontSizeMultiplier={FIGURE_SCALE} style={figure}>{percents.volume}%</Text>
      </View>
    </View>
  )
})

const useStyles = makeStyles(theme => ({
  strip: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.m, borderBottomWidth: 1, borderColor: theme.hairline },
  soloed: { backgroundColor: theme.active },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1, paddingVertical: space.xs },
  picture: { flex: 1 },
  over: { position: 'absolute', left: 0, right: 0, top: -space.s, bottom: -space.s, alignItems: 'center', justifyContent: 'center' },
  backing: { maxWidth: '100%', borderRadius: 999, backgroundColor: theme.ground },
  pan: { width: 96 },
  sides: { flexDirection: 'row', justifyContent: 'space-between' },
  fader: { flex: 1 },
  figure: { width: 36, textAlign: 'right' },
  largeFigure: { width: 50 }
}))
