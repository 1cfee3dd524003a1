import { COLUMN_FIELD_LABELS, REQUIRED_FIELDS } from './columns'
import type { WinTable } from './winTable'

/** Null when the file has only one table. */
export const getTableName = (
    tables: WinTable[],
    index: number,
): string | null => {
    if (tables.length === 1) {
        return null
    }
    const { sheetName } = tables[index]
    const sheetTables = tables.filter(table => table.sheetName === sheetName)
    const tableNumber = sheetTables.indexOf(tables[index]) + 1
    if (sheetName === null) {
        return `Table ${tableNumber}`
    }
    return sheetTables.length === 1
        ? sheetName
        : `${sheetName}, table ${tableNumber}`
}

const getTableWarning = (
    { fields, detectedDateOrder }: WinTable,
    hasMonthFirstTable: boolean,
): string | null => {
    const missingLabels = REQUIRED_FIELDS.filter(
        field => !fields.includes(field),
    ).map(field => COLUMN_FIELD_LABELS[field])
    if (missingLabels.length > 0) {
        return `No column is matched to ${missingLabels.join(' or ')}, so these rows can’t be imported yet.`
    }
    if (detectedDateOrder === 'monthFirst') {
        return 'These dates only make sense with the month first, like 12/31/2026. You can switch that under Columns.'
    }
    return detectedDateOrder === 'ambiguous' && hasMonthFirstTable
        ? 'These dates may have the month first too. You can switch that under Columns.'
        : null
}

/** What the user should check in the included tables. */
export const listTableWarnings = (tables: WinTable[]): string[] => {
    const hasMonthFirstTable = tables.some(
        table => table.detectedDateOrder === 'monthFirst',
    )
    return tables.flatMap((table, index) => {
        const warning =
            table.isIncluded && getTableWarning(table, hasMonthFirstTable)
        if (!warning) {
            return []
        }
        const name = getTableName(tables, index)
        return name === null ? warning : `${name}: ${warning}`
    })
}
