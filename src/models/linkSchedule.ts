import memoize from 'lodash/memoize'
import { addDays, addMonths, type DayDate } from './day'
import type { CompLink } from './link'

/** In the order of the sections on Links. */
export const LINK_STATUS_LABELS = {
    overdue: 'Overdue',
    dueToday: 'Due today',
    upcoming: 'Upcoming',
    paused: 'Paused',
    done: 'Done',
}

export type LinkStatus = keyof typeof LINK_STATUS_LABELS

// Memoised because thousands of links share a few dates.
const addInterval = {
    daily: memoize((dayDate: DayDate) => addDays(dayDate, 1)),
    weekly: memoize((dayDate: DayDate) => addDays(dayDate, 7)),
    monthly: memoize((dayDate: DayDate) => addMonths(dayDate, 1)),
}

const getScheduledDate = ({
    lastEnteredDate,
    recurrence,
    startDate,
}: CompLink): DayDate | null => {
    if (lastEnteredDate === null) {
        return startDate
    }
    if (recurrence === 'oneoff') {
        return null
    }
    const nextDate = addInterval[recurrence](lastEnteredDate)
    // A yearly comp is reused by giving it a new start date.
    return startDate > nextDate ? startDate : nextDate
}

/** Null when the link will not be due again. */
export const getNextDueDate = (link: CompLink): DayDate | null => {
    const { closingDate, skippedDate } = link
    const scheduledDate = getScheduledDate(link)
    if (scheduledDate === null) {
        return null
    }
    const dueDate =
        skippedDate !== null && skippedDate >= scheduledDate
            ? addInterval.daily(skippedDate)
            : scheduledDate
    return closingDate !== null && dueDate > closingDate ? null : dueDate
}

export const isClosed = (link: CompLink, today: DayDate): boolean =>
    link.closingDate !== null && link.closingDate < today

export const getLinkStatus = (link: CompLink, today: DayDate): LinkStatus => {
    const dueDate = getNextDueDate(link)
    if (dueDate === null || isClosed(link, today)) {
        return 'done'
    }
    if (link.archived) {
        return 'paused'
    }
    if (dueDate === today) {
        return 'dueToday'
    }
    return dueDate < today ? 'overdue' : 'upcoming'
}

export const isEnteredOneOff = (link: CompLink): boolean =>
    link.recurrence === 'oneoff' && link.lastEnteredDate !== null

/** A link can be entered once a day, also before it is due. */
export const canEnterLink = (link: CompLink, today: DayDate): boolean =>
    link.lastEnteredDate !== today &&
    !link.archived &&
    !isEnteredOneOff(link) &&
    !isClosed(link, today)
