import type { FileService, PickedFile } from '../../src/types/device'

const toPickedFile = (file: File): PickedFile => ({
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
})

/** Shares a file as a download, and picks one with the browser's file dialog. */
export const browserFiles: FileService = {
    shareFile: async ({ name, mimeType, bytes }) => {
        const anchor = document.createElement('a')
        anchor.href = URL.createObjectURL(
            new Blob([new Uint8Array(bytes)], { type: mimeType }),
        )
        anchor.download = name
        anchor.click()
    },
    pickFile: () =>
        new Promise(resolve => {
            const input = document.createElement('input')
            input.type = 'file'
            input.onchange = () =>
                resolve(input.files && toPickedFile(input.files[0]))
            input.oncancel = () => resolve(null)
            input.click()
        }),
}
