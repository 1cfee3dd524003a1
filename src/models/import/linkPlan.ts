import uniqBy from 'lodash/uniqBy'
import type { DayDate } from '../day'
import type { CompLink } from '../link'
import { getLinkStatus } from '../linkSchedule'
import { getUrlKey, suggestCategory } from '../url'
import type { FoundLink } from './foundLink'
import { INITIAL_VERSION } from './importedRecord'

/** The user's choices for every link of one import. */
export type ImportSchedule = Pick<
    CompLink,
    'recurrence' | 'startDate' | 'closingDate'
>

export const createDefaultSchedule = (today: DayDate): ImportSchedule => ({
    recurrence: 'daily',
    startDate: today,
    closingDate: null,
})

/** Returns the message for the user, or undefined for a valid schedule. */
export const validateSchedule = ({
    startDate,
    closingDate,
}: ImportSchedule): string | undefined =>
    closingDate !== null && closingDate < startDate
        ? 'Choose today or a later day.'
        : undefined

export interface LinkPlan {
    newLinks: FoundLink[]
    /** Saved links that are Done, which the user can reopen. */
    doneLinks: CompLink[]
    /** The number of links that are saved and not Done. */
    savedCount: number
}

/** Counts each URL once. `savedLinks` must not include deleted links. */
export const planLinkImport = (
    foundLinks: FoundLink[],
    savedLinks: CompLink[],
    today: DayDate,
): LinkPlan => {
    const isDone = (link: CompLink): boolean =>
        getLinkStatus(link, today) === 'done'
    // The id finds an imported link whose URL was edited later.
    const linksById = new Map(savedLinks.map(link => [link.id, link]))
    const linksByUrlKey = new Map<string, CompLink>()
    for (const link of savedLinks) {
        const urlKey = getUrlKey(link.url)
        if (!linksByUrlKey.has(urlKey) || !isDone(link)) {
            linksByUrlKey.set(urlKey, link)
        }
    }

    const newLinks: FoundLink[] = []
    const matchedLinks = new Set<CompLink>()
    for (const foundLink of uniqBy(foundLinks, link => link.id)) {
        const savedLink =
            linksByUrlKey.get(foundLink.urlKey) ?? linksById.get(foundLink.id)
        if (savedLink) {
            matchedLinks.add(savedLink)
        } else {
            newLinks.push(foundLink)
        }
    }
    const doneLinks = [...matchedLinks].filter(isDone)
    return {
        newLinks,
        doneLinks,
        savedCount: matchedLinks.size - doneLinks.length,
    }
}

export const createImportedLink = (
    { id, title, url }: FoundLink,
    schedule: ImportSchedule,
): CompLink => ({
    id,
    title,
    url,
    category: suggestCategory(url),
    ...schedule,
    archived: false,
    lastEnteredDate: null,
    skippedDate: null,
    ...INITIAL_VERSION,
})

export const getReopeningChanges = (
    { lastEnteredDate }: CompLink,
    schedule: ImportSchedule,
): Partial<CompLink> => ({
    ...schedule,
    archived: false,
    skippedDate: null,
    // A recurring link that was entered today is not due again today.
    lastEnteredDate:
        lastEnteredDate === schedule.startDate &&
        schedule.recurrence !== 'oneoff'
            ? lastEnteredDate
            : null,
})
