import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import Card from '../components/atoms/Card'
import ListRow from '../components/molecules/ListRow'
import TabHeader from '../components/molecules/TabHeader'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import { SPACING } from '../theme/metrics'

const MoreScreen: React.FC = () => {
    const navigation = useNavigation()
    return (
        <TabScreenLayout>
            <TabHeader title="More" />
            <ScrollView contentContainerStyle={styles.content}>
                <Card>
                    <ListRow
                        icon="account-circle-outline"
                        title="Plan & account"
                        description="Premium, backup and restore"
                        onPress={() => navigation.navigate('PlanAccount')}
                    />
                </Card>
                <Card>
                    <ListRow
                        icon="tray-arrow-up"
                        title="Export"
                        description="A spreadsheet of entries and wins"
                        onPress={() => navigation.navigate('Export')}
                    />
                    <ListRow
                        icon="tray-arrow-down"
                        title="Import"
                        description="Wins from a spreadsheet, links from bookmarks"
                        onPress={() => navigation.navigate('Import')}
                    />
                </Card>
                <Card>
                    <ListRow
                        icon="cog-outline"
                        title="Settings"
                        description="Sounds, confetti and the daily reminder"
                        onPress={() => navigation.navigate('Settings')}
                    />
                    <ListRow
                        icon="help-circle-outline"
                        title="Help"
                        description="Undo, past days and backup"
                        onPress={() => navigation.navigate('Help')}
                    />
                </Card>
            </ScrollView>
        </TabScreenLayout>
    )
}

const styles = StyleSheet.create({
    content: {
        gap: SPACING.md,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.md,
    },
})

export default MoreScreen
