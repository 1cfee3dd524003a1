import { Platform } from 'react-native'
import Sound from 'react-native-sound'
import type { SoundName, SoundService } from '../../types/device'

/** Also resolves when loading fails. Playing such a player does nothing. */
const loadPlayer = (name: SoundName): Promise<Sound> =>
    new Promise(resolve => {
        const path =
            Platform.OS === 'android'
                ? `asset:/sounds/${name}.wav`
                : `${name}.wav`
        const player = new Sound(path, Sound.MAIN_BUNDLE, () => resolve(player))
    })

/**
 * Each player is preloaded, played once and released: one player cannot overlap
 * itself, and iOS replays an unreleased one after an audio interruption.
 */
export const createSoundService = (): SoundService => {
    // Ambient follows the silent switch. Without mixWithOthers, Android takes
    // audio focus from other apps. With it, iOS adds a Bluetooth option that is
    // invalid for Ambient, which mixes anyway.
    const mixWithOthers = Platform.OS === 'android'
    Sound.setCategory('Ambient', mixWithOthers)

    const nextPlayers: Record<SoundName, Promise<Sound>> = {
        tap: loadPlayer('tap'),
        fanfare: loadPlayer('fanfare'),
    }

    return {
        playSound(name) {
            nextPlayers[name] = nextPlayers[name].then(player => {
                player.play(() => player.release())
                return loadPlayer(name)
            })
        },
    }
}
