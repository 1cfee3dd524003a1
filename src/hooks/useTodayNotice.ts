import { useNavigation } from '@react-navigation/native'
import type { Notice } from '../components/molecules/NoticeStrip'
import {
    dayPicked,
    selectIsPastDayShown,
    selectToday,
} from '../store/calendar/slice'
import { selectLinkBannerText } from '../store/links/selectors'
import { useAppDispatch, useAppSelector } from './useAppStore'

const UNDO_HINT: Notice = {
    icon: 'gesture-tap',
    text: 'Tap a tile to log a comp. Hold it to undo.',
}

const usePastDayNotice = (): Notice | null => {
    const dispatch = useAppDispatch()
    const today = useAppSelector(selectToday)
    const isPastDayShown = useAppSelector(selectIsPastDayShown)
    if (!isPastDayShown) {
        return null
    }
    return {
        icon: 'calendar-today',
        text: 'Back to today',
        onPress: () => dispatch(dayPicked(today)),
    }
}

const useLinkBanner = (): Notice | null => {
    const navigation = useNavigation()
    const text = useAppSelector(selectLinkBannerText)
    if (text === null) {
        return null
    }
    return {
        icon: 'link-variant',
        text,
        onPress: () => navigation.navigate('Tabs', { screen: 'Links' }),
    }
}

/** Chooses the one notice above the tiles. */
export const useTodayNotice = (): Notice => {
    const pastDayNotice = usePastDayNotice()
    const linkBanner = useLinkBanner()
    return pastDayNotice ?? linkBanner ?? UNDO_HINT
}
