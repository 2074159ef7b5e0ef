import { existsSync } from 'node:fs'
import { dirname, join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import { build, preview } from 'vite'

const here = dirname(fileURLToPath(import.meta.url))
const project = resolve(here, '../..')
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.js', '.mjs', '.ts', '.tsx', '.json']

/** `x.web.js` stands in for `x.js`, also where the import names the extension. */
const webTwins = {
  name: 'web-twins',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\.\.?\/.*\.js$/ },
    handler (source, importer) {
      const twin = resolve(dirname(importer), source.replace(/\.js$/, '.web.js'))
      return twin !== importer && existsSync(twin) ? twin : null
    }
  }
}

/** JSX, and Reanimated's worklets: without their plugin, sliders and meters silently stand still. */
const screens = {
  name: 'screens',
  enforce: 'pre',
  transform: {
    filter: { id: /\/(src\/views|simulator\/page\/phone)\/.*\.js$/ },
    handler: (code, filename) => transformAsync(code, {
      filename,
      cwd: project,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }]
      ]
    })
  }
}

const quietly = { root: here, configFile: false, logLevel: 'error' }

/** Builds the page into `outDir`. `extraEntries` maps a name to a module, which is then served as `/<name>.js`. */
export function buildPage (outDir, extraEntries = {}) {
  return build({
    ...quietly,
    plugins: [webTwins, screens],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: join(here, 'phone/react-native.js') },
        { find: /^\.\/NativeSafeAreaProvider$/, replacement: join(here, 'phone/safe-area.js') },
        { find: /^\.\/useBackButton$/, replacement: './useBackButton.native.js' }
      ]
    },
    worker: { format: 'es' },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: { index: join(here, 'index.html'), phone: join(here, 'phone/index.html'), ...extraEntries },
        // Libraries import native-only names that they never use on the web.
        shimMissingExports: true,
        moduleTypes: { '.js': 'jsx' },
        preserveEntrySignatures: 'allow-extension',
        output: { entryFileNames: '[name].js' }
      }
    }
  })
}

/** Serves a built page on loopback. The page reads `settings`, described in settings.js, as it opens. */
export async function servePage (outDir, { port = 0, open = false, settings = {} } = {}) {
  const answerSettings = {
    name: 'settings',
    configurePreviewServer ({ middlewares }) {
      middlewares.use('/settings.json', (request, response) => response.end(JSON.stringify(settings)))
    }
  }
  const server = await preview({
    ...quietly,
    plugins: [answerSettings],
    build: { outDir },
    preview: { host: '127.0.0.1', port, open }
  })
  return { url: server.resolvedUrls.local[0], close: () => server.close() }
}
