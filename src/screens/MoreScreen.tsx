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
                        icon="cog-outline"
                        title="Settings"
                        description="Sounds and confetti"
                        onPress={() => navigation.navigate('Settings')}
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
