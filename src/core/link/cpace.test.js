import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { fromByteString } from '#core/utils'
import { startExchange } from './cpace.js'

// The ristretto255 vectors of draft-irtf-cfrg-cpace, from testvectors.json in github.com/cfrg/draft-irtf-cfrg-cpace.
const VECTOR = {
  CI: '0b415f696e69746961746f720b425f726573706f6e646572',
  sid: '7e4b4791d6a8ef019b936c79fb7f2c57',
  ya: 'da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08',
  Ya: 'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157',
  yb: 'd2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d',
  Yb: '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258',
  ISK: 'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd' +
    '2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447',
  invalidShares: ['2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c', '00'.repeat(32)]
}
const [ADa, ADb] = ['ADa', 'ADb'].map(fromByteString)

const side = (isInitiator, changes) => startExchange({
  isInitiator,
  password: fromByteString('Password'),
  channelId: hexToBytes(VECTOR.CI),
  sessionId: hexToBytes(VECTOR.sid),
  randomBytes: hexToBytes(isInitiator ? VECTOR.ya : VECTOR.yb),
  ownData: isInitiator ? ADa : ADb,
  ...changes
})

test('both shares and the key match the published vector', () => {
  const [a, b] = [side(true), side(false)]
  assert.deepEqual([a.share, b.share].map(bytesToHex), [VECTOR.Ya, VECTOR.Yb])
  assert.deepEqual([a.finish(b.share, ADb), b.finish(a.share, ADa)].map(bytesToHex), [VECTOR.ISK, VECTOR.ISK])
})

test('the published invalid shares give no key', () => {
  for (const share of VECTOR.invalidShares) assert.equal(side(true).finish(hexToBytes(share)), null)
})

test('another password or session gives the two sides different keys', () => {
  for (const changes of [{ password: fromByteString('Passwore') }, { sessionId: new Uint8Array(200) }]) {
    const [a, b] = [side(true), side(false, changes)]
    assert.notDeepEqual(a.finish(b.share, ADb), b.finish(a.share, ADa))
  }
})
