import {
    CachesDirectoryPath,
    exists,
    mkdir,
    unlink,
    writeFile,
} from '@dr.pogodin/react-native-fs'
import { toBase64 } from '@exodus/bytes/base64.js'
import Share from 'react-native-share'
import type { SharedFile } from '../../types/device'

// The cache is the only private directory that react-native-share's Android
// FileProvider serves.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`

export const shareFile = async (file: SharedFile): Promise<void> => {
    // The receiving app reads the file after Share.open resolves, so each export
    // is deleted by the next one.
    if (await exists(EXPORT_DIRECTORY)) {
        await unlink(EXPORT_DIRECTORY)
    }
    await mkdir(EXPORT_DIRECTORY)

    const path = `${EXPORT_DIRECTORY}/${file.name}`
    await writeFile(path, toBase64(file.bytes), 'base64')
    await Share.open({
        url: `file://${encodeURI(path)}`,
        type: file.mimeType,
        failOnCancel: false,
    })
}
