import React from 'react'
import Card from '../components/atoms/Card'
import InlineNote from '../components/molecules/InlineNote'
import ListRow from '../components/molecules/ListRow'
import LastImportCard from '../components/organisms/LastImportCard'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import type { RootScreenProps } from '../types/navigation'

const ImportScreen: React.FC<RootScreenProps<'Import'>> = ({ navigation }) => (
    <StackScreenLayout>
        <LastImportCard />
        <Card>
            <ListRow
                icon="trophy-outline"
                title="Import wins"
                description="From a spreadsheet or an export"
                onPress={() => navigation.navigate('ImportWins')}
            />
            <ListRow
                icon="link-variant"
                title="Import links"
                description="From browser bookmarks or a pasted list"
                onPress={() => navigation.navigate('ImportLinks')}
            />
        </Card>
        <InlineNote
            icon="eye-outline"
            text="You see a preview before anything is saved, and importing the same file twice adds nothing."
        />
        <InlineNote
            icon="cloud-download-outline"
            text="Entries can’t be imported. They come back through Restore, in Plan & account."
        />
    </StackScreenLayout>
)

export default ImportScreen
