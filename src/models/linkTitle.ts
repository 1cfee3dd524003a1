import trim from 'lodash/trim'
import { MAX_TITLE_LENGTH } from './link'
import { sanitizeText, truncateText } from './text'

// The start of an aside that held the URL, as in "(see https://…)".
const UNCLOSED_BRACKET = /\([^()]*$/
const SEPARATORS = ' \t\u00A0-–—:;,.|*•<>[]"“”'

/** Removes the punctuation that joined `text` to a URL. */
export const trimSeparators = (text: string): string =>
    trim(text.replace(UNCLOSED_BRACKET, ''), SEPARATORS)

/** Returns one line that fits a link's title, from `fallbackText` when `text` is blank. */
export const formatTitle = (text: string, fallbackText: string): string =>
    truncateText(
        sanitizeText(text).replace(/\s+/g, ' ') || fallbackText,
        MAX_TITLE_LENGTH,
    )
