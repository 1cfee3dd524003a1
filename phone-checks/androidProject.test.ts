import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { strFromU8, unzipSync } from 'fflate'
import { name as appName } from '../app.json'
import { version } from '../package.json'
import {
    findCaptures,
    getAutolinkedPackages,
    readText,
    resolvePath,
} from './project'

const MAIN_DIRECTORY = resolvePath('android/app/src/main')
const SOURCE_DIRECTORY = resolvePath(MAIN_DIRECTORY, 'java/uk/luckpenny/app')

const filePaths = readdirSync(MAIN_DIRECTORY, { recursive: true })
const xmlPaths = filePaths.filter(file => file.endsWith('.xml'))

const parseManifest = xml =>
    new XMLParser({
        attributeNamePrefix: '',
        ignoreAttributes: false,
        isArray: tagName => tagName === 'uses-permission',
        removeNSPrefix: true,
    }).parse(xml).manifest

const appManifest = parseManifest(
    readText(MAIN_DIRECTORY, 'AndroidManifest.xml'),
)

/** Returns the resources that `file` defines, as "type/name". */
const getDefinedResources = file => {
    const matches = /^res\/values.*\.xml$/.test(file)
        ? readText(MAIN_DIRECTORY, file).matchAll(/<(\w+) name="(\w+)"/g)
        : file.matchAll(/^res\/([a-z]+).*\/(\w+)\./g)
    return [...matches].map(([, type, name]) => `${type}/${name}`)
}

/** Notifee ships this manifest in an AAR, which is a ZIP archive. */
const readNotifeeCoreManifest = () => {
    const directory = resolvePath(
        'node_modules/@notifee/react-native/android/libs',
    )
    const archivePath = readdirSync(directory, { recursive: true }).find(file =>
        file.endsWith('.aar'),
    )
    const entries = unzipSync(readFileSync(resolvePath(directory, archivePath)))
    return strFromU8(entries['AndroidManifest.xml'])
}

const readLibraryManifests = async () => {
    const sourceManifests = Object.values(await getAutolinkedPackages())
        .map(({ platforms }) =>
            resolvePath(
                platforms.android.sourceDir,
                'src/main/AndroidManifest.xml',
            ),
        )
        .filter(manifestPath => existsSync(manifestPath))
        .map(manifestPath => readText(manifestPath))
    return [...sourceManifests, readNotifeeCoreManifest()].map(parseManifest)
}

describe('the Android project', () => {
    it.each(xmlPaths)('has well-formed XML in %s', file => {
        expect(XMLValidator.validate(readText(MAIN_DIRECTORY, file))).toBe(true)
    })

    it('defines every resource that its XML references', () => {
        // AppCompat defines the names that start with abc_.
        const references = xmlPaths.flatMap(file =>
            findCaptures(
                readText(MAIN_DIRECTORY, file),
                /@(\w+\/(?!abc_)\w+)/g,
            ),
        )

        expect(references).toContain('mipmap/ic_launcher')
        expect(filePaths.flatMap(getDefinedResources)).toEqual(
            expect.arrayContaining(references),
        )
    })

    it('defines the icon of the reminder', () => {
        const [iconName] = findCaptures(
            readText('src/services/native/reminders.ts'),
            /smallIcon: '(\w+)'/g,
        )

        expect(filePaths.flatMap(getDefinedResources)).toContain(
            `drawable/${iconName}`,
        )
    })

    it('has only the permissions that the app uses after merging library manifests', async () => {
        const permissions = [
            appManifest,
            ...(await readLibraryManifests()),
        ].flatMap(manifest => manifest['uses-permission'] ?? [])
        const removedNames = permissions
            .filter(({ node }) => node === 'remove')
            .map(({ name }) => name)
        const mergedNames = permissions
            .map(({ name }) => name)
            .filter(name => !removedNames.includes(name))

        expect([...new Set(mergedNames)].sort()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.INTERNET',
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.VIBRATE',
            'android.permission.WAKE_LOCK',
        ])
    })

    it.each([
        ['android.intent.action.VIEW', { scheme: 'luckpenny' }],
        ['android.intent.action.SEND', { mimeType: 'text/plain' }],
    ])('receives %s with %j', (name, data) => {
        expect(
            appManifest.application.activity['intent-filter'],
        ).toContainEqual(expect.objectContaining({ action: { name }, data }))
    })

    it('has the version in package.json', () => {
        expect(readText('android/app/build.gradle')).toContain(
            `versionName "${version}"`,
        )
    })

    it('starts the component named in app.json', () => {
        expect(readText(SOURCE_DIRECTORY, 'MainActivity.kt')).toContain(
            `getMainComponentName(): String = "${appName}"`,
        )
    })
})
