import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'
import { createClockServices } from '#core/clock'
import { createInputServices } from '#core/input'
import { createMixerServices } from '#core/mixer'
import { createMusicServices } from '#core/music'
import { createRecordingServices } from '#core/recording'
import { createRoomServices } from '#core/room'
import { createSoundCheckServices } from '#core/sound-check'
import { createTakesServices } from '#core/takes'
import { createTransferServices } from '#core/transfer'
import { linkMessages } from './link-messages.js'
import { reducers } from './reducers.js'
import { rootSaga } from './sagas.js'

// Services hold what is too fast or too large for Redux: sockets, audio, pings and meters.
// Each may use those before it.
const serviceMakers = [
  createRoomServices, createInputServices, createClockServices, createSoundCheckServices,
  createTakesServices, createRecordingServices, createTransferServices, createMixerServices, createMusicServices
]

/** One phone's whole app, less its screens. `device` is described in docs/architecture.md. */
export function createApp (device) {
  const services = {}
  const sagaMiddleware = createSagaMiddleware({ context: { device, services } })
  const store = configureStore({
    reducer: reducers,
    middleware: () => [sagaMiddleware],
    enhancers: standard => standard({ autoBatch: false }),
    devTools: false
  })
  for (const make of serviceMakers) Object.assign(services, make({ device, services, store, linkMessages }))
  sagaMiddleware.run(rootSaga)
  return { device, services, store }
}
