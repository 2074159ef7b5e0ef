const CATEGORIES = ['room', 'transfer']
// An event's name, such as 'room/createTapped'. It has no digit, dot or space, so it holds no code or address.
const EVENT_NAME = /^[a-z][A-Za-z_/-]*$/
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'RewriteFrames', 'Dedupe', 'SdkInfo']
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/
const EVENT_FIELDS = ['event_id', 'timestamp', 'level', 'platform', 'environment', 'release', 'sdk']

const pick = (source = {}, fields) =>
  Object.fromEntries(fields.filter(field => field in source).map(field => [field, source[field]]))

function allowBreadcrumb ({ category, message, timestamp }) {
  return CATEGORIES.includes(category) && typeof message === 'string' && EVENT_NAME.test(message)
    ? { category, message, timestamp }
    : null
}

/**
 * A message may quote a name, an address or a path in any form, so none is sent. The stack says where it was thrown.
 */
function allowException ({ type, mechanism, stacktrace }) {
  const frames = (stacktrace?.frames ?? []).filter(({ filename }) => BUNDLE.test(filename))
  return {
    type: /^[A-Za-z]*Error$/.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: { type: 'generic', ...pick(mechanism, ['type', 'handled']) },
    stacktrace: { frames: frames.map(frame => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app'])) }
  }
}

/** Builds the report afresh from what is known to be safe, so a field that Sentry adds later stays on the phone. */
function allowEvent (event) {
  if (!event.exception?.values?.length) return null
  return {
    ...pick(event, EVENT_FIELDS),
    exception: { values: event.exception.values.map(allowException) },
    breadcrumbs: (event.breadcrumbs ?? []).map(allowBreadcrumb).filter(Boolean)
  }
}

/**
 * Reports errors to Sentry, with the room and transfer events that led to them. Without a DSN they go only to the
 * phone's log.
 */
export function createCrashReports (Sentry, dsn, version) {
  if (!dsn) return { report: error => console.error(error), breadcrumb () {} }

  Sentry.init({
    dsn,
    release: `synced-band@${version}`,
    // Sentry's native half sends its own crashes, sessions and breadcrumbs past `beforeSend`, with their messages,
    // an installation id and stack memory that may hold audio.
    // It also keeps events on disk where they should be dropped.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    integrations: defaults => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeBreadcrumb: allowBreadcrumb,
    beforeSend: allowEvent
  })

  return {
    report: error => { Sentry.captureException(error) },
    breadcrumb: (category, eventName) => Sentry.addBreadcrumb({ category, message: eventName })
  }
}
