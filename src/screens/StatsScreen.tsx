import { useNavigation } from '@react-navigation/native'
import React from 'react'
import AppButton from '../components/atoms/AppButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import TabHeader from '../components/molecules/TabHeader'
import StatsReport from '../components/organisms/StatsReport'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { selectHasEntries } from '../store/entries/selectors'
import { selectIsReady } from '../store/startup/slice'
import { selectHasWins } from '../store/wins/selectors'

const StatsScreen: React.FC = () => {
    const navigation = useNavigation()
    const isReady = useAppSelector(selectIsReady)
    const hasHistory = useAppSelector(
        state => selectHasEntries(state) || selectHasWins(state),
    )

    const renderContent = (): React.ReactElement =>
        hasHistory ? (
            <StatsReport />
        ) : (
            <EmptyState icon="chart-bar" title="Log an entry to see stats.">
                <AppButton
                    label="Go to Today"
                    onPress={() =>
                        navigation.navigate('Tabs', { screen: 'Today' })
                    }
                />
            </EmptyState>
        )

    return (
        <TabScreenLayout>
            <TabHeader title="Stats" />
            {isReady ? renderContent() : <LoadingIndicator />}
        </TabScreenLayout>
    )
}

export default StatsScreen
