import type { TimeOfDay } from '../../src/models/settings'
import type { ReminderService } from '../../src/types/device'

export class FakeReminders implements ReminderService {
    isPermissionGranted = true
    scheduledTime: TimeOfDay | null = null

    async scheduleReminder(time: TimeOfDay): Promise<void> {
        this.scheduledTime = time
    }

    async cancelReminder(): Promise<void> {
        this.scheduledTime = null
    }

    async requestPermission(): Promise<boolean> {
        return this.isPermissionGranted
    }
}
