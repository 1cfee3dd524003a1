import { useNavigation } from '@react-navigation/native'
import React, { useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'
import AppButton from '../components/atoms/AppButton'
import IconButton from '../components/atoms/IconButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import SearchHeader from '../components/molecules/SearchHeader'
import StartQueueButton from '../components/molecules/StartQueueButton'
import LinkList from '../components/organisms/LinkList'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { selectLinks } from '../store/links/selectors'
import { selectIsReady } from '../store/startup/slice'
import { SPACING } from '../theme/metrics'

const LinksScreen: React.FC = () => {
    const navigation = useNavigation()
    const isReady = useAppSelector(selectIsReady)
    const hasLinks = useAppSelector(state => selectLinks(state).length > 0)
    const [query, setQuery] = useState('')
    // A keystroke shows at once, and the list follows.
    const listQuery = useDeferredValue(query)

    const openLinkForm = (): void => navigation.navigate('LinkForm')

    const renderContent = (): React.ReactElement =>
        hasLinks ? (
            <>
                {query === '' && (
                    <StartQueueButton style={styles.startButton} />
                )}
                <LinkList query={listQuery} />
            </>
        ) : (
            <EmptyState
                icon="link-variant"
                title="No links yet"
                message="Save the comps that you enter daily, weekly or monthly, and see which are due.">
                <AppButton
                    label="Add your first link"
                    icon="plus"
                    onPress={openLinkForm}
                />
                <AppButton
                    label="Import bookmarks"
                    variant="text"
                    onPress={() => navigation.navigate('Import')}
                />
            </EmptyState>
        )

    return (
        <TabScreenLayout>
            <SearchHeader title="Links" query={query} onQueryChange={setQuery}>
                <IconButton
                    icon="plus"
                    label="Add link"
                    onPress={openLinkForm}
                />
            </SearchHeader>
            {isReady ? renderContent() : <LoadingIndicator />}
        </TabScreenLayout>
    )
}

const styles = StyleSheet.create({
    startButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
})

export default LinksScreen
