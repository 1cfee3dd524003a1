import React from 'react'
import { StyleSheet, View } from 'react-native'
import { formatInteger } from '../../models/text'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import SectionHeader from './SectionHeader'

const SAMPLE_SIZE = 3

interface ImportSampleProps<Item> {
    title: string
    detail?: string
    items: Item[]
    renderRow: (item: Item) => React.ReactElement
}

/** The first records of an import. Renders nothing without `items`. */
const ImportSample = <Item extends { id: string }>({
    title,
    detail,
    items,
    renderRow,
}: ImportSampleProps<Item>): React.ReactElement | null =>
    items.length === 0 ? null : (
        <View>
            <SectionHeader title={title} detail={detail} />
            <Card>
                {items.slice(0, SAMPLE_SIZE).map(item => (
                    <View key={item.id} accessible>
                        {renderRow(item)}
                    </View>
                ))}
                {items.length > SAMPLE_SIZE && (
                    <AppText
                        variant="label"
                        color="secondaryText"
                        style={styles.remainder}>
                        and {formatInteger(items.length - SAMPLE_SIZE)} more
                    </AppText>
                )}
            </Card>
        </View>
    )

const styles = StyleSheet.create({
    remainder: { paddingBottom: SPACING.md, textAlign: 'center' },
})

export default ImportSample
