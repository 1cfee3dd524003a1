import React from 'react'
import { SectionList, StyleSheet } from 'react-native'
import { SPACING } from '../../theme/metrics'
import CardSegment from '../atoms/CardSegment'

interface ListSection<Item> {
    key: string
    data: Item[]
}

interface CardSectionListProps<Item, Section> {
    sections: (Section & ListSection<Item>)[]
    renderHeader: (section: Section) => React.ReactElement
    renderRow: (item: Item) => React.ReactElement
}

/** A virtualised list that draws each section as one card. */
const CardSectionList = <Item extends { id: string }, Section>({
    sections,
    renderHeader,
    renderRow,
}: CardSectionListProps<Item, Section>): React.ReactElement => (
    <SectionList<Item, Section>
        sections={sections}
        keyExtractor={item => item.id}
        renderSectionHeader={({ section }) => renderHeader(section)}
        renderItem={({ item, index, section }) => (
            <CardSegment
                isFirst={index === 0}
                isLast={index === section.data.length - 1}>
                {renderRow(item)}
            </CardSegment>
        )}
        initialNumToRender={16}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
    />
)

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
})

export default CardSectionList
