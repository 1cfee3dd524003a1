export interface SheetRow {
    /** As a spreadsheet program shows it, from 1. */
    rowNumber: number
    /** Sanitised text. At least one cell is not empty. */
    cells: string[]
}

export interface Sheet {
    /** Null for a CSV or TSV file. */
    name: string | null
    rows: SheetRow[]
}

export const countFilledCells = (cells: string[]): number =>
    cells.filter(Boolean).length
