import { useRequestConfirmation } from '../context/confirmationContext'

/** Returns the function that asks before the named win or link is deleted. */
export const useDeleteConfirmation = (
    recordKind: 'win' | 'link',
): ((name: string) => Promise<boolean>) => {
    const requestConfirmation = useRequestConfirmation()
    return name =>
        requestConfirmation({
            title: `Delete this ${recordKind}?`,
            message: `“${name}” will be removed. Your entries stay as they are.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        })
}
