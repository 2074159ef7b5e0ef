import { View } from 'react-native'
import { estimateExportBytes, formatMegabytes } from '#core/export'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { FormatPicker } from '#views/components/format-picker'
import { Heading } from '#views/components/heading'
import { Mark } from '#views/components/mark'
import { SOME_DAMAGE, describeSilence, panLabel } from '#views/components/strip'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { Page } from '#views/layouts/page'
import { JobFoot } from './job-foot.js'

function silenceWarning (rows) {
  const silent = rows.filter(row => row.silentBecause)
  const soloed = rows.filter(row => row.solo).map(row => row.displayName)
  if (silent.length === 0) return null
  const some = `${silent.length} of ${rows.length} tracks ${silent.length === 1 ? 'is' : 'are'} silent`
  return {
    text: silent.length === rows.length ? 'Every track is silent' : some,
    detail: soloed.length > 0 ? `Solo is on for ${soloed.join(', ')}.` : null
  }
}

function TrackRow ({ deviceId, displayName, volume, pan, silentBecause, damage }) {
  const styles = useStyles()
  const note = describeSilence(silentBecause) ?? (damage && SOME_DAMAGE)
  const setting = silentBecause ? 'Silent' : `${Math.round(volume * 100)}% ${panLabel(Math.round(pan * 100))}`
  return (
    <View accessible style={styles.row}>
      <Mark id={deviceId} size={28} />
      <View style={styles.words}>
        <Text tone={silentBecause ? 'quiet' : 'text'}>{displayName}</Text>
        {note && <Text kind='tag' tone='badInk'>{note}</Text>}
      </View>
      <Text kind='mono' tone='quiet' maxFontSizeMultiplier={1.4}>{setting}</Text>
    </View>
  )
}

export function Export ({ take, rows, format, job, onBack, onFormat, ...actions }) {
  const styles = useStyles()
  const warning = silenceWarning(rows)
  const isRendering = job?.state === 'rendering'
  const steps = isRendering ? [] : [{ label: 'Back to the Mixer', onPress: onBack }]
  const size = formatMegabytes(estimateExportBytes(take.durationMs, format))
  const foot = <JobFoot job={job} canExport={rows.some(row => row.gain > 0)} {...actions} />
  return (
    <Page scroll title='Export' onBack={onBack} foot={foot}>
      {warning && <Banner icon='volume-off' {...warning} steps={steps} />}
      <View style={styles.take}>
        <Text kind='title' maxFontSizeMultiplier={1.6}>{take.name}</Text>
        <Text kind='small' tone='quiet'>{formatTime(take.durationMs)} · about {size}</Text>
      </View>
      <Heading>Format</Heading>
      <FormatPicker label='Format' value={format} disabled={isRendering} onChange={onFormat} />
      <Heading>Tracks</Heading>
      {rows.map(row => <TrackRow key={row.deviceId} {...row} />)}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  take: { gap: 2, paddingHorizontal: space.l, paddingTop: space.l },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: space.target,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: theme.hairline
  },
  words: { flex: 1 }
}))
