import { type DaySummary, findDays } from '../../../models/daySummary'
import {
    isFailed,
    isQueued,
    type SyncedRecord,
    type SyncMark,
} from '../../../models/record'
import { LINK_COLLECTION, WIN_COLLECTION } from '../../local/collections'
import type { SyncContext } from './context'
import { listDayChunks } from './eventSearch'
import { markEvents, markRecords } from './marks'

const queueRecords = async (
    context: SyncContext,
    isMatch: (record: SyncedRecord) => boolean,
    hasMatch: (day: DaySummary) => boolean,
): Promise<void> => {
    const { summaries, wins, links } = context.getLoadedRecords()
    const addresses = listDayChunks(summaries, findDays(summaries, hasMatch))
    const getMark = (record: SyncedRecord): SyncMark =>
        isMatch(record) ? null : record.syncedAt

    await markEvents(context, addresses, getMark)
    await markRecords(context, WIN_COLLECTION, wins.filter(isMatch), getMark)
    await markRecords(context, LINK_COLLECTION, links.filter(isMatch), getMark)
}

/** Includes tombstones and failed records. */
export const queueAllRecords = (context: SyncContext): Promise<void> =>
    queueRecords(
        context,
        record => !isQueued(record),
        day => day.unsentCount < day.eventCount,
    )

export const queueFailedRecords = (context: SyncContext): Promise<void> =>
    queueRecords(context, isFailed, day => day.failedCount > 0)
