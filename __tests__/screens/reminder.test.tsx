import { act, screen } from '@testing-library/react-native'
import {
    confirmPicker,
    flushUpdates,
    launchApp,
    openFromMore,
    pressButton,
    resumeAppAt,
    toggleSwitch,
} from '../support/app'

const SWITCH_NAME = 'Daily links reminder'

let services

beforeEach(async () => {
    services = await launchApp()
    await openFromMore('Settings')
})

describe('a reminder that is on', () => {
    beforeEach(() => toggleSwitch(SWITCH_NAME))

    it('is scheduled for the picked time', async () => {
        await pressButton('Reminder time')
        await confirmPicker('2027-01-08T08:05')

        expect(services.reminders.scheduledTime).toBe('08:05')
    })

    it('is cancelled when turned off', async () => {
        await toggleSwitch(SWITCH_NAME)

        expect(services.reminders.scheduledTime).toBeNull()
    })

    it('is scheduled again when the app resumes', async () => {
        services.reminders.scheduledTime = null

        await resumeAppAt(services, '2027-01-09T08:00')

        expect(services.reminders.scheduledTime).toBe('19:00')
    })

    it('turns off when the permission is withdrawn', async () => {
        services.reminders.isPermissionGranted = false

        await resumeAppAt(services, '2027-01-09T08:00')

        expect(
            screen.getByRole('switch', { name: SWITCH_NAME }),
        ).not.toBeChecked()
    })

    it('opens Links when tapped', async () => {
        act(() => services.linking.emitUrl('luckpenny://links'))
        await flushUpdates()

        expect(screen.getByText('No links yet')).toBeVisible()
    })
})

describe('a denied permission', () => {
    beforeEach(async () => {
        services.reminders.isPermissionGranted = false
        await toggleSwitch(SWITCH_NAME)
    })

    it('leaves the reminder off', () => {
        expect(
            screen.getByRole('switch', { name: SWITCH_NAME }),
        ).not.toBeChecked()
        expect(services.reminders.scheduledTime).toBeNull()
    })

    it('offers the phone’s settings', async () => {
        await pressButton('Open phone settings')

        expect(services.linking.openNotificationSettings).toHaveBeenCalled()
    })
})
