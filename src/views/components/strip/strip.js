import { memo } from 'react'
import { View } from 'react-native'
import { MAX_VOLUME } from '#core/mixer'
import { makeStyles, space } from '#styles'
import { Mark } from '#views/components/mark'
import { Meter } from '#views/components/meter'
import { Slider } from '#views/components/slider'
import { Text } from '#views/components/text'
import { Waveform } from '#views/components/waveform'
import { useLargeText } from '#views/hooks'
import { Toggle } from './toggle.js'
import { SOME_DAMAGE, describeSilence, panLabel, panSpoken, trimLabel } from './words.js'

const SCALES = { volume: { min: 0, max: MAX_VOLUME * 100, detent: 100 }, pan: { min: -100, max: 100, detent: 0 } }
const FIGURE_SCALE = 1.4

/** What a strip says under its name. Why it is silent takes the sync label's place, so that a solo moves nothing. */
function Tags ({ part, syncLabel, silence, levels, showsTrim, damage }) {
  const styles = useStyles()
  const warnings = [...part.notes, levels?.isClipped && 'Clipped', damage === 'some' && SOME_DAMAGE]
  const tags = [
    [silence ?? syncLabel, damage === 'all' ? 'badInk' : silence ? 'text' : 'quiet'],
    [showsTrim && levels && damage !== 'all' && trimLabel(levels.trimDb), 'quiet'],
    ...warnings.map(warning => [warning, 'badInk'])
  ]
  return (
    <View style={styles.tags}>
      {tags.map(([text, tone], index) => text ? <Text key={index} kind='tag' tone={tone}>{text}</Text> : null)}
    </View>
  )
}

/**
 * One member's controls. Its settings come as separate props, so that a drag draws no other strip again.
 * `onDrag` and `onChange` get `{ deviceId, ...settings }`.
 */
export const Strip = memo(function Strip (props) {
  const { part, volume, pan, muted, solo, silentBecause, inputGain, levels, damage } = props
  const { played, readLevel, onDrag, onChange } = props
  const styles = useStyles()
  const isLarge = useLargeText()
  const { deviceId, displayName: name } = part
  const silence = describeSilence(damage === 'all' ? 'unreadable' : silentBecause)
  const percents = { volume: Math.round(volume * 100), pan: Math.round(pan * 100) }

  const slider = setting => ({
    scale: SCALES[setting],
    value: percents[setting],
    label: `${name} ${setting}`,
    isDimmed: silentBecause !== null,
    onDrag: percent => onDrag({ deviceId, [setting]: percent / 100, isAtDetent: percent === SCALES[setting].detent }),
    onChange: percent => onChange({ deviceId, [setting]: percent / 100 })
  })
  const waveform = <Waveform bars={levels?.bars} gain={inputGain} played={played} isDimmed={Boolean(silence)} />
  const tags = <Tags {...props} silence={silence} />

  return (
    <View role='group' aria-label={name} style={[styles.strip, solo && styles.soloed]}>
      <View style={styles.line}>
        <View style={styles.words}>
          <View style={styles.line}>
            {!isLarge && <Mark id={deviceId} size={18} />}
            <Text kind='strong' style={styles.name}>{name}</Text>
            {!isLarge && <View style={styles.waveform}>{waveform}</View>}
          </View>
          {!isLarge && tags}
        </View>
        <View style={styles.keys}>
          <Toggle text='Mute' label={`Mute ${name}`} tone='selected' isOn={muted} onChange={muted => onChange({ deviceId, muted })} />
          <Toggle text='Solo' label={`Solo ${name}`} tone='accentInk' isOn={solo} onChange={solo => onChange({ deviceId, solo })} />
        </View>
      </View>
      {isLarge && <>{tags}{waveform}</>}
      <View style={styles.line}>
        <Slider kind='fader' text={`${percents.volume}%`} style={styles.fader} {...slider('volume')}>
          <Meter height={3} read={() => readLevel(deviceId)} />
        </Slider>
        <Text aria-hidden kind='mono' maxFontSizeMultiplier={FIGURE_SCALE} style={isLarge ? styles.largeFigure : styles.figure}>
          {percents.volume}%
        </Text>
        <Slider kind='pan' text={panSpoken(percents.pan)} style={styles.pan} {...slider('pan')}>
          <Text aria-hidden kind='tag' tone='quiet' selectable={false} maxFontSizeMultiplier={1} style={styles.panFigure}>
            {percents.pan === 0 ? 'Pan' : panLabel(percents.pan)}
          </Text>
        </Slider>
      </View>
    </View>
  )
})

const useStyles = makeStyles(theme => ({
  strip: { paddingHorizontal: space.m, paddingBottom: 3, borderBottomWidth: 1, borderColor: theme.hairline },
  soloed: { backgroundColor: theme.active },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1, paddingTop: space.xs, paddingRight: space.xs },
  name: { flex: 1 },
  waveform: { width: 112 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, minHeight: 16 },
  keys: { flexDirection: 'row', gap: space.xs, alignSelf: 'flex-start' },
  fader: { flex: 1 },
  figure: { width: 36, textAlign: 'right' },
  largeFigure: { width: 50, textAlign: 'right' },
  pan: { width: 92, marginLeft: space.xs },
  panFigure: { textAlign: 'center', marginBottom: -2 }
}))
