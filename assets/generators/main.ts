import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { createConfettiAnimation } from './confetti'
import { drawSquareIcon } from './icon'
import { createFanfareSound, createTapSound } from './sounds'

const writeAsset = (path: string, content: string | Buffer): void => {
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, content)
}

writeAsset('assets/icon.svg', drawSquareIcon())
writeAsset('assets/sounds/tap.wav', createTapSound())
writeAsset('assets/sounds/fanfare.wav', createFanfareSound())
writeAsset(
    'assets/animations/confetti.json',
    JSON.stringify(createConfettiAnimation()),
)
