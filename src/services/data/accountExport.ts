import type { SharedFile } from '../../types/device'
import {
    downloadAccountExport,
    EXPORT_MIME_TYPE,
    getAccountExport,
    startAccountExport,
} from '../network/accountRequests'
import { ApiError, throwIfAborted } from '../network/apiError'
import type { ApiClient } from '../network/client'

const POLL_INTERVAL_MS = 1000

/** Has the server write a ZIP of the account, and downloads it. `progress` is from 0 to 1. */
export const fetchAccountExport = async (
    { http, session }: ApiClient,
    onProgress: (progress: number) => void,
): Promise<SharedFile> => {
    const signal = session.getSignal()
    let accountExport = await startAccountExport(http)
    while (accountExport.status === 'pending') {
        onProgress(accountExport.progressPercent / 100)
        await new Promise<void>(resolve =>
            setTimeout(resolve, POLL_INTERVAL_MS),
        )
        throwIfAborted(signal)
        accountExport = await getAccountExport(http, accountExport.id)
    }
    if (accountExport.status === 'failed') {
        throw new ApiError('server_error')
    }
    onProgress(1)
    return {
        name: 'luckpenny-data.zip',
        mimeType: EXPORT_MIME_TYPE,
        bytes: await downloadAccountExport(http, accountExport.id),
    }
}
