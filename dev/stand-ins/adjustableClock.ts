import type { Clock } from '../../src/types/device'

/** Runs with the system clock, at an offset. */
export class AdjustableClock implements Clock {
    offsetMs = 0

    getNow(): Date {
        return new Date(Date.now() + this.offsetMs)
    }

    /** A string without a UTC offset is local time. */
    setNow(time: Date | string): void {
        this.offsetMs = new Date(time).getTime() - Date.now()
    }
}
