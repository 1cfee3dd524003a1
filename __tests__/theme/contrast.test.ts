import { DARK_THEME, LIGHT_THEME } from '../../src/theme/themes'

const MIN_TEXT_CONTRAST = 4.5

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
const getLuminance = (color: string) => {
    const [red, green, blue] = [1, 3, 5]
        .map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map(value =>
            value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
        )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const getContrast = (...colors: string[]) => {
    const luminances = colors.map(color => getLuminance(color) + 0.05)
    return Math.max(...luminances) / Math.min(...luminances)
}

describe.each([
    ['light', LIGHT_THEME],
    ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, categoryColors }) => {
    it.each([
        ...['text', 'secondaryText', 'primary', 'accent', 'error'].flatMap(
            name => [
                [name, 'background'],
                [name, 'surface'],
            ],
        ),
        ['onFill', 'primary'],
        ['onFill', 'accent'],
        ['onFill', 'error'],
        ['onDayCard', 'todayCard'],
        ['onDayCard', 'pastDayCard'],
        ['text', 'primaryContainer'],
        ['primary', 'primaryContainer'],
    ])('has readable %s on %s', (foreground, background) => {
        expect(
            getContrast(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })

    it('has readable category colours on the surface', () => {
        const contrasts = Object.values(categoryColors).map(color =>
            getContrast(color, colors.surface),
        )

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    })
})
