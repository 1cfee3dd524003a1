import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useShowSnackbar } from '../../context/snackbarContext'
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation'
import { useSaveChange } from '../../hooks/useSaveChange'
import { formatDayOfMonth } from '../../models/day'
import type { Win } from '../../models/win'
import { updateWins } from '../../store/wins/thunks'
import IconButton from '../atoms/IconButton'
import DeletableRow from '../molecules/DeletableRow'
import WinSummary from '../molecules/WinSummary'

interface WinRowProps {
    win: Win
}

const WinRow: React.FC<WinRowProps> = ({ win }) => {
    const navigation = useNavigation()
    const confirmDeletion = useDeleteConfirmation('win')
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()

    const updateWin = (changes: Partial<Win>): Promise<boolean> =>
        saveChange(updateWins([win.id], changes))

    const deleteWin = async (): Promise<void> => {
        if (await confirmDeletion(win.item)) {
            await updateWin({ deleted: true })
        }
    }

    const markReceived = async (): Promise<void> => {
        if (await updateWin({ deliveryStatus: 'received' })) {
            showSnackbar({
                text: 'Marked as received',
                onUndo: () => updateWin({ deliveryStatus: 'pending' }),
            })
        }
    }

    return (
        <DeletableRow
            onEdit={() => navigation.navigate('WinForm', { winId: win.id })}
            onDelete={deleteWin}
            buttons={
                win.deliveryStatus === 'pending' && (
                    <IconButton
                        icon="package-variant-closed-check"
                        label={`Mark received: ${win.item}`}
                        color="primary"
                        onPress={markReceived}
                    />
                )
            }>
            <WinSummary win={win} dateText={formatDayOfMonth(win.dayDate)} />
        </DeletableRow>
    )
}

export default React.memo(WinRow)
