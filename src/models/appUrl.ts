import { hasHttpScheme } from './url'

const LINKS_URL = /^luckpenny:\/\/links\/?$/
const NEW_LINK_URL = /^luckpenny:\/\/links\/new\/?(\?|$)/
// Runs to the title or the end, because a URL that was not encoded has its own ampersands.
const URL_PARAMETER = /[?&]url=(.*?)(?:&title=|$)/
const TITLE_PARAMETER = /[?&]title=([^&]*)/

export type AppUrlTarget =
    { screen: 'Links' } | { screen: 'LinkForm'; url: string; title: string }

const readParameter = (appUrl: string, pattern: RegExp): string => {
    const value = pattern.exec(appUrl)?.[1] ?? ''
    if (hasHttpScheme(value)) {
        return value
    }
    try {
        return decodeURIComponent(value)
    } catch {
        return value
    }
}

/** Reads a luckpenny:// URL. Returns null for one that the app does not know. */
export const parseAppUrl = (appUrl: string): AppUrlTarget | null => {
    if (NEW_LINK_URL.test(appUrl)) {
        return {
            screen: 'LinkForm',
            url: readParameter(appUrl, URL_PARAMETER),
            title: readParameter(appUrl, TITLE_PARAMETER),
        }
    }
    return LINKS_URL.test(appUrl) ? { screen: 'Links' } : null
}
