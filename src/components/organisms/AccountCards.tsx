import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useAccountActions } from '../../hooks/useAccountActions'
import { useAppSelector } from '../../hooks/useAppStore'
import { selectAccount, selectIsSignedIn } from '../../store/account/slice'
import Card from '../atoms/Card'
import ListRow from '../molecules/ListRow'
import DownloadDataRow from './DownloadDataRow'

const AccountCards: React.FC = () => {
    const navigation = useNavigation()
    const account = useAppSelector(selectAccount)
    const isSignedIn = useAppSelector(selectIsSignedIn)
    const {
        confirmAccountDeletion,
        confirmCloudDeletion,
        confirmSignOut,
        isPending,
    } = useAccountActions()

    const signOutRow = account && (
        <ListRow
            icon="logout"
            title="Sign out"
            trailing={null}
            disabled={isPending}
            onPress={confirmSignOut}
        />
    )

    if (!isSignedIn) {
        return (
            <Card>
                <ListRow
                    icon="login"
                    title={account ? 'Sign in again' : 'Sign in'}
                    description="To back up, or to restore a backup"
                    onPress={() => navigation.navigate('SignIn', {})}
                />
                {signOutRow}
            </Card>
        )
    }
    return (
        <>
            <Card>
                <ListRow
                    icon="cloud-download-outline"
                    title="Restore from cloud"
                    description="Adds your backup to this phone"
                    onPress={() => navigation.navigate('Restore', {})}
                />
                <DownloadDataRow />
                {signOutRow}
            </Card>
            <Card>
                <ListRow
                    icon="cloud-remove-outline"
                    title="Delete my cloud data"
                    isDestructive
                    trailing={null}
                    disabled={isPending}
                    onPress={confirmCloudDeletion}
                />
                <ListRow
                    icon="account-remove-outline"
                    title="Delete account"
                    isDestructive
                    trailing={null}
                    disabled={isPending}
                    onPress={confirmAccountDeletion}
                />
            </Card>
        </>
    )
}

export default AccountCards
