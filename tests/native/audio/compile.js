import { join } from 'node:path'
import { inModules, run, succeeds, unlessInstalled } from '../support.js'

const FFMPEG = ['libavformat', 'libavcodec', 'libavutil', 'libswresample']
const reactCommon = inModules('react-native/ReactCommon')

export const SOURCES = inModules('react-native-audio-api/common/cpp')
export const INCLUDES = [SOURCES, ...['', 'jsi', 'callinvoker', 'react/debug'].map(folder => join(reactCommon, folder))]
  .map(folder => `-I${folder}`)

/** The options of a test that compiles. */
export const NEEDS_COMPILER = {
  skip: unlessInstalled(succeeds('g++', ['--version']) && succeeds('pkg-config', FFMPEG), 'g++, pkg-config and FFmpeg\'s headers')
}

/** Builds one of this folder's programs against the installed, patched library and the system's FFmpeg. */
export function compile (source, program, flags = []) {
  const ffmpeg = String(run('pkg-config', ['--cflags', '--libs', ...FFMPEG])).trim().split(/\s+/)
  const dropUnused = ['-ffunction-sections', '-Wl,--gc-sections']
  run('g++', ['-std=c++20', '-DNDEBUG', ...dropUnused, ...flags, ...INCLUDES, `tests/native/audio/${source}`, '-o', program, ...ffmpeg])
}
