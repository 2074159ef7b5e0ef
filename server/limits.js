/** Each is a setting. A band behind one router, or a building full of them, stays far below all of them. */
export const DEFAULT_LIMITS = {
  wrongCodesPerTenMinutes: 60,
  newRoomsPerHour: 120,
  connectionsPerSource: 200,
  maxConnections: 50_000,
  messagesPerTenSeconds: 300,
  maxMessageBytes: 32 * 1024
}
