import { statSync } from 'node:fs'
import path from 'node:path'
import {
    createOutputDirectory,
    PLATFORMS,
    readText,
    resolvePath,
    runCommand,
    runReactNative,
} from './project'

const API_URL = 'https://api.luckpenny.example'

const HERMESC_PATH = resolvePath(
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
)

/** Resolves to the bundle's path. Its source map is beside it. */
const buildReleaseBundle = async (platform, apiUrl) => {
    const bundlePath = path.join(
        createOutputDirectory(`bundle-${platform}`),
        'index.bundle',
    )
    await runReactNative(
        [
            'bundle',
            `--platform=${platform}`,
            '--dev=false',
            '--entry-file=index.js',
            // Gradle and Xcode also leave minification to hermesc.
            '--minify=false',
            `--bundle-output=${bundlePath}`,
            `--sourcemap-output=${bundlePath}.map`,
        ],
        { API_URL: apiUrl },
    )
    return bundlePath
}

describe.each(PLATFORMS)('the %s release bundle', platform => {
    let bundlePath

    beforeAll(async () => {
        bundlePath = await buildReleaseBundle(platform, API_URL)
    })

    it('compiles with hermesc', async () => {
        const bytecodePath = `${bundlePath}.hbc`

        await runCommand(HERMESC_PATH, [
            '-O0',
            '-w',
            '-emit-binary',
            `-out=${bytecodePath}`,
            bundlePath,
        ])

        expect(statSync(bytecodePath).size).toBeGreaterThan(0)
    })

    it('contains nothing from dev/', () => {
        const { sources } = JSON.parse(readText(`${bundlePath}.map`))
        const sourcePaths = sources.map(source =>
            path.relative(resolvePath(), source),
        )

        expect(sourcePaths).toContain('App.tsx')
        expect(sourcePaths.filter(source => source.startsWith('dev/'))).toEqual(
            [],
        )
    })

    it('contains API_URL', () => {
        expect(readText(bundlePath).includes(API_URL)).toBe(true)
    })
})

describe('a release build', () => {
    it.each(['', 'http://api.luckpenny.example', 'https://'])(
        'fails when API_URL is "%s"',
        async apiUrl => {
            await expect(buildReleaseBundle('android', apiUrl)).rejects.toThrow(
                `requires API_URL to be the server's https URL; received "${apiUrl}"`,
            )
        },
    )
})
