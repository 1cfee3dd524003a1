import { useShowSnackbar } from '../context/snackbarContext'
import type { CompLink } from '../models/link'
import { formatCount, truncateText } from '../models/text'
import {
    markLinkEntered,
    markLinkNotEntered,
    undoLinkStep,
    updateLinks,
} from '../store/links/thunks'
import { useDeleteConfirmation } from './useDeleteConfirmation'
import { useDoubleTapGuard } from './useDoubleTapGuard'
import { useSaveChange } from './useSaveChange'

const MAX_SNACKBAR_TITLE_LENGTH = 24

interface LinkActions {
    markEntered(link: CompLink): void
    markNotEntered(link: CompLink): void
    togglePaused(link: CompLink): void
    reopenLink(link: CompLink): void
    deleteLink(link: CompLink): void
    /** Deletes without a question, and offers an undo. */
    clearLinks(links: CompLink[]): void
}

export const useLinkActions = (): LinkActions => {
    const confirmDeletion = useDeleteConfirmation('link')
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()

    return {
        markEntered: useDoubleTapGuard((link: CompLink) =>
            saveChange(async dispatch => {
                const step = await dispatch(markLinkEntered(link.id))
                if (step !== null) {
                    showSnackbar({
                        text: `Entered ${truncateText(link.title, MAX_SNACKBAR_TITLE_LENGTH)}`,
                        onUndo: () => saveChange(undoLinkStep(step)),
                    })
                }
            }),
        ),
        markNotEntered: link => saveChange(markLinkNotEntered(link.id)),
        togglePaused: link =>
            saveChange(updateLinks([link.id], { archived: !link.archived })),
        reopenLink: link =>
            saveChange(updateLinks([link.id], { closingDate: null })),
        deleteLink: async link => {
            if (await confirmDeletion(link.title)) {
                await saveChange(updateLinks([link.id], { deleted: true }))
            }
        },
        clearLinks: async links => {
            const ids = links.map(link => link.id)
            if (await saveChange(updateLinks(ids, { deleted: true }))) {
                showSnackbar({
                    text: `Cleared ${formatCount(ids.length, 'link')}`,
                    onUndo: () =>
                        saveChange(updateLinks(ids, { deleted: false })),
                })
            }
        },
    }
}
