/** The system's share sheet. Android shares only files under 'cache/'. Closing the sheet is no failure. */
export function createShare (Share, { files }) {
  async function file (path, mimeType) {
    const url = `file://${files.absolute(path).split('/').map(encodeURIComponent).join('/')}`
    await Share.open({ url, type: mimeType, failOnCancel: false })
  }

  return { file }
}
