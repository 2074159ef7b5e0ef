import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ZEROCONF_FAKES } from './java/fakes.js'
import { runJava, skip } from './java/index.js'
import { inModules } from './support.js'

const FOLDER = 'react-native-zeroconf/android/src/main/java/com/balthazargronon/RCTZeroconf'

test('the patched zeroconf for Android', { skip }, async t => {
  const sources = ['Zeroconf.java', 'nsd/NsdServiceImpl.java'].map(name => inModules(FOLDER, name))
  const seen = runJava({ sources, fakes: ZEROCONF_FAKES, driver: 'ZeroconfDriver' })

  await t.test('reports a service that had to wait its turn, without looking up its host\'s name', () => {
    assert.match(seen.resolved, /addresses=\[127\.0\.0\.1\]/)
    assert.doesNotMatch(seen.resolved, /looked-up/)
  })

  await t.test('scans again after a scan has failed, and gives the multicast lock back', () => {
    assert.deepEqual([seen.scansAfterFailure, seen.locksAfterStop], ['true', '0'])
  })

  await t.test('pauses between tries at a blocked resolve, and gives up in the end or with the scan', () => {
    assert.ok(seen.triesWhileBlocked <= 50, seen.triesWhileBlocked)
    assert.ok(seen.waitedMs >= 2000, seen.waitedMs)
    assert.equal(seen.triesAfterStop, '1')
  })
})
