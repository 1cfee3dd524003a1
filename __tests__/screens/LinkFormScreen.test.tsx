import { act, screen } from '@testing-library/react-native'
import {
    confirmPicker,
    fillField,
    flushUpdates,
    launchApp,
    pressButton,
    selectChoice,
} from '../support/app'
import { openLinks } from '../support/links'
import { createTestServices } from '../support/services'
import { readStoredLinks } from '../support/storage'
import { linkFactory, YESTERDAY } from '../test-data/records'

const getChoice = (name: string) => screen.getByRole('radio', { name })

const openForm = async (links = []) => {
    const services = await openLinks(links)
    await pressButton('Add link')
    await fillField('Title', 'Hamper')
    return services
}

describe('a new link', () => {
    it('gets https:// when the address has no scheme', async () => {
        const services = await openForm()

        await fillField('Web address', ' www.example.com/win ')
        await pressButton('Save')

        expect(await readStoredLinks(services.storage)).toMatchObject([
            { url: 'https://www.example.com/win' },
        ])
    })

    it('is refused with another scheme', async () => {
        await openForm()

        await fillField('Web address', 'ftp://example.com')
        await pressButton('Save')

        expect(screen.getByRole('alert')).toHaveTextContent(
            /^Enter a web address/,
        )
    })

    it('is refused when it closes before it starts', async () => {
        await openForm()

        await pressButton(/^Closing date/)
        await confirmPicker(`${YESTERDAY}T12:00`)
        await pressButton('Save')

        expect(
            screen.getByRole('alert', {
                name: 'Choose a day on or after the start date.',
            }),
        ).toBeVisible()
    })

    it('has its category suggested from the host', async () => {
        await openForm()

        await fillField('Web address', 'www.instagram.com/p/1')

        expect(getChoice('Instagram')).toBeChecked()
    })

    it('keeps a category that the user chose', async () => {
        await openForm()

        await selectChoice('Raffle')
        await fillField('Web address', 'www.instagram.com/p/1')

        expect(getChoice('Raffle')).toBeChecked()
    })

    it('is pointed out when its URL is already saved', async () => {
        await openForm([
            linkFactory.build({
                title: 'Spa draw',
                url: 'https://example.com/win',
            }),
        ])

        await fillField('Web address', 'www.example.com/win/?utm_source=mail')

        expect(screen.getByText('Already saved as “Spa draw”.')).toBeVisible()
    })
})

describe('Paste', () => {
    it('takes the URL from copied text', async () => {
        const services = await openForm()
        services.clipboard.readText.mockResolvedValue(
            'Win! https://x.com/spa/status/1.',
        )

        await pressButton('Paste')

        expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
            'https://x.com/spa/status/1',
        )
    })

    it.each([
        ['Win a hamper! https://example.com/win', 'Win a hamper!'],
        ['https://www.example.com/win', 'example.com'],
    ])('of %j suggests the title %j', async (text, expectedTitle) => {
        const services = await openForm()
        await fillField('Title', '')
        services.clipboard.readText.mockResolvedValue(text)

        await pressButton('Paste')

        expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle)
    })

    it('says when the clipboard has no URL', async () => {
        await openForm()

        await pressButton('Paste')

        expect(screen.getByText(/^Copy a web address first/)).toBeOnTheScreen()
    })
})

describe('a shared URL', () => {
    const appUrl = `luckpenny://links/new?url=${encodeURIComponent('https://example.com/?a=1&b=2')}&title=Spa%20draw`

    it('fills in the form on a cold start', async () => {
        const services = createTestServices()
        services.linking.getInitialUrl.mockResolvedValue(appUrl)

        await launchApp({ services })

        expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
            'https://example.com/?a=1&b=2',
        )
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spa draw')
    })

    it('is stored only after Save', async () => {
        const services = await launchApp()
        act(() => services.linking.emitUrl(appUrl))
        await flushUpdates()
        expect(await readStoredLinks(services.storage)).toEqual([])

        await pressButton('Save')

        expect(await readStoredLinks(services.storage)).toHaveLength(1)
    })
})
