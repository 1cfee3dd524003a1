import React from 'react'
import ConfettiOverlay from '../components/organisms/ConfettiOverlay'
import { useAppSelector } from '../hooks/useAppStore'
import { useBillingUpdates } from '../hooks/useBillingUpdates'
import { useClockUpdates } from '../hooks/useClockUpdates'
import { useReminderRenewal } from '../hooks/useReminderRenewal'
import { useSync } from '../hooks/useSync'
import { selectIsConfettiVisible } from '../store/celebration/slice'
import RootNavigator from './RootNavigator'

/** The navigator, and the subscriptions that run on every screen. */
const LoadedApp: React.FC = () => {
    const isConfettiVisible = useAppSelector(selectIsConfettiVisible)
    useBillingUpdates()
    useClockUpdates()
    useReminderRenewal()
    useSync()

    return (
        <>
            <RootNavigator />
            {isConfettiVisible && <ConfettiOverlay />}
        </>
    )
}

export default LoadedApp
