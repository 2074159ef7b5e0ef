export const TRACKS_FOLDER = 'tracks'

/** Track ids are always made on this phone, so nothing from a peer becomes a path. */
export function trackPaths (trackId) {
  const folder = `${TRACKS_FOLDER}/${trackId}`
  const file = name => `${folder}/${name}`
  return {
    folder,
    file,
    audio: file('audio.aac'),
    index: file('index'),
    manifest: file('manifest'),
    peaks: file('peaks'),
    timing: file('timing')
  }
}

/** The whole file, or '' if it was never written. */
export async function readWhole (files, path) {
  const size = await files.size(path)
  return size ? files.read(path, 0, size) : ''
}
