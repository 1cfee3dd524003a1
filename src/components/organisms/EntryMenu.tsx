import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { type CategoryId, getCategoryLabel } from '../../models/category'
import { formatEntryCount } from '../../models/text'
import { selectShownEntryCount } from '../../store/entries/selectors'
import { undoEntry } from '../../store/entries/thunks'
import ActionMenu from '../molecules/ActionMenu'

interface EntryMenuProps {
    category: CategoryId
    onSetCount: () => void
    onClose: () => void
}

const EntryMenu: React.FC<EntryMenuProps> = ({
    category,
    onSetCount,
    onClose,
}) => {
    const saveChange = useSaveChange()
    const count = useAppSelector(state =>
        selectShownEntryCount(state, category),
    )

    return (
        <ActionMenu
            title={`${getCategoryLabel(category)}: ${formatEntryCount(count)}`}
            onClose={onClose}
            actions={[
                {
                    icon: 'undo',
                    title: 'Undo one (−1)',
                    disabled: count === 0,
                    isRepeatable: true,
                    onPress: () => saveChange(undoEntry(category)),
                },
                { icon: 'numeric', title: 'Set count', onPress: onSetCount },
            ]}
        />
    )
}

export default EntryMenu
