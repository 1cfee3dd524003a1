import { formatInteger } from '../text'

export const BYTES_PER_MEGABYTE = 1024 * 1024
export const MAX_FILE_MEGABYTES = 10
export const MAX_ROW_COUNT = 20_000

/** Where a parser stops. The margin is for titles and headings, which MAX_ROW_COUNT excludes. */
export const MAX_PARSED_ROW_COUNT = MAX_ROW_COUNT + 200

/** Refuses a whole file or pasted text. `message` is for the user. */
export class ImportRefusedError extends Error {}

export const createRowLimitError = (
    unit: 'rows' | 'links',
): ImportRefusedError =>
    new ImportRefusedError(
        `That is more than ${formatInteger(MAX_ROW_COUNT)} ${unit}. Split them up and import each part.`,
    )
