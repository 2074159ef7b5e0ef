import { clockMessages } from '#core/clock'
import { roomMessages } from '#core/room'
import { soundCheckMessages } from '#core/sound-check'
import { transferMessages } from '#core/transfer'

/**
 * Every message that phones exchange after the handshake, by type. Each has the schema of its `body`, and a request
 * also has that of its `reply`.
 */
export const linkMessages = { ...roomMessages, ...clockMessages, ...soundCheckMessages, ...transferMessages }
