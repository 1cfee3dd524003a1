import { useState } from 'react'
import { useServices } from '../context/servicesContext'
import { ImportRefusedError } from '../models/import/limits'
import { selectIsReady } from '../store/startup/slice'
import type { PickedFile } from '../types/device'
import { useAppSelector } from './useAppStore'
import { useBusyState } from './useBusyState'

const READ_FAILURE_TEXT =
    'It couldn’t be opened. If it is stored online, download it to this phone and try again.'

interface SourceState<Content> {
    /** `fileName` is null for pasted text. */
    source?: { fileName: string | null; content: Content }
    errorMessage?: string
}

interface ImportSource<Content> extends SourceState<Content> {
    isLoading: boolean
    chooseFile: () => Promise<void>
    pasteText: (parseText: (text: string) => Content) => Promise<void>
    clearSource: () => void
}

/** Holds the parsed file or clipboard text, or the reason that it was refused. */
export const useImportSource = <Content>(
    readFile: (file: PickedFile) => Promise<Content>,
): ImportSource<Content> => {
    const { clipboard, files } = useServices()
    const { isBusy, runTask } = useBusyState()
    // A preview compares the source with the stored records.
    const isReady = useAppSelector(selectIsReady)
    const [state, setState] = useState<SourceState<Content>>({})

    const showError = (error: unknown): void =>
        setState({
            errorMessage:
                error instanceof ImportRefusedError
                    ? error.message
                    : READ_FAILURE_TEXT,
        })

    const loadSource = (
        fileName: string | null,
        readContent: () => Promise<Content>,
    ): Promise<void> =>
        runTask(() =>
            readContent().then(
                content => setState({ source: { fileName, content } }),
                showError,
            ),
        )

    return {
        ...state,
        isLoading: isBusy || !isReady,
        chooseFile: async () => {
            const file = await files.pickFile().catch(showError)
            if (file) {
                await loadSource(file.name, () => readFile(file))
            }
        },
        pasteText: parseText =>
            loadSource(null, () => clipboard.readText().then(parseText)),
        clearSource: () => setState({}),
    }
}
