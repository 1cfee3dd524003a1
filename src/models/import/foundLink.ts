import { formatTitle } from '../linkTitle'
import { getUrlKey } from '../url'
import { deriveRecordId } from './importedRecord'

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

/** Includes the path, because a list often has many links to one host. */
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
        title: formatTitle(title.normalize(), getDefaultTitle(url)),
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
