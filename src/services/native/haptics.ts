import { trigger } from 'react-native-haptic-feedback'
import type { HapticService } from '../../types/device'

export const haptics: HapticService = {
    // The default options follow the phone's haptic settings.
    triggerHaptic: () => trigger('impactLight'),
}
