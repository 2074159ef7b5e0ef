/** A write that fails with more room than this did not fail for lack of it. */
const FULL_BYTES = 1024 * 1024

/**
 * Tells why a write failed. The libraries name a full disk differently on each system, so the disk itself is asked.
 * Any other failure is reported.
 * @returns {Promise<'storage' | 'fault'>}
 */
export async function explainFailure ({ files, crashReports }, error) {
  const freeBytes = await files.freeBytes().catch(crashReports.report)
  if (freeBytes < FULL_BYTES) return 'storage'
  crashReports.report(error)
  return 'fault'
}

const FIRST_RETRY_MS = 250
const LONGEST_RETRY_MS = 5000

export const wait = (clock, ms) => new Promise(resolve => clock.after(ms, resolve))

export const retryDelayMs = failures => Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures)

/** Runs a job until it succeeds. Its first failure is reported. */
export async function keepTrying (device, job) {
  for (let failures = 0; ; failures++) {
    try {
      return await job()
    } catch (error) {
      if (failures === 0) await explainFailure(device, error)
      await wait(device.clock, retryDelayMs(failures))
    }
  }
}
