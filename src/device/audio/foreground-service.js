const NOTIFICATION = {
  title: 'Microphone on',
  contentText: 'In a room with your band. Only takes are saved.',
  smallIconResourceName: 'ic_notification'
}

/**
 * Android's foreground service, without which a locked phone records digital silence. Only an app on screen may start
 * it, and a refusal is not reported, so it is asked for again at each return to the screen.
 */
export function createForegroundService (
  { AudioManager, RecordingNotificationManager },
  { app, crashReports, session }
) {
  let isWanted = false
  let isConfirmed = false
  let hasAskedToNotify = false

  async function show () {
    await RecordingNotificationManager.show(NOTIFICATION)
    if (hasAskedToNotify || !app.isActive()) return
    hasAskedToNotify = true
    // The service runs whatever the answer, so nothing waits for it.
    AudioManager.requestNotificationPermissions().catch(crashReports.report)
  }

  app.onForeground(() => {
    if (!isWanted) return
    show().catch(crashReports.report)
    // An app with no screen and no service is refused the audio focus too, and without that it is told of no call.
    if (!isConfirmed) session.claim('microphone').catch(crashReports.report)
  })

  return {
    start () {
      isWanted = true
      return show()
    },
    stop () {
      isWanted = isConfirmed = false
      return RecordingNotificationManager.hide()
    },
    /** Whether this buffer is the silence that Android gives in place of sound when the service did not start. */
    isCutOff (samples) {
      isConfirmed ||= app.isActive() || samples.some(sample => sample !== 0)
      return !isConfirmed
    }
  }
}
