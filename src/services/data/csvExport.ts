import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import kebabCase from 'lodash/kebabCase'
import Papa from 'papaparse'
import { createExportRows, FORMULA_PATTERN } from '../../models/exportFormat'
import type { Stats } from '../../models/stats'
import type { SharedFile } from '../../types/device'

export const createCsvExport = (
    stats: Stats,
    periodName: string,
): SharedFile => {
    const csv = Papa.unparse(createExportRows(stats), {
        newline: '\r\n',
        escapeFormulae: FORMULA_PATTERN,
    })
    return {
        name: `luckpenny-${kebabCase(periodName)}.csv`,
        mimeType: 'text/csv',
        // Without the byte order mark, Excel misreads £ and accents.
        bytes: utf8fromStringLoose(Papa.BYTE_ORDER_MARK + csv),
    }
}
