const LINKS_URL = /^luckpenny:\/\/links\/?$/
const NEW_LINK_URL = /^luckpenny:\/\/links\/new\/?(\?|$)/
// Runs to the title or the end, because a URL that was not encoded has its own ampersands.
const UNENCODED_URL_PARAMETER = /[?&]url=(https?:\/\/.*?)(?:&title=|$)/
const URL_PARAMETER = /[?&]url=([^&]*)/
const TITLE_PARAMETER = /[?&]title=([^&]*)/

type AppUrlTarget =
    { screen: 'Links' } | { screen: 'LinkForm'; url: string; title: string }

// React Native's URLSearchParams cuts a value at its first "=", and throws on a stray "%".
const readParameter = (appUrl: string, pattern: RegExp): string => {
    const value = pattern.exec(appUrl)?.[1].replaceAll('+', ' ') ?? ''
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
            url:
                UNENCODED_URL_PARAMETER.exec(appUrl)?.[1] ??
                readParameter(appUrl, URL_PARAMETER),
            title: readParameter(appUrl, TITLE_PARAMETER),
        }
    }
    return LINKS_URL.test(appUrl) ? { screen: 'Links' } : null
}
