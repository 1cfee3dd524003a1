import { readLinkFile } from '../../../../src/services/data/import/linkFile'
import { BOOKMARKS_HTML, createFile } from '../../../support/import'

const readContent = (content: string, fileName = 'links.txt') =>
    readLinkFile(createFile(content, fileName))

describe('readLinkFile', () => {
    it('reads the http(s) bookmarks with their folders', async () => {
        expect(await readContent(BOOKMARKS_HTML)).toMatchObject({
            links: [
                { title: 'Tea & cake advent', folderPath: 'Comps › Advents' },
                { title: 'Spa day', folderPath: 'Comps' },
                { title: 'bank.example.com', folderPath: '' },
            ],
            unsupportedCount: 1,
        })
    })

    it.each([
        ['1. Hamper - https://www.example.com/win, ends soon', 'Hamper'],
        ['www.example.com/win – Hamper', 'Hamper'],
        ['Hamper:\r\nhttps://www.example.com/win', 'Hamper'],
        ['[Hamper](https://www.example.com/win)', 'Hamper'],
        ['Ham\0per https://www.example.com/win\nask@example.com', 'Hamper'],
        ['(try https://www.example.com/win).', 'example.com/win'],
        [`${'a'.repeat(81)} www.example.com/win`, `${'a'.repeat(79)}…`],
    ])('finds one titled link in %j', async (text, title) => {
        const { links } = await readContent(text)

        expect(links).toMatchObject([
            { url: 'https://www.example.com/win', title },
        ])
    })

    it('reads addresses separated by commas or without a scheme', async () => {
        const { links } = await readContent(
            'https://example.com/a,https://example.com/b\nexample.com/c',
        )

        expect(links.map(link => link.url)).toEqual([
            'https://example.com/a',
            'https://example.com/b',
            'https://example.com/c',
        ])
    })

    it.each([
        ['Hamper example.com/win', 'https://example.com/win'],
        ['Hamper - example.co.uk', 'https://example.co.uk'],
        ['example.com/win - Hamper', 'https://example.com/win'],
    ])('finds the address without a prefix in %j', async (text, url) => {
        const { links } = await readContent(text)

        expect(links).toMatchObject([{ title: 'Hamper', url }])
    })

    it('does not take a name in a title for an address', async () => {
        const { links } = await readContent(
            '£50 from Example.com\nwww.example.org',
        )

        expect(links).toMatchObject([{ title: '£50 from Example.com' }])
    })

    it('reads a list with each title below its address', async () => {
        const { links } = await readContent(
            'www.example.com/a\nHamper\nwww.example.com/b\nSpa day',
        )

        expect(links.map(link => link.title)).toEqual(['Hamper', 'Spa day'])
    })

    it('ends an address at the end of its cell in a CSV file', async () => {
        const { links } = await readContent(
            'https://example.com/win,Hamper',
            'links.csv',
        )

        expect(links).toMatchObject([
            { url: 'https://example.com/win', title: 'Hamper' },
        ])
    })

    it.each([
        ['more than 20,000 rows', 'Hamper\n'.repeat(40_001)],
        ['not a bookmarks file', '%PDF-1.7 http://example.com/schema'],
        ['no web addresses', 'Remember the dailies'],
        ['more than 20,000 links', 'www.example.com\n'.repeat(20_001)],
    ])('refuses a file with "%s"', async (message, content) => {
        await expect(readContent(content)).rejects.toThrow(message)
    })
})
