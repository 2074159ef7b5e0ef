import assert from 'node:assert/strict'
import { test } from 'node:test'
import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'
import { createManualClock } from '../../../tests/support/manual-clock.js'
import { getDialog, getNotice, noticeActions, noticesReducer, noticesSagas } from './index.js'

/** The notices beside one more piece of state, `place`, which stands for any cause. */
function openStore () {
  const clock = createManualClock()
  const sagas = createSagaMiddleware({ context: { device: { clock, storage: { get: async () => null } } } })
  const place = (state = 'lobby', action) => action.type === 'moved' ? action.to : state
  const store = configureStore({ reducer: { notices: noticesReducer, place }, middleware: () => [sagas] })
  for (const saga of noticesSagas) sagas.run(saga)
  async function pass (ms) {
    clock.pass(ms)
    await new Promise(resolve => setImmediate(resolve))
  }
  return { ...store, pass, title: () => getDialog(store.getState())?.title, text: () => getNotice(store.getState())?.text }
}

const moved = to => ({ type: 'moved', to })
const inLobby = { showWhile: state => state.place === 'lobby' }
const question = (title, to) => ({ title, choices: [{ label: 'Go', action: moved(to) }] })

test('a dialog goes with its cause, also from the queue, and the next one gets its own answer', () => {
  const { dispatch, getState, title } = openStore()
  dispatch(noticeActions.dialogRaised(question('Leave?', 'home'), inLobby))
  dispatch(noticeActions.dialogRaised(question('Delete?', 'takes')))
  dispatch(noticeActions.dialogRaised(question('Remove?', 'home'), inLobby))
  dispatch(moved('take'))
  assert.equal(title(), 'Delete?')
  dispatch(noticeActions.dialogAnswered(0))
  assert.deepEqual([title(), getState().place], [undefined, 'takes'])
})

test('a message whose cause has ended already never shows', () => {
  const { dispatch, title, text } = openStore()
  dispatch(moved('home'))
  dispatch(noticeActions.dialogRaised(question('Leave?', 'home'), inLobby))
  dispatch(noticeActions.noticeRaised({ text: 'Slow Wi-Fi' }, inLobby))
  assert.deepEqual([title(), text()], [undefined, undefined])
})

test('a sticky notice outlasts time and passing notices, until it is dismissed or its cause ends', async () => {
  const { dispatch, pass, text } = openStore()
  for (const end of [noticeActions.noticeCleared(), moved('take')]) {
    dispatch(noticeActions.noticeRaised({ text: 'Removed', isSticky: true }, inLobby))
    dispatch(noticeActions.noticeRaised({ text: 'Saved' }))
    assert.equal(text(), 'Saved')
    await pass(3_600_000)
    assert.equal(text(), 'Removed')
    dispatch(end)
    assert.equal(text(), undefined)
  }
})
