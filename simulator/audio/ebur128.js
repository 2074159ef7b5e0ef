// Exports are judged by FFmpeg, which shares no code with the app's own loudness meter.
import { spawnSync } from 'node:child_process'
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { extname, join } from 'node:path'

function runFilters (file, filters) {
  const words = ['-nostats', '-i', file, '-af', filters, '-f', 'null', '-']
  const { error, status, stderr } = spawnSync('ffmpeg', words, { encoding: 'utf8' })
  if (error) throw new Error('Measuring loudness needs ffmpeg on PATH', { cause: error })
  if (status !== 0) throw new Error(`FFmpeg could not read the export:\n${stderr}`)
  return stderr
}

/**
 * The integrated loudness of a file on a virtual phone, and its highest decoded sample in dBFS.
 * FFmpeg gives -70 LUFS for anything quieter.
 * @returns {{ lufs: number, peakDb: number }}
 */
export function measureFile (phone, path, { fromSeconds = 0 } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'loudness-'))
  try {
    const file = join(folder, `export${extname(path)}`)
    for (const chunk of phone.disk.chunks(path)) appendFileSync(file, chunk)
    const peakFilter = 'astats=measure_perchannel=none:measure_overall=Peak_level'
    const report = runFilters(file, `atrim=start=${fromSeconds},${peakFilter},ebur128=framelog=verbose`)
    const figure = pattern => Number(report.match(pattern).at(-1).split(/\s+/).at(-1).replace('inf', 'Infinity'))
    return { lufs: figure(/ I:\s+\S+/g), peakDb: figure(/Peak level dB: \S+/g) }
  } finally {
    rmSync(folder, { recursive: true })
  }
}
