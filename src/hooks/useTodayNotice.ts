import { useNavigation } from '@react-navigation/native'
import type { Notice } from '../components/molecules/NoticeStrip'
import { selectIsSignedIn } from '../store/account/slice'
import { selectHasRecords } from '../store/backup/queueSelectors'
import { selectIsBackupOn } from '../store/backup/selectors'
import { selectBackupNotice } from '../store/backup/statusSelectors'
import { dismissBackupNotice } from '../store/backup/thunks'
import {
    dayPicked,
    selectIsPastDayShown,
    selectToday,
} from '../store/calendar/slice'
import { selectLinkBannerText } from '../store/links/selectors'
import { BACKUP_NOTICE_TEXTS } from '../text/backup'
import { useAppDispatch, useAppSelector } from './useAppStore'
import { useSaveChange } from './useSaveChange'

const UNDO_HINT: Notice = {
    icon: 'gesture-tap',
    text: 'Tap a tile to log. Hold it to undo.',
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

const useBackupNotice = (): (Notice & { isUrgent: boolean }) | null => {
    const navigation = useNavigation()
    const saveChange = useSaveChange()
    const reason = useAppSelector(selectBackupNotice)
    if (reason === null) {
        return null
    }
    return {
        icon: 'cloud-off-outline',
        text: BACKUP_NOTICE_TEXTS[reason],
        isUrgent: reason !== 'off',
        onPress: () =>
            reason === 'signInAgain'
                ? navigation.navigate('SignIn', {})
                : navigation.navigate('PlanAccount'),
        onDismiss: () => saveChange(dismissBackupNotice()),
    }
}

const useRestoreNotice = (): Notice | null => {
    const navigation = useNavigation()
    const isSignedIn = useAppSelector(selectIsSignedIn)
    const isInUse = useAppSelector(
        state => selectHasRecords(state) || selectIsBackupOn(state),
    )
    if (isInUse) {
        return null
    }
    return {
        icon: 'cloud-download-outline',
        text: 'New phone? Restore my backup',
        onPress: () =>
            navigation.navigate(isSignedIn ? 'Restore' : 'SignIn', {}),
    }
}

/** Chooses the one notice above the tiles. */
export const useTodayNotice = (): Notice => {
    const pastDayNotice = usePastDayNotice()
    const linkBanner = useLinkBanner()
    const backupNotice = useBackupNotice()
    const restoreNotice = useRestoreNotice()
    const urgentNotice = backupNotice?.isUrgent ? backupNotice : null
    return (
        pastDayNotice ??
        urgentNotice ??
        linkBanner ??
        backupNotice ??
        restoreNotice ??
        UNDO_HINT
    )
}
