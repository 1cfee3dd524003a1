import { useNavigation } from '@react-navigation/native'
import { useRequestConfirmation } from '../context/confirmationContext'
import { selectAccount, selectIsSignedIn } from '../store/account/slice'
import { selectNeedsMergeConfirmation } from '../store/backup/selectors'
import { restoreFromCloud, turnOnBackup } from '../store/backup/thunks'
import { useAccountRequest } from './useAccountRequest'
import { useAppSelector } from './useAppStore'

interface CloudMerge {
    isPending: boolean
    /** Opens Sign in first when signed out. Resolves to whether backup is now on. */
    startBackup(): Promise<boolean>
    /** Resolves to whether the restore has started. */
    startRestore(): Promise<boolean>
}

/** The two actions that join this phone's records with the account's. */
export const useCloudMerge = (): CloudMerge => {
    const navigation = useNavigation()
    const requestConfirmation = useRequestConfirmation()
    const { isPending, sendRequest } = useAccountRequest()
    const account = useAppSelector(selectAccount)
    const isSignedIn = useAppSelector(selectIsSignedIn)
    const needsConfirmation = useAppSelector(selectNeedsMergeConfirmation)

    const startMerge = async (
        createThunk: typeof restoreFromCloud,
    ): Promise<boolean> => {
        if (!isSignedIn) {
            navigation.navigate('SignIn', { isBackupRequested: true })
            return false
        }
        if (!needsConfirmation) {
            return sendRequest(createThunk())
        }
        const isMergeConfirmed = await requestConfirmation({
            title: 'Merge into this account?',
            message: `The comps on this phone were backed up to a different account. Merging copies them to ${account?.email} too.`,
            confirmLabel: 'Merge',
        })
        return (
            isMergeConfirmed && sendRequest(createThunk({ isMergeConfirmed }))
        )
    }

    return {
        isPending,
        startBackup: () => startMerge(turnOnBackup),
        startRestore: () => startMerge(restoreFromCloud),
    }
}
