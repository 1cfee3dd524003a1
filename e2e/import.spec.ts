import { expect, type Page, test } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { openTab, pressButton } from './support'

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
    await openTab(page, 'More')
    await pressButton(page, 'Plan & account')
    await pressButton(page, /^Sign in/)
}

const fillCredentials = async (page: Page, email: string) => {
    await page.getByLabel('Email', { exact: true }).fill(email)
    await page.getByLabel('Password', { exact: true }).fill('lucky-hamper-27')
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
    await fillCredentials(page, email)
    await pressButton(page, 'Create account')
    await pressButton(page, 'Done')
    await expect(page.getByText('Everything is backed up.')).toBeVisible()
    const otherPhone = await browser.newPage()
    await importRows(otherPhone, [EGGS_ROW])

    await openSignIn(otherPhone)
    await fillCredentials(otherPhone, email)
    await pressButton(otherPhone, 'Sign in')
    await pressButton(otherPhone, 'Restore from cloud')
    await pressButton(otherPhone, 'Done')

    await otherPhone.reload()
    await openTab(otherPhone, 'Wins')
    await expect(otherPhone.getByText('£18.50')).toBeVisible()
})
