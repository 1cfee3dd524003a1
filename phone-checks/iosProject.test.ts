import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { XMLValidator } from 'fast-xml-parser'
import plist from 'plist'
import xcode from 'xcode'
import { name as appName } from '../app.json'
import { version } from '../package.json'
import { readText, resolvePath } from './project'

const CATALOG_DIRECTORY = resolvePath('ios/Luckpenny/Images.xcassets')
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

const project = xcode
    .project(resolvePath('ios/Luckpenny.xcodeproj/project.pbxproj'))
    .parseSync()
const infoPlist = plist.parse(readText('ios/Luckpenny/Info.plist'))

/** Returns the absolute paths of the files in `buildPhase`. */
const getBuildPhasePaths = buildPhase =>
    buildPhase.files.map(({ value: buildFileId }) => {
        const { fileRef } = project.pbxBuildFileSection()[buildFileId]
        const quotedPath = project.pbxFileReferenceSection()[fileRef].path
        return resolvePath('ios', quotedPath.replaceAll('"', ''))
    })

const listFiles = (directory, extension) =>
    readdirSync(resolvePath(directory)).filter(name => name.endsWith(extension))

describe('the iOS project', () => {
    it.each([
        'Luckpenny/Info.plist',
        'Luckpenny/PrivacyInfo.xcprivacy',
        'Luckpenny.xcodeproj/xcshareddata/xcschemes/Luckpenny.xcscheme',
    ])('has well-formed XML in %s', file => {
        expect(XMLValidator.validate(readText('ios', file))).toBe(true)
    })

    it('builds only files that exist', () => {
        const filePaths = [
            project.pbxSourcesBuildPhaseObj(),
            project.pbxResourcesBuildPhaseObj(),
        ].flatMap(getBuildPhasePaths)

        expect(filePaths.filter(file => !existsSync(file))).toEqual([])
    })

    it.each([
        ['assets/fonts', '.ttf'],
        ['assets/sounds', '.wav'],
    ])('bundles %s/*%s', (directory, extension) => {
        const bundledPaths = getBuildPhasePaths(
            project.pbxResourcesBuildPhaseObj(),
        ).filter(file => file.endsWith(extension))
        const expectedPaths = listFiles(directory, extension).map(name =>
            resolvePath(directory, name),
        )

        expect(bundledPaths.sort()).toEqual(expectedPaths.sort())
    })

    it('registers the text and icon fonts', () => {
        const expectedNames = [
            'assets/fonts',
            'node_modules/@react-native-vector-icons/ionicons/fonts',
            'node_modules/@react-native-vector-icons/material-design-icons/fonts',
        ].flatMap(directory => listFiles(directory, '.ttf'))

        expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(expectedNames))
    })

    it('has the colour and image that the launch screen names', () => {
        const { UIColorName, UIImageName } = infoPlist.UILaunchScreen

        expect(readdirSync(CATALOG_DIRECTORY)).toEqual(
            expect.arrayContaining([
                `${UIColorName}.colorset`,
                `${UIImageName}.imageset`,
            ]),
        )
    })

    it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
        'has the images that %s lists',
        setName => {
            const directory = path.join(CATALOG_DIRECTORY, setName)
            const { images } = JSON.parse(readText(directory, 'Contents.json'))

            expect(listFiles(directory, '.png')).toEqual(
                images.map(image => image.filename),
            )
        },
    )

    it('has an icon without an alpha channel', () => {
        const png = readFileSync(
            path.join(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
        )

        expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB)
    })

    it('declares no access to protected resources', () => {
        expect(
            Object.keys(infoPlist).filter(key =>
                key.endsWith('UsageDescription'),
            ),
        ).toEqual([])
    })

    it('registers the luckpenny URL scheme', () => {
        expect(infoPlist.CFBundleURLTypes).toMatchObject([
            { CFBundleURLSchemes: ['luckpenny'] },
        ])
    })

    it.each(['Debug', 'Release'])(
        'has the version in package.json in the %s configuration',
        configuration => {
            expect(
                project.getBuildProperty('MARKETING_VERSION', configuration),
            ).toBe(version)
        },
    )

    it('overrides the entry file only in the Debug configuration', () => {
        expect(project.getBuildProperty('ENTRY_FILE', 'Debug')).toBe(
            'dev/phone.tsx',
        )
        expect(
            project.getBuildProperty('ENTRY_FILE', 'Release'),
        ).toBeUndefined()
    })

    it('starts the component named in app.json', () => {
        expect(readText('ios/Luckpenny/AppDelegate.swift')).toContain(
            `withModuleName: "${appName}"`,
        )
    })
})
