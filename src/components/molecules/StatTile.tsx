import React from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'

interface StatTileProps {
    label: string
    value: string
    detail?: string | null
    color?: ColorName
}

const StatTile: React.FC<StatTileProps> = ({ label, value, detail, color }) => (
    <Card
        accessible
        aria-label={label}
        aria-valuetext={detail ? `${value}, ${detail}` : value}
        style={styles.tile}>
        <AppText variant="title" color={color}>
            {value}
        </AppText>
        <AppText variant="small" color="secondaryText">
            {label}
        </AppText>
        {detail ? (
            <AppText variant="small" color="secondaryText">
                {detail}
            </AppText>
        ) : null}
    </Card>
)

const styles = StyleSheet.create({
    // Three fit in a row. A long value widens its tile, and the row wraps.
    tile: {
        flexGrow: 1,
        minWidth: '31%',
        paddingHorizontal: 10,
        paddingVertical: SPACING.sm,
    },
})

export default StatTile
