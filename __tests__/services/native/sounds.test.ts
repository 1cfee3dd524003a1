import { setImmediate as flushPromises } from 'node:timers/promises'
import { Platform } from 'react-native'
import Sound from 'react-native-sound'
import { createSoundService } from '../../../src/services/native/sounds'

jest.mock('react-native-sound', () => {
    const MockSound = jest.fn(function (path, basePath, onLoad) {
        Object.assign(this, { path, play: jest.fn(), release: jest.fn() })
        Promise.resolve().then(onLoad)
    })
    return Object.assign(MockSound, { setCategory: jest.fn() })
})

/** Returns the players that were started. */
const playSounds = async (...names) => {
    const sounds = createSoundService()
    names.forEach(name => sounds.playSound(name))
    await flushPromises()
    return Sound.mock.instances.filter(player => player.play.mock.lastCall)
}

beforeEach(() => jest.clearAllMocks())

describe('sound service', () => {
    it.each([
        ['android', true],
        ['ios', false],
    ])(
        'uses the Ambient category on %s with mixWithOthers %s',
        (platform, mixWithOthers) => {
            jest.replaceProperty(Platform, 'OS', platform)

            createSoundService()

            expect(Sound.setCategory).toHaveBeenCalledWith(
                'Ambient',
                mixWithOthers,
            )
        },
    )

    it('sets the category before loading a sound', () => {
        createSoundService()

        expect(Sound.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
            Sound.mock.invocationCallOrder[0],
        )
    })

    it.each([
        ['android', 'asset:/sounds/fanfare.wav'],
        ['ios', 'fanfare.wav'],
    ])('plays the bundled file on %s', async (platform, expectedPath) => {
        jest.replaceProperty(Platform, 'OS', platform)

        expect(await playSounds('fanfare')).toMatchObject([
            { path: expectedPath },
        ])
    })

    it('plays overlapping taps on separate players', async () => {
        expect(await playSounds('tap', 'tap', 'tap')).toHaveLength(3)
    })

    it('releases a player when it finishes', async () => {
        const [player] = await playSounds('tap')
        expect(player.release).not.toHaveBeenCalled()

        const [finishPlayback] = player.play.mock.lastCall
        finishPlayback()

        expect(player.release).toHaveBeenCalledTimes(1)
    })
})
