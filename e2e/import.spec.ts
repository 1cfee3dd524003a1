import { expect, test } from '@playwright/test'

const CSV = 'Date won;Prize;Value\r\n02/05/2024;Crème eggs;£12,50\r\n'

test('a win from a Windows-1252 spreadsheet is there after a restart', async ({
    page,
}) => {
    await page.goto('/')
    await page.getByRole('tab', { name: 'Wins' }).click()
    await page.getByRole('button', { name: 'Import a spreadsheet' }).click()
    await page.getByRole('button', { name: 'Import wins' }).click()
    const fileChooser = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: 'Choose a spreadsheet' }).click()
    await (
        await fileChooser
    ).setFiles({
        name: 'wins.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(CSV, 'latin1'),
    })
    await page.getByRole('button', { name: 'Import 1 win' }).click()
    await expect(page.getByText('1 win imported')).toBeVisible()

    await page.reload()
    await page.getByRole('tab', { name: 'Wins' }).click()

    await expect(
        page.getByRole('button', { name: /^Crème eggs/ }),
    ).toContainText('£12.50')
})
