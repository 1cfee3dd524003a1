import Papa from 'papaparse'
import type { LinkSource } from '../../../models/import/foundLink'
import { ImportRefusedError } from '../../../models/import/limits'
import { findTextLinks } from '../../../models/import/textLinks'
import type { PickedFile } from '../../../types/device'
import { isBookmarksHtml, parseBookmarks } from './bookmarks'
import { decodeText, readFileBytes } from './fileContent'

// Photos, PDFs, web pages, JSON and RTF contain URLs that are not the user's links.
const NOT_PLAIN_TEXT = /\0\0|^\s*(%PDF|<[!?]|<html|<svg|\{)/i

/** Separates the cells of a CSV file with tabs, because a comma can be part of a URL. */
const toPlainText = (fileName: string, text: string): string =>
    /\.csv$/i.test(fileName)
        ? Papa.parse<string[]>(text, { skipEmptyLines: true })
              .data.map(cells => cells.join('\t'))
              .join('\n')
        : text

/** Reads bookmarks or plain text. Resolves to at least one link, or rejects with ImportRefusedError. */
export const readLinkFile = async (file: PickedFile): Promise<LinkSource> => {
    const text = decodeText(await readFileBytes(file))
    const isBookmarks = isBookmarksHtml(text)
    if (!isBookmarks && NOT_PLAIN_TEXT.test(text)) {
        throw new ImportRefusedError(
            'This is not a bookmarks file. Export your bookmarks from your browser as HTML. If that gives you a ZIP file, unzip it first.',
        )
    }
    const source = isBookmarks
        ? parseBookmarks(text)
        : findTextLinks(toPlainText(file.name, text))
    if (source.links.length === 0) {
        throw new ImportRefusedError('There are no web addresses in this file.')
    }
    return source
}
