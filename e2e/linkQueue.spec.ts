import { expect, type Page, test } from '@playwright/test'
import dayjs from 'dayjs'
import { openTab, pressButton } from './support'

const LINK_COUNT = 20
const BROWSER_VISIT_MS = 600

const addLink = async (page: Page, url: string, isOverdue: boolean) => {
    await pressButton(page, 'Add link')
    await page.getByLabel('Web address').fill(url)
    await page.getByLabel('Title').fill(url)
    if (isOverdue) {
        await pressButton(page, 'Start date')
        await page
            .getByLabel('Picked date')
            .fill(dayjs().subtract(7, 'day').format('YYYY-MM-DD'))
        await pressButton(page, 'Confirm')
    }
    await pressButton(page, 'Save')
}

test('20 links, half of them a week overdue, are entered with 21 taps', async ({
    page,
}) => {
    const openedUrls: string[] = []
    // Records each URL instead of loading it.
    await page.exposeFunction('recordUrl', (url: string) =>
        openedUrls.push(url),
    )
    await page.addInitScript('window.open = url => window.recordUrl(url)')
    await page.goto('/')
    await openTab(page, 'Links')
    for (let index = 0; index < LINK_COUNT / 2; index++) {
        await addLink(page, `example.com/${index}`, true)
        await addLink(page, `instagram.com/p/${index}`, false)
    }

    await pressButton(page, 'Start 20 links')
    for (let position = 1; position <= LINK_COUNT; position++) {
        await expect(
            page.getByText(`${position} of 20`, { exact: true }),
        ).toBeVisible()
        // Waits on the page's own timer, which also ends its guard against a double tap.
        await page.evaluate(
            delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
            BROWSER_VISIT_MS,
        )
        await pressButton(page, /^Entered, /)
    }

    await pressButton(page, 'Done')
    await openTab(page, 'Today')
    await expect(page.getByTestId('day-total')).toHaveText('20')
    await expect(page.getByTestId('entry-count-website')).toHaveText('10')
    await expect(page.getByTestId('entry-count-instagram')).toHaveText('10')
    expect(new Set(openedUrls).size).toBe(LINK_COUNT)
})
