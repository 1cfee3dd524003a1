import { useNavigation } from '@react-navigation/native'
import React, { useDeferredValue, useState } from 'react'
import AppButton from '../components/atoms/AppButton'
import IconButton from '../components/atoms/IconButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import RecordWinButton from '../components/molecules/RecordWinButton'
import SearchHeader from '../components/molecules/SearchHeader'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import WinList from '../components/organisms/WinList'
import { useAppSelector } from '../hooks/useAppStore'
import { selectIsReady } from '../store/startup/slice'
import { selectHasWins } from '../store/wins/selectors'

const WinsScreen: React.FC = () => {
    const navigation = useNavigation()
    const isReady = useAppSelector(selectIsReady)
    const hasWins = useAppSelector(selectHasWins)
    const [query, setQuery] = useState('')
    // A keystroke shows at once, and the list follows.
    const listQuery = useDeferredValue(query)

    const renderContent = (): React.ReactElement =>
        hasWins ? (
            <WinList query={listQuery} />
        ) : (
            <EmptyState
                icon="trophy-outline"
                title="No wins yet — your first one will be celebrated here.">
                <RecordWinButton />
                <AppButton
                    label="Import a spreadsheet"
                    variant="text"
                    onPress={() => navigation.navigate('Import')}
                />
            </EmptyState>
        )

    return (
        <TabScreenLayout>
            <SearchHeader title="Wins" query={query} onQueryChange={setQuery}>
                <IconButton
                    icon="plus"
                    label="Add win"
                    onPress={() => navigation.navigate('WinForm', {})}
                />
            </SearchHeader>
            {isReady ? renderContent() : <LoadingIndicator />}
        </TabScreenLayout>
    )
}

export default WinsScreen
