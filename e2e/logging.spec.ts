import { expect, test } from '@playwright/test'
import { openTab, pressButton, recordHamper } from './support'

test.beforeEach(({ page }) => page.goto('/'))

test('50 quick taps are all there after a restart', async ({ page }) => {
    await page
        .getByRole('button', { name: 'Add Instagram entry' })
        .click({ clickCount: 50 })
    await expect(page.getByTestId('day-total')).toHaveText('50')

    await page.reload()

    await expect(page.getByTestId('entry-count-instagram')).toHaveText('50')
})

test('a win is there after a restart', async ({ page }) => {
    await recordHamper(page)

    await page.reload()
    await openTab(page, 'Wins')

    await expect(page.getByRole('button', { name: /^Hamper/ })).toContainText(
        '£45.50',
    )
})

test('a swipe deletes a win after a confirmation', async ({ page }) => {
    await recordHamper(page)
    await openTab(page, 'Wins')
    const row = await page
        .getByRole('button', { name: /^Hamper/ })
        .boundingBox()

    await page.mouse.move(row.x + 250, row.y + 30)
    await page.mouse.down()
    await page.mouse.move(row.x - 10, row.y + 30, { steps: 20 })
    // Unlike a phone, a browser also clicks the row if the drag ends on it.
    await page.mouse.move(row.x - 10, row.y + 200)
    await page.mouse.up()
    await page.getByText('Delete', { exact: true }).click()
    await pressButton(page, 'Delete')

    await expect(page.getByText('No wins yet')).toBeVisible()
})

test('Today fits 375 × 667 below a status bar without scrolling', async ({
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 - 20 })
    const lastButton = await page
        .getByRole('button', { name: 'Record win' })
        .boundingBox()
    const tabBar = await page.getByRole('tablist').boundingBox()

    expect(lastButton.y + lastButton.height).toBeLessThan(tabBar.y)
})
