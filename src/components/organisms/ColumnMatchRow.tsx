import React, { useState } from 'react'
import {
    COLUMN_FIELD_LABELS,
    type ColumnField,
} from '../../models/import/columns'
import { normalizeLine } from '../../models/import/normalize'
import { assignColumn, type WinTable } from '../../models/import/winTable'
import { truncateText } from '../../models/text'
import AppText from '../atoms/AppText'
import type { IconName } from '../atoms/Icon'
import ActionMenu from '../molecules/ActionMenu'
import ListRow from '../molecules/ListRow'

const MAX_TEXT_LENGTH = 40

/** The fields that the user can choose. The others identify a win in Luckpenny's own export. */
const FIELD_OPTIONS: { field: ColumnField; icon: IconName }[] = [
    { field: 'dayDate', icon: 'calendar-blank-outline' },
    { field: 'item', icon: 'trophy-outline' },
    { field: 'valuePence', icon: 'currency-gbp' },
    { field: 'promoter', icon: 'storefront-outline' },
    { field: 'category', icon: 'shape-outline' },
    { field: 'notifiedBy', icon: 'bell-outline' },
    { field: 'deliveryStatus', icon: 'package-variant-closed' },
    { field: 'notes', icon: 'note-text-outline' },
    { field: 'ignored', icon: 'eye-off-outline' },
]

const shortenCell = (text: string): string =>
    truncateText(normalizeLine(text), MAX_TEXT_LENGTH)

interface ColumnMatchRowProps {
    table: WinTable
    columnIndex: number
    onChange: (table: WinTable) => void
}

/** Renders nothing for an empty column, or one whose field cannot be chosen. */
const ColumnMatchRow: React.FC<ColumnMatchRowProps> = ({
    table,
    columnIndex,
    onChange,
}) => {
    const [isMenuOpen, setIsMenuOpen] = useState(false)
    const option = FIELD_OPTIONS.find(
        ({ field }) => field === table.fields[columnIndex],
    )
    const exampleRow = table.rows.find(row => row.cells[columnIndex])
    if (!option || !exampleRow) {
        return null
    }
    const title =
        shortenCell(table.headings[columnIndex]) || `Column ${columnIndex + 1}`
    const fieldLabel = COLUMN_FIELD_LABELS[option.field]

    return (
        <>
            <ListRow
                icon={option.icon}
                title={title}
                description={shortenCell(exampleRow.cells[columnIndex])}
                aria-label={`Match ${title}`}
                aria-valuetext={fieldLabel}
                trailing={
                    <AppText variant="label" color="primary">
                        {fieldLabel}
                    </AppText>
                }
                onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && (
                <ActionMenu
                    title={`What is in “${title}”?`}
                    actions={FIELD_OPTIONS.map(({ field, icon }) => ({
                        icon,
                        title: COLUMN_FIELD_LABELS[field],
                        onPress: () =>
                            onChange(assignColumn(table, columnIndex, field)),
                    }))}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
        </>
    )
}

export default ColumnMatchRow
