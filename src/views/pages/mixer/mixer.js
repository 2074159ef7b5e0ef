import { View } from 'react-native'
import { describeSync } from '#core/sound-check'
import { makeStyles, space } from '#styles'
import { Button } from '#views/components/button'
import { IconButton } from '#views/components/icon-button'
import { Text } from '#views/components/text'
import { Title } from '#views/components/title'
import { Transport } from '#views/components/transport'
import { Page } from '#views/layouts/page'
import { LevelSwitch } from './level-switch.js'
import { Strips } from './strips.js'

const HEAD_SCALE = 1.2
const SETTING_NAMES = { volume: 'volume', pan: 'pan', muted: 'mute', solo: 'solo' }
const CLIPPED_ADVICE = 'A clipped track was too loud for its phone, and may sound rough. ' +
  'Next time, move that phone further from the instrument.'

function undoLabel (parts, change) {
  const part = parts.find(({ deviceId }) => deviceId === change?.deviceId)
  if (!part) return 'Undo'
  return `Undo ${part.displayName} ${Object.keys(change.before).map(name => SETTING_NAMES[name]).join(' and ')}`
}

/** What the strips' labels mean, and what to do next time. */
function adviceFor (parts, levels) {
  const recorded = parts.filter(part => part.tracks.length > 0)
  const onSync = parts.length > 1 ? recorded.map(part => describeSync(part.tracks).advice) : []
  const isClipped = recorded.some(part => levels?.members[part.deviceId]?.isClipped)
  return [...new Set([...onSync, isClipped && CLIPPED_ADVICE].filter(Boolean))]
}

export function Mixer ({ take, parts, settings, levels, saveState, lastChange, played, transport, ...actions }) {
  const { onBack, onUndo, onSave, onLevelling, onRecordAnother } = actions
  const styles = useStyles()
  const hasFailed = saveState === 'failed'

  const title = (
    <>
      <Title kind='title' role='heading' maxFontSizeMultiplier={HEAD_SCALE}>{take.name}</Title>
      <Text kind='tag' tone={hasFailed ? 'badInk' : 'quiet'} numberOfLines={1} maxFontSizeMultiplier={HEAD_SCALE}>
        {hasFailed ? 'Changes not saved' : 'Saves as you mix'}
      </Text>
    </>
  )
  const action = (
    <>
      <IconButton icon='undo' label={undoLabel(parts, lastChange)} disabled={!lastChange} repeats onPress={onUndo} />
      <Button kind='link' label='Save' maxFontSizeMultiplier={HEAD_SCALE} onPress={onSave} />
    </>
  )
  const foot = <Transport durationMs={take.durationMs} played={played} {...transport} />

  return (
    <Page scroll title={title} action={action} onBack={onBack} foot={foot}>
      <View style={styles.tools}>
        <LevelSwitch settings={settings} levels={levels} onChange={onLevelling} />
        {onRecordAnother && (
          <Button kind='link' icon='fiber-manual-record' label='Record another' onPress={onRecordAnother} />
        )}
      </View>
      <Strips takeId={take.id} parts={parts} played={played} />
      {adviceFor(parts, levels).map(text => (
        <Text key={text} kind='small' tone='quiet' style={styles.advice}>{text}</Text>
      ))}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel
  },
  advice: { padding: space.m }
}))
