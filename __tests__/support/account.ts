import { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import { advanceTime, fillField, launchApp, pressButton } from './app'
import { CREDENTIALS, startBackedUpPhone } from './phone'
import type { SeedRecords } from './storage'

export const waitForBackup = () => advanceTime(3000)

export const submitCredentials = async (
    buttonName: string,
    { email, password } = CREDENTIALS,
) => {
    await fillField('Email', email)
    await fillField('Password', password)
    await pressButton(buttonName)
    await waitForBackup()
}

/** A server with one account, which holds `records`. */
export const createServerWithBackup = async (records?: SeedRecords) => {
    const server = new FakeServer()
    const { services, stopSync } = await startBackedUpPhone(server, records)
    stopSync()
    return { server, services }
}

/** Launches the app of a premium user whose backup is on and up to date. */
export const launchBackedUpApp = async (records?: SeedRecords) => {
    const { server, services } = await createServerWithBackup(records)
    await services.billing.purchaseYearly()
    await launchApp({ services })
    await waitForBackup()
    return { server, services }
}
