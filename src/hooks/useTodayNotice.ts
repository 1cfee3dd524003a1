import type { Notice } from '../components/molecules/NoticeStrip'
import {
    dayPicked,
    selectIsPastDayShown,
    selectToday,
} from '../store/calendar/slice'
import { useAppDispatch, useAppSelector } from './useAppStore'

const UNDO_HINT: Notice = {
    icon: 'gesture-tap',
    text: 'Tap a tile to log a comp. Hold it to undo.',
}

/** Chooses the one notice above the tiles. */
export const useTodayNotice = (): Notice => {
    const dispatch = useAppDispatch()
    const today = useAppSelector(selectToday)
    const isPastDayShown = useAppSelector(selectIsPastDayShown)

    if (isPastDayShown) {
        return {
            icon: 'calendar-today',
            text: 'Back to today',
            onPress: () => dispatch(dayPicked(today)),
        }
    }
    return UNDO_HINT
}
