// Every drawing is centred on the origin, and the penny's diameter is 200.
const PENNY_DIAMETER = 200
const TALLY_PATH = 'M-36-39v78M-12-39v78M12-39v78M36-39v78M-55 24L55-24'

const drawTally = (color: string, offsetY = 0): string =>
    `<path d="${TALLY_PATH}" transform="translate(0 ${offsetY})" fill="none" stroke="${color}" stroke-width="11" stroke-linecap="round"/>`

const PENNY = [
    '<linearGradient id="copper" x2="1" y2="1"><stop stop-color="#F7B784"/><stop offset="1" stop-color="#B4551F"/></linearGradient>',
    '<linearGradient id="face" x2="1" y2="1"><stop stop-color="#DB8448"/><stop offset="1" stop-color="#B05220"/></linearGradient>',
    '<circle r="100" fill="url(#copper)"/>',
    '<circle r="88" fill="url(#face)" stroke="#A44A1B" stroke-width="2"/>',
    // 48 dots on a circumference of 2 × π × 79.
    '<circle r="79" fill="none" stroke="#F7B784" stroke-width="3.5" stroke-linecap="round" stroke-dasharray="0 10.341"/>',
    drawTally('#8A3B13', 3),
    drawTally('#FFF6EA'),
]

const SILHOUETTE = [
    '<mask id="tally"><circle r="100" fill="#FFFFFF"/>',
    `<g transform="scale(1.25)">${drawTally('#000000')}</g></mask>`,
    '<circle r="100" fill="#FFFFFF" mask="url(#tally)"/>',
]

const drawBackground = (radius: string): string =>
    `<circle r="${radius}" fill="#0F5C5A"/>`

/** `pennyFraction` is the penny's diameter divided by the image's width. */
const createSvg = (pennyFraction: number, elements: string[]): string => {
    const size = Math.round(PENNY_DIAMETER / pennyFraction)
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">`,
        ...elements.map(element => `    ${element}`),
        '</svg>\n',
    ].join('\n')
}

export const drawSquareIcon = (): string =>
    createSvg(0.76, [drawBackground('100%'), ...PENNY])

export const drawRoundIcon = (): string =>
    createSvg(0.72, [drawBackground('46%'), ...PENNY])

/** The penny on a transparent background. */
export const drawPenny = (pennyFraction: number): string =>
    createSvg(pennyFraction, PENNY)

/** A white penny with transparent tally marks, for icons that Android tints. */
export const drawSilhouette = (pennyFraction: number): string =>
    createSvg(pennyFraction, SILHOUETTE)
