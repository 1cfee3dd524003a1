import type { AxiosInstance } from 'axios'
import { requestJson, requestNoContent } from './request'
import type { Schemas } from './schemas'

export const getSyncStatus = (
    http: AxiosInstance,
): Promise<Schemas['SyncStatus']> =>
    requestJson(http, { url: '/sync/status' }, [
        'entryCount',
        'winCount',
        'linkCount',
        'lastBackupAt',
    ])

export const pushRecords = (
    http: AxiosInstance,
    data: Schemas['PushRequest'],
    signal?: AbortSignal,
): Promise<Schemas['PushResponse']> =>
    requestJson(http, { method: 'post', url: '/sync/push', data, signal }, [
        'acceptedIds',
        'rejectedRecords',
    ])

/** A null `cursor` gives the first page. */
export const pullRecords = (
    http: AxiosInstance,
    cursor: string | null,
    signal?: AbortSignal,
): Promise<Schemas['PullResponse']> =>
    requestJson(
        http,
        { url: '/sync/pull', params: { since: cursor ?? '' }, signal },
        ['entryEvents', 'wins', 'links', 'cursor', 'hasMore'],
    )

export const deleteSyncData = (http: AxiosInstance): Promise<void> =>
    requestNoContent(http, { method: 'delete', url: '/sync/data' })
