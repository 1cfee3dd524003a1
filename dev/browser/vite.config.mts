import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'
import { createServerProxy } from './serverProxy.mts'

const SERVER_HOST = process.env.SERVER_HOST ?? '127.0.0.1'
const SERVER_URL = process.env.SERVER_URL ?? `http://${SERVER_HOST}:8000`

// Libraries such as Reanimated ship their browser code as .web files.
const EXTENSIONS = [
    '.web.tsx',
    '.web.ts',
    '.web.js',
    '.tsx',
    '.ts',
    '.mjs',
    '.js',
    '.json',
]

/** Runs the Babel plugin that Metro runs for Reanimated. */
const createWorkletsPlugin = (filePattern: RegExp): Plugin => ({
    name: 'worklets',
    transform: {
        filter: {
            id: filePattern,
            code: /worklet|reanimated|gesture-handler/i,
        },
        handler: (code, filename) =>
            transformAsync(code, {
                filename,
                configFile: false,
                sourceMaps: true,
                plugins: ['react-native-worklets/plugin'],
            }),
    },
})

export default defineConfig(({ mode }) => ({
    root: import.meta.dirname,
    // The end-to-end tests have their own mode, so they can run beside the preview.
    cacheDir: `../../node_modules/.vite/${mode}`,
    clearScreen: false,
    server: {
        host: '127.0.0.1',
        port: 5173,
        strictPort: true,
        proxy: {
            '/api/': createServerProxy(SERVER_URL),
        },
    },
    plugins: [createWorkletsPlugin(/\.tsx?$/)],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: EXTENSIONS,
    },
    optimizeDeps: {
        rolldownOptions: {
            resolve: { extensions: EXTENSIONS },
            // gifted-charts never runs these require calls here: see enableCssGradient.ts.
            external: [/^(react-native|expo)-linear-gradient$/],
            plugins: [
                createWorkletsPlugin(
                    /react-native-(gesture-handler|reanimated)\/.*\.js$/,
                ),
            ],
        },
    },
}))
