import { AppState } from 'react-native'
import type { LifecycleService } from '../../types/device'
import { skipRepeatedValues } from './skipRepeatedValues'

export const lifecycle: LifecycleService = {
    onChange(listener) {
        const reportChange = skipRepeatedValues(listener)
        const subscription = AppState.addEventListener('change', state => {
            // iOS reports "inactive" for a visible app under a system dialog.
            if (state === 'active' || state === 'background') {
                reportChange(state === 'active')
            }
        })
        return () => subscription.remove()
    },
}
