import { parseAppUrl } from '../../src/models/appUrl'
import {
    findFirstUrl,
    getUrlKey,
    parseHttpUrl,
    suggestCategory,
} from '../../src/models/url'

describe('parseHttpUrl', () => {
    it.each([
        ['www.example.com/win', 'https://www.example.com/win'],
        ['example.com:8080/win', 'https://example.com:8080/win'],
        ['HTTP://example.com/Win', 'http://example.com/Win'],
    ])('reads %s as %s', (text, expectedUrl) => {
        expect(parseHttpUrl(text)).toBe(expectedUrl)
    })

    it.each([
        '',
        'hamper',
        'https:example.com',
        'mailto:hello@example.com',
        'hello@example.com',
        'data:text/html,x',
        'file:///wins.csv',
    ])('refuses %j', text => {
        expect(parseHttpUrl(text)).toBeNull()
    })

    it('accepts 2,048 characters and no more', () => {
        const url = 'https://example.com/'.padEnd(2048, 'a')

        expect(parseHttpUrl(url)).toBe(url)
        expect(parseHttpUrl(`${url}a`)).toBeNull()
    })
})

describe('findFirstUrl', () => {
    it.each([
        ['(see https://example.com/win).', 'https://example.com/win'],
        [
            'Try https://example.com/win_(2027), today',
            'https://example.com/win_(2027)',
        ],
        ['(https://example.com/win_(2027))', 'https://example.com/win_(2027)'],
        ['Try *https://example.com/win*', 'https://example.com/win'],
        ['Try https://example.com/win🎁', 'https://example.com/win'],
        ['write to hello@www.example.com', null],
    ])('in %j finds %s', (text, expectedUrl) => {
        expect(findFirstUrl(text)).toBe(expectedUrl)
    })
})

describe('suggestCategory', () => {
    it.each([
        ['https://m.facebook.com/1', 'facebook'],
        ['https://youtu.be/1', 'youtube'],
        ['https://netflix.com/win', 'website'],
        ['https://example.com/instagram.com', 'website'],
    ])('for %s is %s', (url, expectedCategory) => {
        expect(suggestCategory(url)).toBe(expectedCategory)
    })
})

describe('getUrlKey', () => {
    it.each([
        [
            'http://WWW.example.com/win/?utm_source=a&id=1',
            'https://example.com/win?id=1',
        ],
        ['https://x.com/spa/status/1?s=20&t=abc', 'https://x.com/spa/status/1'],
        ['https://twitter.com/spa/status/1', 'https://x.com/spa/status/1'],
        ['https://m.facebook.com/1', 'https://www.facebook.com/1'],
        ['https://example.com/?gad_source=1&srsltid=a', 'https://example.com'],
    ])('is the same for %s and %s', (firstUrl, secondUrl) => {
        expect(getUrlKey(firstUrl)).toBe(getUrlKey(secondUrl))
    })

    it('differs by a parameter that selects a page', () => {
        expect(getUrlKey('https://example.com/topic?t=1')).not.toBe(
            getUrlKey('https://example.com/topic?t=2'),
        )
    })
})

describe('parseAppUrl', () => {
    it('keeps the whole query of a URL that was not encoded', () => {
        expect(
            parseAppUrl(
                'luckpenny://links/new?url=https://example.com/?a=1%20&b=2',
            ),
        ).toMatchObject({ url: 'https://example.com/?a=1%20&b=2' })
    })

    it('keeps text with a malformed escape', () => {
        expect(parseAppUrl('luckpenny://links/new?title=50%')).toMatchObject({
            title: '50%',
        })
    })

    it('decodes form-encoded values and ignores other parameters', () => {
        expect(
            parseAppUrl(
                'luckpenny://links/new?title=Win+a+car&url=https%3A%2F%2Fexample.com&x=1',
            ),
        ).toMatchObject({ title: 'Win a car', url: 'https://example.com' })
    })

    it('ignores an unknown path', () => {
        expect(parseAppUrl('luckpenny://links/newer')).toBeNull()
    })
})
