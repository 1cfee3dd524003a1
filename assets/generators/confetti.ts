const WIDTH = 390
const HEIGHT = 844
const FRAME_RATE = 60
const FRAME_COUNT = 3 * FRAME_RATE
const PIECE_COUNT = 110
const OFFSCREEN_MARGIN = 20
const SEED = 1971
const COLORS = [
    '#1B8A85',
    '#7FD1C8',
    '#C8672F',
    '#F0A36B',
    '#F0C55E',
    '#F59AC8',
]

/** Returns an integer from `minimum` to `maximum`, inclusive. */
type RandomGenerator = (minimum: number, maximum: number) => number

/** The Park-Miller generator. */
const createRandomGenerator = (seed: number): RandomGenerator => {
    let state = seed
    return (minimum, maximum) => {
        state = (state * 48_271) % 2_147_483_647
        return minimum + (state % (maximum - minimum + 1))
    }
}

const toLottieColor = (hexColor: string): number[] => [
    ...[1, 3, 5].map(index =>
        Number(
            (parseInt(hexColor.slice(index, index + 2), 16) / 255).toFixed(3),
        ),
    ),
    1,
]

// The one- and two-letter keys below are those of the Lottie format.

const createStaticProperty = (value: number | number[]): object => ({
    a: 0,
    k: value,
})

/** Interpolates linearly through `values`, evenly spaced from `startFrame` to `endFrame`. */
const createAnimatedProperty = (
    startFrame: number,
    endFrame: number,
    values: number[][],
): object => ({
    a: 1,
    k: values.map((value, index) => ({
        t: Math.round(
            startFrame +
                ((endFrame - startFrame) * index) / (values.length - 1),
        ),
        s: value,
        o: { x: 0.25, y: 0.25 },
        i: { x: 0.75, y: 0.75 },
    })),
})

const createShapes = (index: number, getRandom: RandomGenerator): object[] => {
    const width = getRandom(8, 12)
    const isRound = getRandom(1, 4) === 1
    return [
        {
            ty: 'rc',
            d: 1,
            p: createStaticProperty([0, 0]),
            s: createStaticProperty([width, isRound ? width : width + 8]),
            r: createStaticProperty(isRound ? width / 2 : 2),
        },
        {
            ty: 'fl',
            c: createStaticProperty(
                toLottieColor(COLORS[index % COLORS.length]),
            ),
            o: createStaticProperty(100),
            r: 1,
        },
    ]
}

const createLayer = (index: number, getRandom: RandomGenerator): object => {
    const startFrame = getRandom(0, 55)
    const endFrame = getRandom(startFrame + 85, FRAME_COUNT)
    const animateValues = (values: number[][]): object =>
        createAnimatedProperty(startFrame, endFrame, values)

    const startX = getRandom(0, WIDTH)
    const positions = [0, 0.2, 0.45, 0.72, 1].map(progress => [
        startX + getRandom(-20, 20),
        Math.round(progress * (HEIGHT + 2 * OFFSCREEN_MARGIN)) -
            OFFSCREEN_MARGIN,
        0,
    ])
    // Alternating the vertical scale simulates rotation about the x axis.
    const scales = Array.from({ length: getRandom(5, 9) }, (_, step) => [
        100,
        step % 2 === 0 ? 100 : 25,
        100,
    ])
    return {
        ty: 4,
        nm: `Piece ${index + 1}`,
        ind: index + 1,
        ip: startFrame,
        op: endFrame,
        st: 0,
        sr: 1,
        ks: {
            a: createStaticProperty([0, 0, 0]),
            o: createStaticProperty(100),
            p: animateValues(positions),
            r: animateValues([[getRandom(0, 180)], [getRandom(-540, 720)]]),
            s: animateValues(scales),
        },
        shapes: createShapes(index, getRandom),
    }
}

/** A Lottie animation whose first and last frames are empty. */
export const createConfettiAnimation = (): object => {
    const getRandom = createRandomGenerator(SEED)
    return {
        v: '5.7.0',
        nm: 'Confetti',
        w: WIDTH,
        h: HEIGHT,
        fr: FRAME_RATE,
        ip: 0,
        op: FRAME_COUNT,
        ddd: 0,
        assets: [],
        layers: Array.from({ length: PIECE_COUNT }, (_, index) =>
            createLayer(index, getRandom),
        ),
    }
}
