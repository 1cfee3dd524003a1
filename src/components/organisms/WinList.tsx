import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatMonth } from '../../models/day'
import { formatPounds } from '../../models/money'
import { sumPrizePence, type Win } from '../../models/win'
import { groupWinsByMonth, type WinSection } from '../../models/winList'
import { selectIsReady } from '../../store/startup/slice'
import { selectWins } from '../../store/wins/selectors'
import LoadingIndicator from '../atoms/LoadingIndicator'
import EmptyState from '../molecules/EmptyState'
import RecordWinButton from '../molecules/RecordWinButton'
import SectionHeader from '../molecules/SectionHeader'
import CardSectionList from './CardSectionList'
import WinRow from './WinRow'

const renderHeader = ({ key, data }: WinSection): React.ReactElement => (
    <SectionHeader
        title={formatMonth(key)}
        detail={formatPounds(sumPrizePence(data))}
    />
)

const renderRow = (win: Win): React.ReactElement => <WinRow win={win} />

const WinList: React.FC = () => {
    const isReady = useAppSelector(selectIsReady)
    const wins = useAppSelector(selectWins)

    if (!isReady) {
        return <LoadingIndicator />
    }
    if (wins.length === 0) {
        return (
            <EmptyState
                icon="trophy-outline"
                title="No wins yet — your first one will be celebrated here.">
                <RecordWinButton />
            </EmptyState>
        )
    }
    return (
        <CardSectionList
            sections={groupWinsByMonth(wins)}
            renderHeader={renderHeader}
            renderRow={renderRow}
        />
    )
}

export default WinList
