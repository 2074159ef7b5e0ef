// Built with the page and run inside it, as the kit that `simulator.run` hands to a test's function.
import * as exporting from '#core/export'
import * as mixer from '#core/mixer'
import * as recording from '#core/recording'
import * as room from '#core/room'
import * as takes from '#core/takes'
import * as transfer from '#core/transfer'
import * as band from '#simulator/band.js'
import { seedTake } from '#simulator/seed-take.js'

export const kit = { core: { export: exporting, mixer, recording, room, takes, transfer }, band, seedTake }
