import { Parser } from 'htmlparser2'
import {
    createFoundLink,
    type LinkSource,
} from '../../../models/import/foundLink'
import {
    createRowLimitError,
    MAX_ROW_COUNT,
} from '../../../models/import/limits'
import { normalizeLine } from '../../../models/import/normalize'
import { parseHttpUrl } from '../../../models/url'

/** Every browser exports the Netscape bookmark format. */
export const isBookmarksHtml = (text: string): boolean =>
    /<!DOCTYPE NETSCAPE-Bookmark|<DT>\s*<A\s/i.test(text)

/** In this format, an H3 names the folder whose content is the next DL. */
export const parseBookmarks = (html: string): LinkSource => {
    if ((html.match(/<a\s/gi)?.length ?? 0) > MAX_ROW_COUNT) {
        throw createRowLimitError('links')
    }
    const source: LinkSource = { links: [], unsupportedCount: 0 }
    const folderPaths: string[] = []
    let folderName = ''
    let elementText = ''
    let href = ''

    const addBookmark = (): void => {
        const url = parseHttpUrl(href.trim().replaceAll(' ', '%20'))
        if (url === null) {
            source.unsupportedCount += 1
        } else {
            source.links.push(
                createFoundLink(url, elementText, folderPaths.at(-1)),
            )
        }
    }

    new Parser({
        onopentag: (name, attributes) => {
            if (name === 'a' || name === 'h3') {
                elementText = ''
                href = attributes.href ?? ''
            } else if (name === 'dl') {
                folderPaths.push(
                    [folderPaths.at(-1), folderName]
                        .filter(Boolean)
                        .join(' › '),
                )
                folderName = ''
            }
        },
        ontext: text => {
            elementText += text
        },
        onclosetag: name => {
            if (name === 'a') {
                addBookmark()
            } else if (name === 'h3') {
                folderName = normalizeLine(elementText.trim())
            } else if (name === 'dl') {
                folderPaths.pop()
            }
        },
    }).end(html)
    return source
}
