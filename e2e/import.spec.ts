import { expect, type Page, test } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import {
    openAccount,
    openTab,
    pressButton,
    submitCredentials,
    waitUntilBackedUp,
} from './support'

const HEADINGS = 'Date won;Prize;Value'
const EGGS_ROW = '02/05/2024;Crème eggs;£12,50'
const MUG_ROW = '20/05/2024;Mug;£6'

const importRows = async (page: Page, rows: string[]) => {
    await page.goto('/')
    await openTab(page, 'Wins')
    await pressButton(page, 'Import a spreadsheet')
    await pressButton(page, 'Import wins')
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(page, 'Choose a spreadsheet'),
    ])
    await fileChooser.setFiles({
        name: 'wins.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from([HEADINGS, ...rows].join('\r\n'), 'latin1'),
    })
    await pressButton(page, /^Import \d wins?$/)
    await expect(page.getByText(/^\d wins? imported$/)).toBeVisible()
}

const openSignIn = async (page: Page) => {
    await page.goto('/')
    await openAccount(page)
    await pressButton(page, /^Sign in/)
}

test('a win from a Windows-1252 spreadsheet is there after a restart', async ({
    page,
}) => {
    await importRows(page, [EGGS_ROW])

    await page.reload()
    await openTab(page, 'Wins')

    await expect(
        page.getByRole('button', { name: /^Crème eggs/ }),
    ).toContainText('£12.50')
})

test('a restore does not double a win that both phones imported', async ({
    browser,
    page,
}) => {
    const email = `${randomUUID()}@example.com`
    await importRows(page, [EGGS_ROW, MUG_ROW])
    await openSignIn(page)
    await pressButton(page, 'New here? Create an account')
    await submitCredentials(page, email, 'Create account')
    await pressButton(page, 'Done')
    await waitUntilBackedUp(page)
    const otherPhone = await browser.newPage()
    await importRows(otherPhone, [EGGS_ROW])

    await openSignIn(otherPhone)
    await submitCredentials(otherPhone, email, 'Sign in')
    await pressButton(otherPhone, 'Restore from cloud')
    await pressButton(otherPhone, 'Done')

    await otherPhone.reload()
    await openTab(otherPhone, 'Wins')
    await expect(otherPhone.getByText('£18.50')).toBeVisible()
})
