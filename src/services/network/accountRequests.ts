import type { AxiosInstance } from 'axios'
import { requestJson, requestNoContent, sendRequest } from './request'
import type { Schemas } from './schemas'

export const EXPORT_MIME_TYPE = 'application/zip'

// The timeout covers the whole transfer, and years of history are tens of megabytes.
const DOWNLOAD_TIMEOUT_MS = 10 * 60 * 1000

type AccountExport = Schemas['AccountExport']

const EXPORT_KEYS: (keyof AccountExport)[] = ['id', 'status', 'progressPercent']

export const requestAccountDeletion = (http: AxiosInstance): Promise<void> =>
    requestNoContent(http, { method: 'delete', url: '/account' })

export const startAccountExport = (
    http: AxiosInstance,
): Promise<AccountExport> =>
    requestJson(http, { method: 'post', url: '/account/exports' }, EXPORT_KEYS)

export const getAccountExport = (
    http: AxiosInstance,
    id: string,
): Promise<AccountExport> =>
    requestJson(http, { url: `/account/exports/${id}` }, EXPORT_KEYS)

export const downloadAccountExport = async (
    http: AxiosInstance,
    id: string,
): Promise<Uint8Array> =>
    new Uint8Array(
        await sendRequest<ArrayBuffer>(
            http,
            {
                url: `/account/exports/${id}/file`,
                responseType: 'arraybuffer',
                timeout: DOWNLOAD_TIMEOUT_MS,
            },
            response => response.headers['content-type'] === EXPORT_MIME_TYPE,
        ),
    )
