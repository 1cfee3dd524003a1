import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useMarkReceived } from '../../hooks/useMarkReceived'
import { createChoices } from '../../models/choice'
import { formatMonth } from '../../models/day'
import { formatPounds } from '../../models/money'
import { sumPrizePence, type Win } from '../../models/win'
import {
    groupWinsByMonth,
    searchWins,
    type WinSection,
} from '../../models/winList'
import { selectWins } from '../../store/wins/selectors'
import { SPACING } from '../../theme/metrics'
import ChoiceGroup from '../molecules/ChoiceGroup'
import EmptyState from '../molecules/EmptyState'
import SectionHeader from '../molecules/SectionHeader'
import CardSectionList from './CardSectionList'
import WinRow from './WinRow'

const FILTER_CHOICES = createChoices({ all: 'All', pending: 'Still waiting' })

const renderHeader = ({ key, data }: WinSection): React.ReactElement => (
    <SectionHeader
        title={formatMonth(key)}
        detail={
            data.some(win => win.valuePence !== null)
                ? formatPounds(sumPrizePence(data))
                : undefined
        }
    />
)

interface WinListProps {
    query: string
}

const WinList: React.FC<WinListProps> = ({ query }) => {
    const [filter, setFilter] = useState<'all' | 'pending'>('all')
    const matchingWins = searchWins(useAppSelector(selectWins), query)
    const wins =
        filter === 'all'
            ? matchingWins
            : matchingWins.filter(win => win.deliveryStatus === 'pending')

    const markReceived = useMarkReceived()

    const renderRow = (win: Win): React.ReactElement => (
        <WinRow win={win} onMarkReceived={markReceived} />
    )

    const emptyState =
        query === '' ? (
            <EmptyState
                icon="package-variant-closed-check"
                title="Nothing to wait for"
                message="A new win is listed here until you mark it received."
            />
        ) : (
            <EmptyState
                icon="magnify"
                title="No wins match"
                message="Try part of a prize, a promoter or a note."
            />
        )

    return (
        <>
            <View style={styles.filter}>
                <ChoiceGroup
                    label="Show"
                    choices={FILTER_CHOICES}
                    value={filter}
                    onChange={setFilter}
                />
            </View>
            {wins.length === 0 ? (
                emptyState
            ) : (
                <CardSectionList
                    sections={groupWinsByMonth(wins)}
                    renderHeader={renderHeader}
                    renderRow={renderRow}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    filter: { paddingHorizontal: SPACING.md },
})

export default React.memo(WinList)
