import { readdirSync } from 'node:fs'
import path from 'node:path'
import {
    createOutputDirectory,
    getAutolinkedPackages,
    PLATFORMS,
    readText,
    runReactNative,
} from './project'

const NATIVE_PACKAGE_NAMES = [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@react-native-vector-icons/ionicons',
    '@react-native-vector-icons/material-design-icons',
    'lottie-react-native',
    'react-native-date-picker',
    'react-native-gesture-handler',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    // Without this one, gifted-charts bundles and then throws at import.
    'react-native-linear-gradient',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-share',
    'react-native-sound',
    'react-native-svg',
    'react-native-worklets',
]

/** Resolves to the generated files' paths by file name. */
const runCodegen = async platform => {
    const directory = createOutputDirectory(`codegen-${platform}`)
    await runReactNative([
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${directory}`,
    ])
    return Object.fromEntries(
        readdirSync(directory, { recursive: true }).map(file => [
            path.basename(file),
            path.join(directory, file),
        ]),
    )
}

describe('autolinking', () => {
    it.each(PLATFORMS)('links every native library on %s', async platform => {
        const packages = await getAutolinkedPackages()

        const linkedNames = Object.keys(packages).filter(
            name => packages[name].platforms[platform],
        )

        expect(linkedNames.sort()).toEqual(NATIVE_PACKAGE_NAMES)
    })
})

describe('codegen', () => {
    it.each([
        ['android', 'NativeDocumentPickerSpec.java'],
        ['ios', 'RCTThirdPartyComponentsProvider.mm'],
    ])('generates the %s bindings', async (platform, expectedFileName) => {
        const filePaths = await runCodegen(platform)

        expect(Object.keys(filePaths)).toContain(expectedFileName)
    })

    it('registers no iOS module provider for the patched date picker', async () => {
        const filePaths = await runCodegen('ios')

        expect(readText(filePaths['RCTModuleProviders.mm'])).not.toContain(
            'RNDatePicker',
        )
    })
})
