import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation'
import { useSaveChange } from '../../hooks/useSaveChange'
import { formatDayOfMonth } from '../../models/day'
import type { Win } from '../../models/win'
import { updateWins } from '../../store/wins/thunks'
import DeletableRow from '../molecules/DeletableRow'
import MarkReceivedButton from '../molecules/MarkReceivedButton'
import WinSummary from '../molecules/WinSummary'

interface WinRowProps {
    win: Win
    onMarkReceived: (win: Win) => void
}

const WinRow: React.FC<WinRowProps> = ({ win, onMarkReceived }) => {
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
            onDelete={deleteWin}
            footer={
                win.deliveryStatus === 'pending' && (
                    <MarkReceivedButton
                        item={win.item}
                        onPress={() => onMarkReceived(win)}
                    />
                )
            }>
            <WinSummary win={win} dateText={formatDayOfMonth(win.dayDate)} />
        </DeletableRow>
    )
}

export default React.memo(WinRow)
