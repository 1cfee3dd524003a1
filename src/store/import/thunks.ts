import type { ImportSummary } from '../../models/import/importSummary'
import {
    createImportedLink,
    getReopeningChanges,
    type ImportSchedule,
    type LinkPlan,
} from '../../models/import/linkPlan'
import type { Win } from '../../models/win'
import {
    LINK_COLLECTION,
    WIN_COLLECTION,
} from '../../services/local/collections'
import { storeImport, storeImportUndo } from '../../services/local/imports'
import { loadLastImport } from '../../services/local/lastImport'
import { recordsChanged } from '../actions'
import type { AppThunk } from '../types'

export const importWins =
    (fileName: string | null, records: Win[]): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const wins = await storeImport(
            database,
            WIN_COLLECTION,
            { fileName, records, reopenings: [] },
            clock.getNow(),
        )
        dispatch(recordsChanged({ wins }))
    }

/** Adds `newLinks` and reopens `doneLinks`, both with `schedule`. */
export const importLinks =
    (
        fileName: string | null,
        { newLinks, doneLinks }: Pick<LinkPlan, 'newLinks' | 'doneLinks'>,
        schedule: ImportSchedule,
    ): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const records = newLinks.map(link => createImportedLink(link, schedule))
        const reopenings = doneLinks.map(link => ({
            id: link.id,
            changes: getReopeningChanges(link, schedule),
        }))
        const links = await storeImport(
            database,
            LINK_COLLECTION,
            { fileName, records, reopenings },
            clock.getNow(),
        )
        dispatch(recordsChanged({ links }))
    }

export const undoLastImport =
    (): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        dispatch(
            recordsChanged(await storeImportUndo(database, clock.getNow())),
        )
    }

export const fetchLastImport =
    (): AppThunk<Promise<ImportSummary | null>> =>
    (_dispatch, _getState, { database }) =>
        loadLastImport(database)
