import trim from 'lodash/trim'
import { sanitizeText } from '../text'
import { findUrls, parseHttpUrl, type UrlMatch } from '../url'
import { createFoundLink, type LinkSource } from './foundLink'
import {
    createRowLimitError,
    MAX_ROW_COUNT,
    ImportRefusedError,
} from './limits'

const URL_PREFIX = /https?:\/\/(www\.)?|www\./gi
const SEPARATOR_BEFORE_URL = /[,;|](?=https?:\/\/|www\.)/gi
const LIST_MARKER = /^\s*(\d+[.)]|[-*•])\s+/
// The start of an aside that holds the URL, as in "(see https://…)".
const UNCLOSED_BRACKET = /\([^()]*$/
const TITLE_PUNCTUATION = ' \t\u00A0-–—:;,.|*•<>[]"“”'

const cleanTitle = (text: string): string =>
    trim(text.replace(UNCLOSED_BRACKET, ''), TITLE_PUNCTUATION)

/** A line that is only an address needs neither a scheme nor "www.". */
const findLineUrls = (line: string): UrlMatch[] => {
    const matches = findUrls(line)
    const url = matches.length === 0 && line.includes('.') && parseHttpUrl(line)
    return url ? [{ url, index: 0 }] : matches
}

/** The text before each URL, then the text after the last one. */
const splitAroundUrls = (line: string, matches: UrlMatch[]): string[] => [
    line.slice(0, matches.at(0)?.index),
    ...matches.map((match, index) =>
        line
            .slice(match.index, matches.at(index + 1)?.index)
            .replace(/^\S+/, ''),
    ),
]

/** A title is the text before its URL. A line's only URL can also take the text after or above it. */
export const findTextLinks = (text: string): LinkSource => {
    if ((text.match(URL_PREFIX)?.length ?? 0) > MAX_ROW_COUNT) {
        throw createRowLimitError('links')
    }
    const source: LinkSource = { links: [], unsupportedCount: 0 }
    let titleAbove = ''
    for (const rawLine of sanitizeText(text).split(/\r\n?|\n/)) {
        const line = rawLine
            .replace(LIST_MARKER, '')
            .replace(SEPARATOR_BEFORE_URL, ' ')
            .trim()
        const matches = findLineUrls(line)
        const titles = splitAroundUrls(line, matches).map(cleanTitle)
        const fallbackTitle =
            matches.length === 1 ? titles[1] || titleAbove : ''
        matches.forEach(({ url }, index) =>
            source.links.push(
                createFoundLink(url, titles[index] || fallbackTitle),
            ),
        )
        if (source.links.length > MAX_ROW_COUNT) {
            throw createRowLimitError('links')
        }
        titleAbove = matches.length === 0 ? titles[0] : ''
    }
    return source
}

/** Returns at least one link, or throws ImportRefusedError. */
export const parsePastedLinks = (text: string): LinkSource => {
    const source = findTextLinks(text)
    if (source.links.length === 0) {
        throw new ImportRefusedError(
            'Copy some text with web addresses in it first, then paste it here.',
        )
    }
    return source
}
