import { validate as isUuid } from 'uuid'
import type { Win, WinFields } from '../win'
import { deriveRecordId, INITIAL_VERSION } from './importedRecord'

/** The cells that only Luckpenny's own export has. Empty for any other file. */
type ExportCells = Record<'id' | 'imported' | 'createdAt', string>

export type WinBuilder = (fields: WinFields, exportCells: ExportCells) => Win

const isInstant = (text: string): boolean =>
    /^[1-9]/.test(text) && new Date(text).toJSON() === text

/** One builder serves one sheet, and gives each of its wins a different id. */
export const createWinBuilder = (): WinBuilder => {
    const occurrenceCounts = new Map<string, number>()
    const usedIds = new Set<string>()

    const deriveWinId = ({
        dayDate,
        item,
        promoter,
        valuePence,
    }: WinFields): string => {
        const key = [dayDate, item, promoter, valuePence]
            .join('\0')
            .toLowerCase()
        const occurrenceCount = occurrenceCounts.get(key) ?? 0
        occurrenceCounts.set(key, occurrenceCount + 1)
        return deriveRecordId(`${key}\0${occurrenceCount}`)
    }

    return (fields, { id: exportedId, imported, createdAt }) => {
        let id = isUuid(exportedId)
            ? exportedId.toLowerCase()
            : deriveWinId(fields)
        // A row that was copied within an export repeats an id.
        while (usedIds.has(id)) {
            id = deriveWinId(fields)
        }
        usedIds.add(id)
        return {
            id,
            ...fields,
            imported:
                imported.toLowerCase() !== 'no' || fields.category === null,
            createdAt: isInstant(createdAt)
                ? createdAt
                : `${fields.dayDate}T00:00:00.000Z`,
            ...INITIAL_VERSION,
        }
    }
}
