import { type Browser, expect, test } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import {
    openAccount,
    openTab,
    pressButton,
    recordHamper,
    submitCredentials,
    waitUntilBackedUp,
} from './support'

let email: string

const restoreOnNewPhone = async (browser: Browser) => {
    const page = await browser.newPage()
    await page.goto('/')
    await pressButton(page, 'New phone? Restore my backup')
    await submitCredentials(page, email, 'Sign in')
    await pressButton(page, 'Restore from cloud')
    await pressButton(page, 'Done')
    return page
}

test.beforeEach('buy Premium and turn backup on', async ({ page }) => {
    email = `${randomUUID()}@example.com`
    await page.goto('/')
    await openAccount(page)
    await pressButton(page, /^Upgrade for/)
    await pressButton(page, 'Turn on backup')
    await pressButton(page, 'New here? Create an account')
    await submitCredentials(page, email, 'Create account')
    await expect(page.getByText('Backup is on')).toBeVisible()
    await page.reload()
})

test('entries logged offline are backed up on reconnecting', async ({
    context,
    page,
}) => {
    await expect(page.getByTestId('day-total')).toHaveText('0')
    await context.setOffline(true)
    await page
        .getByRole('button', { name: 'Add Website entry' })
        .click({ clickCount: 5 })
    await openAccount(page)
    await expect(page.getByText('5 changes not sent yet')).toBeVisible()

    await context.setOffline(false)

    await waitUntilBackedUp(page)
    await expect(page.getByText(/^Last backup: today at/)).toBeVisible()
})

test('a new phone restores the entries, wins and links', async ({
    browser,
    page,
}) => {
    await page.goto(
        `/?open=${encodeURIComponent('luckpenny://links/new?url=example.com&title=Spa')}`,
    )
    await pressButton(page, 'Save')
    await pressButton(page, 'Add Raffle entry')
    await recordHamper(page)
    await openAccount(page)
    await waitUntilBackedUp(page)

    const newPhone = await restoreOnNewPhone(browser)

    await expect(newPhone.getByTestId('entry-count-raffle')).toHaveText('1')
    await openTab(newPhone, 'Wins')
    await expect(newPhone.getByText('Hamper')).toBeVisible()
    await openTab(newPhone, 'Links')
    await expect(newPhone.getByText('Spa', { exact: true })).toBeVisible()
})

test('a tap shows on the other open phone', async ({ browser, page }) => {
    await pressButton(page, 'Add Raffle entry')
    await openAccount(page)
    await waitUntilBackedUp(page)
    const otherPhone = await restoreOnNewPhone(browser)
    await page.reload()

    await pressButton(page, 'Add Raffle entry')

    await expect(otherPhone.getByTestId('day-total')).toHaveText('2')
})
