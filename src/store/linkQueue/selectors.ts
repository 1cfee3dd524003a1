import { createSelector } from '@reduxjs/toolkit'
import type { CompLink } from '../../models/link'
import { sortByClosingDate } from '../../models/linkList'
import { selectToday } from '../calendar/slice'
import { selectLinksWithStatus } from '../links/selectors'
import type { RootState } from '../types'
import { selectLinkQueue } from './slice'

/** The overdue and due links, closing soonest first. */
export const selectQueuedLinks = createSelector(
    [
        (state: RootState) => selectLinksWithStatus(state, 'overdue'),
        (state: RootState) => selectLinksWithStatus(state, 'dueToday'),
    ],
    (overdueLinks, dueLinks) =>
        sortByClosingDate([...overdueLinks, ...dueLinks]),
)

/** A queue that was started on an earlier day is not active. */
export const selectIsQueueActive = (state: RootState): boolean =>
    selectLinkQueue(state).dayDate === selectToday(state)

export const selectCurrentLink = (state: RootState): CompLink | undefined => {
    const { currentLinkId } = selectLinkQueue(state)
    const links = selectQueuedLinks(state)
    return links.find(link => link.id === currentLinkId) ?? links.at(0)
}
