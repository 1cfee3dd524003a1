import { createSelector } from '@reduxjs/toolkit'
import type { CompLink } from '../../models/link'
import { formatDueCounts, groupLinksByStatus } from '../../models/linkList'
import type { LinkStatus } from '../../models/linkSchedule'
import { getUrlKey } from '../../models/url'
import { selectToday } from '../calendar/slice'
import type { RootState } from '../types'

const NO_LINKS: CompLink[] = []

/** The links that are not deleted, in no particular order. */
export const selectLinks = createSelector(
    [(state: RootState) => state.links],
    links => links.filter(link => !link.deleted),
)

export const selectLinkById = (
    state: RootState,
    id: string | undefined,
): CompLink | undefined => state.links.find(link => link.id === id)

export const selectLinksByUrlKey = createSelector(
    [selectLinks],
    links => new Map(links.map(link => [getUrlKey(link.url), link])),
)

export const selectLinkSections = createSelector(
    [selectLinks, selectToday],
    groupLinksByStatus,
)

export const selectLinksWithStatus = (
    state: RootState,
    status: LinkStatus,
): CompLink[] =>
    selectLinkSections(state).find(section => section.key === status)?.data ??
    NO_LINKS

/** Counts overdue links too. */
export const selectDueLinkCount = (state: RootState): number =>
    selectLinksWithStatus(state, 'overdue').length +
    selectLinksWithStatus(state, 'dueToday').length

export const selectLinkBannerText = (state: RootState): string | null =>
    formatDueCounts(
        selectLinksWithStatus(state, 'dueToday').length,
        selectLinksWithStatus(state, 'overdue').length,
    )
