import { screen, userEvent } from '@testing-library/react-native'
import {
    confirmPicker,
    getButton,
    launchApp,
    openFromMore,
    pressAndFinishTask,
    pressButton,
    selectChoice,
    toggleSwitch,
} from '../support/app'
import { BOOKMARKS_HTML, createFile } from '../support/import'
import { readStoredLinks } from '../support/storage'
import { linkFactory, TODAY } from '../test-data/records'

const openImportLinks = async (links = []) => {
    const services = await launchApp({ links })
    await openFromMore('Import')
    await pressButton('Import links')
    return services
}

const pasteText = async (services, text: string) => {
    services.clipboard.readText.mockResolvedValue(text)
    await pressAndFinishTask('Paste copied links')
}

describe('Import links', () => {
    it('imports the chosen folder with one recurrence and closing date', async () => {
        const services = await openImportLinks()
        services.files.pickFile.mockResolvedValue(
            createFile(BOOKMARKS_HTML, 'bookmarks.html'),
        )
        await pressAndFinishTask('Choose a bookmarks file')

        await pressButton('Select none')
        await userEvent.press(screen.getByRole('checkbox', { name: 'Comps' }))
        await selectChoice('Weekly')
        await pressButton('Closing date (optional)')
        await confirmPicker('2027-12-24T12:00')
        await pressAndFinishTask('Import 1 link')

        expect(await readStoredLinks(services.storage)).toMatchObject([
            {
                title: 'Spa day',
                category: 'instagram',
                recurrence: 'weekly',
                startDate: TODAY,
                closingDate: '2027-12-24',
            },
        ])
    })

    it('skips a saved URL and a repeated one, ignoring tracking parameters', async () => {
        const services = await openImportLinks([
            linkFactory.build({ url: 'https://example.com/a' }),
        ])

        await pasteText(
            services,
            'www.example.com/a?utm_source=x www.example.com/b www.example.com/b?fbclid=1',
        )

        expect(screen.getByText('1 link is already saved.')).toBeVisible()
        expect(getButton('Import 1 link')).toBeEnabled()
    })

    it('refuses a closing date in the past', async () => {
        await pasteText(await openImportLinks(), 'www.example.com/a')

        await pressButton('Closing date (optional)')
        await confirmPicker('2026-12-24T12:00')

        expect(screen.getByText('Choose today or a later day.')).toBeVisible()
        expect(getButton('Import 1 link')).toBeDisabled()
    })

    it('says what to do when the clipboard has no URL', async () => {
        await pasteText(await openImportLinks(), 'Hello')

        expect(
            screen.getByText(/Copy some text with web addresses/),
        ).toBeVisible()
    })

    describe('with a saved link that is Done', () => {
        const closedSchedule = {
            startDate: '2026-12-01',
            closingDate: '2026-12-24',
            lastEnteredDate: '2026-12-23',
        }
        let services

        beforeEach(async () => {
            const link = linkFactory.build({
                title: 'Advent',
                ...closedSchedule,
            })
            services = await openImportLinks([link])
            await pasteText(services, link.url)
            await toggleSwitch('Reopen 1 link from Done')
            await pressAndFinishTask('Import 1 link')
        })

        it('reopens it under its own title', async () => {
            expect(await readStoredLinks(services.storage)).toMatchObject([
                {
                    title: 'Advent',
                    startDate: TODAY,
                    closingDate: null,
                    lastEnteredDate: null,
                },
            ])
        })

        it('returns it to Done on undo', async () => {
            await pressButton('Undo this import')
            await pressAndFinishTask('Undo import')

            expect(await readStoredLinks(services.storage)).toMatchObject([
                { ...closedSchedule, deleted: false },
            ])
        })
    })
})
