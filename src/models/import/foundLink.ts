import { MAX_TITLE_LENGTH } from '../link'
import { sanitizeText, truncateText } from '../text'
import { getUrlKey } from '../url'
import { deriveRecordId } from './importedRecord'
import { normalizeLine } from './normalize'

/** An http(s) URL from a bookmarks file or from text. */
export interface FoundLink {
    id: string
    urlKey: string
    url: string
    title: string
    /** The bookmark folder and its parents. Empty outside any folder. */
    folderPath: string
}

export interface LinkSource {
    links: FoundLink[]
    /** The number of bookmarks that are not http(s) URLs. */
    unsupportedCount: number
}

const getDefaultTitle = (url: string): string =>
    url.replace(/^https?:\/\/(www\.)?|\/?([?#].*)?$/gi, '')

export const createFoundLink = (
    url: string,
    title: string,
    folderPath: string = '',
): FoundLink => {
    const urlKey = getUrlKey(url)
    return {
        id: deriveRecordId(urlKey),
        urlKey,
        url,
        title: truncateText(
            normalizeLine(sanitizeText(title)) || getDefaultTitle(url),
            MAX_TITLE_LENGTH,
        ),
        folderPath,
    }
}

/** In order of first appearance. */
export const countLinksByFolder = (links: FoundLink[]): Map<string, number> => {
    const counts = new Map<string, number>()
    for (const { folderPath } of links) {
        counts.set(folderPath, (counts.get(folderPath) ?? 0) + 1)
    }
    return counts
}
