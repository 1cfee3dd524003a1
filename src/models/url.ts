import trimEnd from 'lodash/trimEnd'
import isURL from 'validator/lib/isURL'
import type { CategoryId } from './category'
import { countCodePoints, sanitizeText } from './text'

export const MAX_URL_LENGTH = 2048

const HTTP_PREFIX = /^https?:\/\//i
// A colon followed by a digit is a port, as in example.com:8080.
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:(?!\d)/i
// React Native's URL class is incomplete, so the parts are matched here.
const URL_PARTS = /^(?:https?:\/\/)?(?:www\.)?([^/?#]*)([^?#]*)\??([^#]*)(.*)/i
// The two ranges are emoji, which people type straight after an address.
const URL_IN_TEXT =
    /(^|[^\w@./])((?:https?:\/\/|www\.)[^\s<>"“”\u2600-\u27BF\uD800-\uDFFF]+)/gi
const TRAILING_PUNCTUATION = ".,;:!?'’]…*)"
const TRACKING_PARAMETER =
    /^(utm_\w+|fbclid|gclid|gad_\w+|[gw]braid|srsltid|dclid|msclkid|ttclid|twclid|igsh|igshid|mibextid|mc_cid|mc_eid|ref_src|_ga|_gl)(=|$)/i

const HOST_CATEGORIES: [RegExp, CategoryId][] = [
    [/(^|\.)(instagram\.com|instagr\.am)$/, 'instagram'],
    [/(^|\.)(facebook\.com|fb\.com|fb\.me|fb\.watch)$/, 'facebook'],
    [/(^|\.)(x\.com|twitter\.com)$/, 'x_twitter'],
    [/(^|\.)tiktok\.com$/, 'tiktok'],
    [/(^|\.)(youtube\.com|youtu\.be)$/, 'youtube'],
]

// Added by these sites' share buttons. On other sites the names can select a page.
const SHARE_PARAMETERS: Partial<Record<CategoryId, RegExp>> = {
    x_twitter: /^(s|t)=/,
    tiktok: /^(_r|_t|is_from_webapp|sender_device)=/,
    youtube: /^(si|feature)=/,
}

/** The app stores and opens no other URLs. */
export const hasHttpScheme = (url: string): boolean => HTTP_PREFIX.test(url)

const isHttpUrl = (url: string): boolean =>
    countCodePoints(url) <= MAX_URL_LENGTH &&
    // isURL alone accepts "https:example.com".
    hasHttpScheme(url) &&
    // isURL mutates its options, so each call has its own object.
    isURL(url, {
        protocols: ['http', 'https'],
        require_protocol: true,
        disallow_auth: true,
        allow_underscores: true,
    })

/** Also puts the scheme in lower case, because Android matches it exactly. */
export const addMissingScheme = (text: string): string => {
    const url = sanitizeText(text)
    return SCHEME_PREFIX.test(url)
        ? url.replace(SCHEME_PREFIX, scheme => scheme.toLowerCase())
        : `https://${url}`
}

/** Reads a typed address. Returns null unless it is an http(s) URL. */
export const parseHttpUrl = (text: string): string | null => {
    const url = addMissingScheme(text)
    return isHttpUrl(url) ? url : null
}

export interface UrlMatch {
    url: string
    /** Where the URL starts in the text. */
    index: number
}

/** Removes the punctuation of the surrounding sentence, but keeps a URL's own brackets. */
const trimPunctuation = (candidate: string): string => {
    const url = trimEnd(candidate, TRAILING_PUNCTUATION)
    const hasOpenBracket = url.lastIndexOf('(') > url.lastIndexOf(')')
    return hasOpenBracket && candidate[url.length] === ')' ? `${url})` : url
}

/** Finds the URLs in prose that start with http://, https:// or www. */
export const findUrls = (text: string): UrlMatch[] =>
    [...text.matchAll(URL_IN_TEXT)].flatMap(match => {
        const [, prefix, candidate] = match
        const url = parseHttpUrl(trimPunctuation(candidate))
        return url === null ? [] : { url, index: match.index + prefix.length }
    })

/** Reads copied or shared text: an address alone, or prose that contains one. */
export const findFirstUrl = (text: string): string | null =>
    parseHttpUrl(text) ?? findUrls(text).at(0)?.url ?? null

interface UrlParts {
    host: string
    path: string
    query: string
    fragment: string
}

const splitUrl = (url: string): UrlParts => {
    const [, host = '', path = '', query = '', fragment = ''] =
        URL_PARTS.exec(url) ?? []
    return { host: host.toLowerCase(), path, query, fragment }
}

/** In lower case and without "www.". */
export const getHost = (url: string): string => splitUrl(url).host

export const suggestCategory = (url: string): CategoryId => {
    const host = getHost(url)
    const match = HOST_CATEGORIES.find(([pattern]) => pattern.test(host))
    return match ? match[1] : 'website'
}

/** Equal for URLs that differ only by scheme, an alias of the host, a final slash or tracking parameters. */
export const getUrlKey = (url: string): string => {
    const { host, path, query, fragment } = splitUrl(url)
    const shareParameter = SHARE_PARAMETERS[suggestCategory(url)]
    const parameters = query
        .split('&')
        .filter(
            parameter =>
                parameter !== '' &&
                !TRACKING_PARAMETER.test(parameter) &&
                !shareParameter?.test(parameter),
        )
    const canonicalHost = host
        .replace(/^(m|mobile)\./, '')
        .replace(/^twitter\.com$/, 'x.com')
    return `${canonicalHost}${path.replace(/\/$/, '')}?${parameters.join('&')}${fragment}`
}
