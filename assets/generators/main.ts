// Requires rsvg-convert (librsvg) and convert (ImageMagick) on PATH.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { createConfettiAnimation } from './confetti'
import {
    drawPenny,
    drawRoundIcon,
    drawSilhouette,
    drawSquareIcon,
} from './icon'
import { createFanfareSound, createTapSound } from './sounds'

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const IOS_CATALOG_DIRECTORY = 'ios/Luckpenny/Images.xcassets'

const FONT_PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts/nunito'
const FONT_WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700, ExtraBold: 800 }

const ANDROID_DENSITY_SCALES = {
    mdpi: 1,
    hdpi: 1.5,
    xhdpi: 2,
    xxhdpi: 3,
    xxxhdpi: 4,
}

// Android masks an adaptive icon and a launch logo to the central two thirds.
const ANDROID_IMAGES = [
    ['mipmap', 'ic_launcher', 48, drawRoundIcon()],
    ['mipmap', 'ic_launcher_foreground', 108, drawPenny(0.52)],
    ['mipmap', 'ic_launcher_monochrome', 108, drawSilhouette(0.44)],
    ['drawable', 'ic_notification', 24, drawSilhouette(0.9)],
    ['drawable', 'launch_logo', 288, drawPenny(0.44)],
] as const

const writeAsset = (path: string, content: string | Buffer): void => {
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, content)
}

const renderPng = (svg: string, pixelWidth: number): Buffer =>
    execFileSync('rsvg-convert', ['--width', String(pixelWidth)], {
        input: svg,
    })

const removeAlphaChannel = (png: Buffer): Buffer =>
    execFileSync('convert', ['png:-', '-alpha', 'off', '-strip', 'png24:-'], {
        input: png,
    })

const writeSharedAssets = (): void => {
    writeAsset('assets/icon.svg', drawSquareIcon())
    writeAsset('assets/sounds/tap.wav', createTapSound())
    writeAsset('assets/sounds/fanfare.wav', createFanfareSound())
    writeAsset(
        'assets/animations/confetti.json',
        JSON.stringify(createConfettiAnimation()),
    )
}

// Android selects a font by its file name, and iOS by its PostScript name.
const copyFonts = (): void => {
    for (const [name, weight] of Object.entries(FONT_WEIGHTS)) {
        const variant = `${weight}${name}`
        writeAsset(
            `assets/fonts/Nunito-${name}.ttf`,
            readFileSync(
                `${FONT_PACKAGE_DIRECTORY}/${variant}/Nunito_${variant}.ttf`,
            ),
        )
    }
    writeAsset(
        'assets/fonts/OFL.txt',
        readFileSync(`${FONT_PACKAGE_DIRECTORY}/LICENSE_FONT`),
    )
}

const writeAndroidImages = (): void => {
    for (const [resourceType, name, widthDp, svg] of ANDROID_IMAGES) {
        for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
            writeAsset(
                `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}/${name}.png`,
                renderPng(svg, widthDp * scale),
            )
        }
    }
}

const writeIosImages = (): void => {
    // The App Store rejects an icon that has an alpha channel.
    writeAsset(
        `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
        removeAlphaChannel(renderPng(drawSquareIcon(), 1024)),
    )
    for (const scale of [2, 3]) {
        writeAsset(
            `${IOS_CATALOG_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
            renderPng(drawPenny(1), 128 * scale),
        )
    }
}

writeSharedAssets()
copyFonts()
writeAndroidImages()
writeIosImages()
