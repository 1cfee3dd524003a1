import React from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import RecordWinButton from '../components/molecules/RecordWinButton'
import DayCard from '../components/organisms/DayCard'
import DayHeader from '../components/organisms/DayHeader'
import EntryGrid from '../components/organisms/EntryGrid'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import { SPACING } from '../theme/metrics'

const TodayScreen: React.FC = () => (
    <TabScreenLayout>
        <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <DayHeader />
            <DayCard />
            <EntryGrid />
            <RecordWinButton />
        </ScrollView>
    </TabScreenLayout>
)

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
})

export default TodayScreen
