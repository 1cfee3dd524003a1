import {
    type Confirmation,
    useRequestConfirmation,
} from '../context/confirmationContext'
import { formatCount } from '../models/text'
import { deleteAccount, signOut } from '../store/account/thunks'
import {
    selectFailedCount,
    selectUnsentCount,
} from '../store/backup/queueSelectors'
import { deleteCloudData } from '../store/backup/thunks'
import { useAccountRequest } from './useAccountRequest'
import { useAppSelector } from './useAppStore'

const CLOUD_DELETION: Confirmation = {
    title: 'Delete your cloud data?',
    message:
        'Your backup is deleted for good, and backup turns off on all your phones. Everything on this phone stays.',
    confirmLabel: 'Delete',
    isDestructive: true,
}

const ACCOUNT_DELETION: Confirmation = {
    title: 'Delete your account?',
    message:
        'Your account and its backup are deleted for good. Everything on this phone stays.\n\nThis does not cancel a subscription. Cancel that in your phone’s app store.',
    confirmLabel: 'Delete',
    isDestructive: true,
}

const createSignOutWarning = (changeCount: number): Confirmation => ({
    title: `${formatCount(changeCount, 'change')} not backed up`,
    message:
        'Everything stays on this phone, but nothing is backed up while you are signed out.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
})

interface AccountActions {
    isPending: boolean
    confirmSignOut(): void
    confirmCloudDeletion(): void
    confirmAccountDeletion(): void
}

/** Each action asks its question, and then acts. */
export const useAccountActions = (): AccountActions => {
    const requestConfirmation = useRequestConfirmation()
    const { isPending, sendRequest } = useAccountRequest()
    const changeCount = useAppSelector(
        state => selectUnsentCount(state) + selectFailedCount(state),
    )

    return {
        isPending,
        confirmSignOut: async () => {
            if (
                changeCount === 0 ||
                (await requestConfirmation(createSignOutWarning(changeCount)))
            ) {
                await sendRequest(signOut(), 'Signed out')
            }
        },
        confirmCloudDeletion: async () => {
            if (await requestConfirmation(CLOUD_DELETION)) {
                await sendRequest(
                    deleteCloudData(),
                    'Your cloud data has been deleted',
                )
            }
        },
        confirmAccountDeletion: async () => {
            if (await requestConfirmation(ACCOUNT_DELETION)) {
                await sendRequest(
                    deleteAccount(),
                    'Your account has been deleted',
                )
            }
        },
    }
}
