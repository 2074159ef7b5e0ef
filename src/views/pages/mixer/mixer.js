import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Button } from '#views/components/button'
import { IconButton } from '#views/components/icon-button'
import { Text } from '#views/components/text'
import { Transport } from '#views/components/transport'
import { Page } from '#views/layouts/page'
import { Strips } from './strips.js'

const HEAD_SCALE = 1.2
const SETTING_NAMES = { volume: 'volume', pan: 'pan', muted: 'mute', solo: 'solo' }
const CLOCK_ONLY_NOTE = 'A “Clock only” track missed the sound check, and may sit a few hundredths of a second off. Next time, turn that phone’s volume up and keep quiet for a moment in the lobby.'

function undoLabel (take, change) {
  const track = take.tracks.find(({ id }) => id === change?.trackId)
  return track ? `Undo ${track.memberName} ${Object.keys(change.before).map(name => SETTING_NAMES[name]).join(' and ')}` : 'Undo'
}

export function Mixer ({ take, saveState, lastChange, played, transport, onBack, onUndo, onSave, onRecordAnother }) {
  const styles = useStyles()
  const hasFailed = saveState === 'failed'
  const hasClockOnly = take.tracks.length > 1 && take.tracks.some(track => !track.soundChecked)

  const title = (
    <>
      <Text kind='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={HEAD_SCALE}>{take.name}</Text>
      <Text kind='tag' tone={hasFailed ? 'badInk' : 'quiet'} numberOfLines={1} maxFontSizeMultiplier={HEAD_SCALE}>
        {hasFailed ? 'Changes not saved' : 'Saves as you mix'}
      </Text>
    </>
  )
  const action = (
    <>
      <IconButton icon='undo' label={undoLabel(take, lastChange)} disabled={!lastChange} onPress={onUndo} />
      <Button kind='link' label='Save' maxFontSizeMultiplier={HEAD_SCALE} onPress={onSave} />
    </>
  )

  return (
    <Page scroll title={title} action={action} onBack={onBack} foot={<Transport durationMs={take.durationMs} played={played} {...transport} />}>
      {onRecordAnother && (
        <View style={styles.another}>
          <Button kind='link' icon='fiber-manual-record' label='Record another' onPress={onRecordAnother} />
        </View>
      )}
      <Strips take={take} played={played} />
      {hasClockOnly && <Text kind='small' tone='quiet' style={styles.note}>{CLOCK_ONLY_NOTE}</Text>}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  another: { borderBottomWidth: 1, borderColor: theme.hairline, backgroundColor: theme.panel },
  note: { padding: space.l }
}))
