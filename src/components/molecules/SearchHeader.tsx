import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING, TAB_HEADER_HEIGHT } from '../../theme/metrics'
import AppTextInput from '../atoms/AppTextInput'
import IconButton from '../atoms/IconButton'
import TabHeader from './TabHeader'

interface SearchHeaderProps {
    title: string
    query: string
    onQueryChange: (query: string) => void
    /** Icon buttons, shown after the search button. */
    children: React.ReactNode
}

/** A tab's header, whose search button replaces it with a field. */
const SearchHeader: React.FC<SearchHeaderProps> = ({
    title,
    query,
    onQueryChange,
    children,
}) => {
    const [isSearching, setIsSearching] = useState(false)
    const label = `Search ${title.toLowerCase()}`

    const closeSearch = (): void => {
        setIsSearching(false)
        onQueryChange('')
    }

    if (!isSearching) {
        return (
            <TabHeader title={title}>
                <IconButton
                    icon="magnify"
                    label={label}
                    onPress={() => setIsSearching(true)}
                />
                {children}
            </TabHeader>
        )
    }
    return (
        <View style={styles.header}>
            <AppTextInput
                label={label}
                placeholder={label}
                value={query}
                onChangeText={onQueryChange}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            <IconButton
                icon="close"
                label="Close search"
                onPress={closeSearch}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TAB_HEADER_HEIGHT,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
    },
    input: { flex: 1 },
})

export default SearchHeader
