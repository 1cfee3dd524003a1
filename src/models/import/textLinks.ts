import { trimSeparators } from '../linkTitle'
import { sanitizeText } from '../text'
import { findUrls, parseHttpUrl, type UrlMatch } from '../url'
import { createFoundLink, type FoundLink, type LinkSource } from './foundLink'
import {
    createRowLimitError,
    MAX_ROW_COUNT,
    ImportRefusedError,
} from './limits'

const URL_PREFIX = /https?:\/\/(www\.)?|www\./gi
const SEPARATOR_BEFORE_URL = /[,;|](?=https?:\/\/|www\.)/gi
const FILLED_LINE = /\S.*/g
const LIST_MARKER = /^\s*(\d+[.)]|[-*•])\s+/
// Needs a path or a separator before it, unlike the name in "a Booking.com voucher".
const ADDRESS_WITHOUT_PREFIX =
    /(^|\s)([\w.-]+\.[a-z]{2,}\/\S*)|([-–—:] |\t)([\w.-]+\.(?:com|uk|org|net))$/

interface TextLine {
    urls: string[]
    /** The text before each URL, then the text after the last one. */
    titles: string[]
}

/** In a line without any other URL, an address needs neither a scheme nor "www.". */
const addMissingPrefix = (line: string): string => {
    if (!line.includes('.') || line.search(URL_PREFIX) !== -1) {
        return line
    }
    return (
        parseHttpUrl(line) ??
        line.replace(ADDRESS_WITHOUT_PREFIX, '$1$3https://$2$4')
    )
}

const splitAroundUrls = (line: string, matches: UrlMatch[]): string[] => [
    line.slice(0, matches.at(0)?.index),
    ...matches.map((match, index) =>
        line
            .slice(match.index, matches.at(index + 1)?.index)
            .replace(/^\S+/, ''),
    ),
]

const parseLine = (text: string): TextLine => {
    const line = addMissingPrefix(
        text.replace(LIST_MARKER, '').replace(SEPARATOR_BEFORE_URL, ' ').trim(),
    )
    const matches = findUrls(line)
    return {
        urls: matches.map(match => match.url),
        titles: splitAroundUrls(line, matches).map(trimSeparators),
    }
}

/** Empty unless `line` is only text. */
const getLineTitle = (line: TextLine | undefined): string =>
    line?.urls.length === 0 ? line.titles[0] : ''

/** A title is the text before its URL. A line's only URL can also take the text after it or an adjacent line. */
const findParagraphLinks = (paragraph: string): FoundLink[] => {
    const lines = paragraph.split('\n').map(parseLine)
    const hasTitlesBelow =
        lines.length % 2 === 0 &&
        lines.every(
            ({ urls }, index) => urls.length === (index % 2 === 0 ? 1 : 0),
        )
    return lines.flatMap(({ urls, titles }, lineIndex) => {
        const adjacentLine = lines[lineIndex + (hasTitlesBelow ? 1 : -1)]
        const fallbackTitle =
            urls.length === 1 ? titles[1] || getLineTitle(adjacentLine) : ''
        return urls.map((url, index) =>
            createFoundLink(url, titles[index] || fallbackTitle),
        )
    })
}

export const findTextLinks = (text: string): LinkSource => {
    // Counting prefixes refuses most long lists before any URL is parsed.
    if ((text.match(URL_PREFIX)?.length ?? 0) > MAX_ROW_COUNT) {
        throw createRowLimitError('links')
    }
    // Each link can have its title on a line of its own.
    if ((text.match(FILLED_LINE)?.length ?? 0) > 2 * MAX_ROW_COUNT) {
        throw createRowLimitError('rows')
    }
    const links = sanitizeText(text)
        .replace(/\r\n?/g, '\n')
        .split(/\n\s*\n/)
        .flatMap(findParagraphLinks)
    if (links.length > MAX_ROW_COUNT) {
        throw createRowLimitError('links')
    }
    return { links, unsupportedCount: 0 }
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
