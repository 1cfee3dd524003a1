import { readLinkFile } from '../../../../src/services/data/import/linkFile'
import { BOOKMARKS_HTML, createFile } from '../../../support/import'

const readContent = (content: string) => readLinkFile(createFile(content))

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
        ['not a bookmarks file', '%PDF-1.7 http://example.com/schema'],
        ['no web addresses', 'Remember the dailies'],
        ['more than 20,000 links', 'www.example.com\n'.repeat(20_001)],
    ])('refuses a file with "%s"', async (message, content) => {
        await expect(readContent(content)).rejects.toThrow(message)
    })
})
