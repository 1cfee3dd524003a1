import groupBy from 'lodash/groupBy'
import { addDays, type DayDate, formatShortDay } from './day'
import type { CompLink } from './link'
import {
    canEnterLink,
    getLinkStatus,
    getNextDueDate,
    isClosed,
    isEnteredOneOff,
    LINK_STATUS_LABELS,
    type LinkStatus,
} from './linkSchedule'
import { cacheSearchText, filterByQuery } from './search'
import { sortByKey } from './sort'
import { formatCount, formatInteger, type StatusText } from './text'
import { getHost } from './url'

const LAST_SORTED_DATE = '9999-12-31'

export interface LinkSection {
    key: LinkStatus
    data: CompLink[]
}

const getSortKey = (link: CompLink, today: DayDate): string =>
    `${link.closingDate === today ? 0 : 1} ${getNextDueDate(link) ?? LAST_SORTED_DATE} ${link.title.toLowerCase()} ${link.id}`

/** Omits empty sections. Within one, links that close today are first, then by due date and title. */
export const groupLinksByStatus = (
    links: CompLink[],
    today: DayDate,
): LinkSection[] => {
    const linksByStatus = groupBy(links, link => getLinkStatus(link, today))
    return (Object.keys(LINK_STATUS_LABELS) as LinkStatus[])
        .filter(status => status in linksByStatus)
        .map(status => ({
            key: status,
            data: sortByKey(linksByStatus[status], link =>
                getSortKey(link, today),
            ),
        }))
}

const getSearchText = cacheSearchText(
    (link: CompLink) => `${link.title} ${getHost(link.url)}`,
)

export const searchLinkSections = (
    sections: LinkSection[],
    query: string,
): LinkSection[] =>
    sections
        .map(({ key, data }) => ({
            key,
            data: filterByQuery(data, query, getSearchText),
        }))
        .filter(section => section.data.length > 0)

/** Soonest first. Links with the same closing date, or none, keep their order. */
export const sortByClosingDate = (links: CompLink[]): CompLink[] =>
    sortByKey(links, link => link.closingDate ?? LAST_SORTED_DATE)

/** "3 links due, 2 overdue". Null when both counts are 0. */
export const formatDueCounts = (
    dueCount: number,
    overdueCount: number,
): string | null => {
    if (dueCount === 0) {
        return overdueCount === 0
            ? null
            : `${formatCount(overdueCount, 'link')} overdue`
    }
    const dueText = `${formatCount(dueCount, 'link')} due`
    return overdueCount === 0
        ? dueText
        : `${dueText}, ${formatInteger(overdueCount)} overdue`
}

const formatDueDate = (dueDate: DayDate, today: DayDate): string => {
    const dayNames = {
        [addDays(today, -1)]: 'Yesterday',
        [today]: 'Today',
        [addDays(today, 1)]: 'Tomorrow',
    }
    return dayNames[dueDate] ?? formatShortDay(dueDate, today)
}

const describeDoneLink = (link: CompLink, today: DayDate): string => {
    if (isClosed(link, today) && !isEnteredOneOff(link)) {
        return 'Closed'
    }
    const isSkippedOnClosingDay =
        link.skippedDate === today && canEnterLink(link, today)
    return isSkippedOnClosingDay ? 'Closes today' : 'Entered'
}

/** When a link is next due, or why it is not. */
export const describeSchedule = (
    link: CompLink,
    today: DayDate,
): StatusText => {
    const dueDate = getNextDueDate(link)
    if (dueDate === null || isClosed(link, today)) {
        return { text: describeDoneLink(link, today), isUrgent: false }
    }
    if (link.archived) {
        return { text: 'Paused', isUrgent: false }
    }
    if (link.closingDate === today) {
        return { text: 'Closes today', isUrgent: true }
    }
    return { text: formatDueDate(dueDate, today), isUrgent: dueDate < today }
}
