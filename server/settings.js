import { isIP } from 'node:net'
import { DEFAULT_LIMITS } from './limits.js'

const DEFAULT_PORT = 8787
const DEFAULT_HOST = '127.0.0.1'

const variableFor = limit => limit.replace(/[A-Z]/g, '_$&').toUpperCase()

function readNumber (env, name, { fallback, min = 1, max = Number.MAX_SAFE_INTEGER }) {
  if (!env[name]) return fallback
  const number = /^\d+$/.test(env[name]) ? Number(env[name]) : NaN
  if (number >= min && number <= max) return number
  const range = max < Number.MAX_SAFE_INTEGER ? `${min} to ${max}` : `${min} up`
  throw new Error(`${name} must be a whole number from ${range}, not "${env[name]}"`)
}

function readProxies (text = '') {
  const proxies = text.split(',').map(proxy => proxy.trim()).filter(Boolean)
  for (const proxy of proxies) {
    const [, address, prefix = 0] = /^([^/]*)(?:\/(\d+))?$/.exec(proxy) ?? []
    if (!isIP(address) || prefix > (isIP(address) === 4 ? 32 : 128)) {
      throw new Error(`TRUSTED_PROXIES must list addresses or ranges like 10.0.0.0/8, not "${proxy}"`)
    }
  }
  return proxies
}

/** The relay's settings from environment variables. Throws an error that names the one that is wrong. */
export const readSettings = env => ({
  port: readNumber(env, 'PORT', { fallback: DEFAULT_PORT, min: 0, max: 65535 }),
  host: env.HOST || DEFAULT_HOST,
  trustedProxies: readProxies(env.TRUSTED_PROXIES),
  limits: Object.fromEntries(Object.entries(DEFAULT_LIMITS).map(([limit, fallback]) => {
    return [limit, readNumber(env, variableFor(limit), { fallback })]
  }))
})
