import { expect, type Page } from '@playwright/test'

export const pressButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click()

export const openTab = (page: Page, name: string) =>
    page.getByRole('tab', { name }).click()

export const recordHamper = async (page: Page) => {
    await pressButton(page, 'Record win')
    await page.getByLabel('What did you win?').fill('Hamper')
    await page.getByLabel('Value in £').fill('45.50')
    await page.getByRole('radio', { name: 'Instagram' }).click()
    await pressButton(page, 'Save')
    await expect(page.getByTestId('confetti')).toBeVisible()
}

export const openAccount = async (page: Page) => {
    await openTab(page, 'More')
    await pressButton(page, 'Plan & account')
}

export const submitCredentials = async (
    page: Page,
    email: string,
    buttonName: string,
) => {
    await page.getByLabel('Email', { exact: true }).fill(email)
    await page.getByLabel('Password', { exact: true }).fill('lucky-hamper-27')
    await pressButton(page, buttonName)
}

export const waitUntilBackedUp = (page: Page) =>
    expect(page.getByText('Everything is backed up.')).toBeVisible()
