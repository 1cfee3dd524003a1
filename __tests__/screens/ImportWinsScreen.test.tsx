import { screen } from '@testing-library/react-native'
import {
    getButton,
    launchApp,
    openFromMore,
    pressAndFinishTask,
    pressButton,
    restartApp,
    toggleSwitch,
} from '../support/app'
import { createFile, createSheet, createWorkbook } from '../support/import'
import { failNextWrite, readStoredWins } from '../support/storage'
import { winFactory } from '../test-data/records'

const CSV = 'Date,Prize,Value\n2/5/26,Mug,6\n20/5/26,Hat,£12.50\n31/6/26,Pen,1'

let services

const chooseFile = async file => {
    services.files.pickFile.mockResolvedValue(file)
    await pressButton('Import wins')
    await pressAndFinishTask('Choose a spreadsheet')
}

describe('Import wins, with a win that was recorded in the app', () => {
    it('does not offer that win again', async () => {
        const win = winFactory.build({
            dayDate: '2026-05-02',
            item: 'Mug',
            valuePence: 600,
        })
        services = await launchApp({ wins: [win] })
        await openFromMore('Import')

        await chooseFile(createFile(CSV))

        expect(screen.getByText('1 win is already in Luckpenny.')).toBeVisible()
        expect(getButton('Import 1 win')).toBeEnabled()
    })
})

describe('Import wins', () => {
    beforeEach(async () => {
        services = await launchApp()
        await openFromMore('Import')
    })

    it('previews the count, total, rows and errors before storing anything', async () => {
        await chooseFile(createFile(CSV))

        for (const text of [
            '2 new wins',
            '£18.50',
            'Hat',
            'Row 4',
            '“31/6/26” is not a real date.',
        ]) {
            expect(screen.getByText(text)).toBeVisible()
        }
        expect(await readStoredWins(services.storage)).toEqual([])
    })

    it('lists the imported wins without a fanfare', async () => {
        await chooseFile(createFile(CSV))
        await pressAndFinishTask('Import 2 wins')
        await pressButton('See your wins')

        expect(getButton(/^Hat/)).toBeVisible()
        expect(services.sounds.playSound).not.toHaveBeenCalled()
    })

    it('has nothing to import from the same file', async () => {
        await chooseFile(createFile(CSV))
        await pressAndFinishTask('Import 2 wins')

        await chooseFile(createFile(CSV))

        expect(
            screen.getByText('2 wins are already in Luckpenny.'),
        ).toBeVisible()
        expect(getButton('Nothing to import')).toBeDisabled()
    })

    it('undoes the last import after a restart', async () => {
        await chooseFile(createFile(CSV))
        await pressAndFinishTask('Import 2 wins')
        await restartApp(services)
        await openFromMore('Import')

        await pressButton('Undo this import')
        await pressAndFinishTask('Undo import')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { deleted: true },
            { deleted: true },
        ])
        expect(screen.queryByText('2 wins imported')).toBeNull()
    })

    it('lets the user match a column with an unknown heading', async () => {
        await chooseFile(createFile('Date,Goodies\n2/5/26,Mug'))
        expect(screen.getByText(/No column is matched to Prize/)).toBeVisible()

        await pressButton('Match Goodies')
        await pressButton('Prize')

        expect(getButton('Import 1 win')).toBeEnabled()
    })

    it('says that dates are month first, and can switch them', async () => {
        await chooseFile(createFile('Date,Prize\n5/2/26,Mug\n5/20/26,Hat'))
        expect(
            screen.getByText(/only make sense with the month first/),
        ).toBeVisible()
        expect(screen.getByText(/^2 May 2026/)).toBeVisible()

        await toggleSwitch('Month comes first')

        expect(screen.getByText(/^5 Feb 2026/)).toBeVisible()
    })

    it('leaves out a sheet', async () => {
        const headings = ['Date', 'Prize']
        const workbook = createWorkbook({
            Wins: createSheet([headings, ['20/5/26', 'Mug']]),
            Wishes: createSheet([headings, ['20/5/26', 'Car']]),
        })
        await chooseFile(createFile(workbook))

        await toggleSwitch('Include Wishes')

        expect(getButton('Import 1 win')).toBeEnabled()
    })

    it('lists the sixth row that is left out after Show more', async () => {
        await chooseFile(createFile(`Date,Prize${'\n,Mug'.repeat(6)}`))
        expect(screen.queryByText('Row 7')).toBeNull()

        await pressButton('Show more')

        expect(screen.getByText('Row 7')).toBeVisible()
    })

    it('says that an export’s entries come back through Restore', async () => {
        const { id } = winFactory.build()

        await chooseFile(
            createFile(`Date,Prize,Luckpenny ID\n2/5/26,Mug,${id}`),
        )

        expect(
            screen.getByText(/^This is a Luckpenny export.*Restore/),
        ).toBeVisible()
    })

    it('shows that it is reading a file', async () => {
        await chooseFile({
            ...createFile(CSV),
            readBytes: () => new Promise(() => {}),
        })

        expect(screen.getByLabelText('Loading')).toBeVisible()
    })

    it('says why a file is refused', async () => {
        await chooseFile(createFile('%PDF-1.7'))

        expect(screen.getByText(/no table of wins/)).toBeVisible()
    })

    it('keeps the preview when the write fails', async () => {
        await chooseFile(createFile(CSV))
        failNextWrite(services.storage)

        await pressAndFinishTask('Import 2 wins')

        expect(screen.getByText(/Not saved/)).toBeOnTheScreen()
        expect(getButton('Import 2 wins')).toBeEnabled()
    })
})
