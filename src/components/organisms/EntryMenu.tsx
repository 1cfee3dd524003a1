import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { type CategoryId, getCategoryLabel } from '../../models/category'
import { formatCount } from '../../models/text'
import { selectShownEntryCount } from '../../store/entries/selectors'
import { undoEntry } from '../../store/entries/thunks'
import AppButton from '../atoms/AppButton'
import AppDialog from '../molecules/AppDialog'
import MenuItem from '../molecules/MenuItem'

interface EntryMenuProps {
    category: CategoryId
    onClose: () => void
}

const EntryMenu: React.FC<EntryMenuProps> = ({ category, onClose }) => {
    const saveChange = useSaveChange()
    const count = useAppSelector(state =>
        selectShownEntryCount(state, category),
    )

    const undoAndClose = (): void => {
        onClose()
        saveChange(undoEntry(category))
    }

    return (
        <AppDialog
            title={`${getCategoryLabel(category)}: ${formatCount(count, 'entry', 'entries')}`}
            onDismiss={onClose}
            actions={
                <AppButton label="Close" variant="text" onPress={onClose} />
            }>
            <MenuItem
                icon="undo"
                title="Undo one (−1)"
                disabled={count === 0}
                onPress={undoAndClose}
            />
        </AppDialog>
    )
}

export default EntryMenu
