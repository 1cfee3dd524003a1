import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation'
import { useSaveChange } from '../../hooks/useSaveChange'
import { formatDayOfMonth } from '../../models/day'
import { formatPounds } from '../../models/money'
import type { Win } from '../../models/win'
import { updateWins } from '../../store/wins/thunks'
import AppText from '../atoms/AppText'
import DeletableRow from '../molecules/DeletableRow'
import RecordSummary from '../molecules/RecordSummary'

interface WinRowProps {
    win: Win
}

const WinRow: React.FC<WinRowProps> = ({ win }) => {
    const navigation = useNavigation()
    const confirmDeletion = useDeleteConfirmation('win')
    const saveChange = useSaveChange()

    const deleteWin = async (): Promise<void> => {
        if (await confirmDeletion(win.item)) {
            await saveChange(updateWins([win.id], { deleted: true }))
        }
    }

    return (
        <DeletableRow
            onEdit={() => navigation.navigate('WinForm', { winId: win.id })}
            onDelete={deleteWin}>
            <RecordSummary
                category={win.category}
                title={win.item}
                details={[win.promoter, formatDayOfMonth(win.dayDate)]}>
                {win.valuePence !== null && (
                    <AppText variant="heading" color="accent">
                        {formatPounds(win.valuePence)}
                    </AppText>
                )}
            </RecordSummary>
        </DeletableRow>
    )
}

export default React.memo(WinRow)
