import { memo } from 'react'
import { View } from 'react-native'
import { MAX_VOLUME } from '#core/mixer'
import { makeStyles, space } from '#styles'
import { Mark } from '#views/components/mark'
import { Meter } from '#views/components/meter'
import { Slider } from '#views/components/slider'
import { Text } from '#views/components/text'
import { Title } from '#views/components/title'
import { Waveform } from '#views/components/waveform'
import { useLargeText } from '#views/hooks'
import { Labels } from './labels.js'
import { TOGGLE_OVERHANG, Toggle } from './toggle.js'
import { panLabel, panSpoken } from './words.js'

const SCALES = { volume: { min: 0, max: MAX_VOLUME * 100, detent: 100 }, pan: { min: -100, max: 100, detent: 0 } }
const NAME_SCALE = 1.6
const FIGURE_SCALE = 1.3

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
  const isSilent = silentBecause !== null || damage === 'all'
  const percents = { volume: Math.round(volume * 100), pan: Math.round(pan * 100) }

  const change = setting => value => onChange({ deviceId, [setting]: value })
  const slider = setting => ({
    scale: SCALES[setting],
    value: percents[setting],
    label: `${name} ${setting}`,
    isDimmed: isSilent,
    onDrag: percent => onDrag({ deviceId, [setting]: percent / 100, isAtDetent: percent === SCALES[setting].detent }),
    onChange: percent => onChange({ deviceId, [setting]: percent / 100 })
  })
  const waveform = <Waveform bars={levels?.bars} gain={inputGain} played={played} isDimmed={isSilent} />

  return (
    <View role='group' aria-label={name} style={[styles.strip, solo && styles.soloed]}>
      <View style={styles.head}>
        <View style={styles.member}>
          {!isLarge && <Mark id={deviceId} size={18} />}
          <Title kind='strong' maxFontSizeMultiplier={NAME_SCALE} style={styles.name}>{name}</Title>
          {!isLarge && <View style={styles.waveform}>{waveform}</View>}
        </View>
        <Toggle text='Mute' label={`Mute ${name}`} tone='selected' isOn={muted} onChange={change('muted')} />
        <Toggle text='Solo' label={`Solo ${name}`} tone='accentInk' isOn={solo} onChange={change('solo')} />
      </View>
      <Labels {...props} />
      {isLarge && waveform}
      <View style={styles.sliders}>
        <Slider kind='fader' text={`${percents.volume}%`} style={styles.fader} {...slider('volume')}>
          <Meter height={3} hasGroove={false} read={() => readLevel(deviceId)} />
        </Slider>
        {/* Padded to a steady width, or the fader would change its length under the finger. */}
        <Text aria-hidden kind='mono' maxFontSizeMultiplier={FIGURE_SCALE}>
          {`${percents.volume}%`.padStart(4, '\u00a0')}
        </Text>
        <Slider kind='pan' text={panSpoken(percents.pan)} style={styles.pan} {...slider('pan')}>
          <Text aria-hidden kind='tag' tone='quiet' selectable={false} maxFontSizeMultiplier={1} style={styles.centred}>
            {percents.pan === 0 ? 'Pan' : panLabel(percents.pan)}
          </Text>
        </Slider>
      </View>
    </View>
  )
})

const useStyles = makeStyles(theme => ({
  strip: { paddingHorizontal: space.m, paddingBottom: 2, borderBottomWidth: 1, borderColor: theme.hairline },
  soloed: { backgroundColor: theme.active },
  // The keys' targets reach down over the labels, so that four strips fit a small phone.
  head: { flexDirection: 'row', gap: space.xs, marginBottom: -TOGGLE_OVERHANG, zIndex: 1 },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: 6,
    paddingRight: space.xs,
    paddingBottom: TOGGLE_OVERHANG
  },
  name: { minWidth: 64, flexShrink: 1 },
  waveform: { flexGrow: 1, flexBasis: 56 },
  sliders: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fader: { flex: 1 },
  pan: { width: 92, marginLeft: space.xs },
  centred: { textAlign: 'center' }
}))
