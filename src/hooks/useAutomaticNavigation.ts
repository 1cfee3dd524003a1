import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { selectIsForeground } from '../store/calendar/slice'
import { selectIsQueueActive } from '../store/linkQueue/selectors'
import { selectIsPlanChoiceDue } from '../store/plan/selectors'
import { useAppSelector, useAppStore } from './useAppStore'

/** Opens the screens that follow from stored state rather than from a tap. */
export const useAutomaticNavigation = (): void => {
    const navigation = useNavigation()
    const store = useAppStore()
    const isForeground = useAppSelector(selectIsForeground)
    const isQueueActive = useAppSelector(selectIsQueueActive)

    // Resumes a queue that was interrupted when the phone killed the app.
    useEffect(() => {
        if (isQueueActive) {
            navigation.navigate('DueLinkQueue')
        }
    }, [isQueueActive, navigation])

    // Checked only at launch and on resuming, so it never interrupts tapping.
    useEffect(() => {
        if (
            isForeground &&
            navigation.isFocused() &&
            selectIsPlanChoiceDue(store.getState())
        ) {
            navigation.navigate('PlanChoice')
        }
    }, [isForeground, navigation, store])
}
