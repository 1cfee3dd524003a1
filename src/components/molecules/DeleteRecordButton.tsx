import React from 'react'
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation'
import AppButton from '../atoms/AppButton'

interface DeleteRecordButtonProps {
    recordKind: 'win' | 'link'
    name: string
    /** Called after the user has confirmed. */
    onDelete: () => void
}

const DeleteRecordButton: React.FC<DeleteRecordButtonProps> = ({
    recordKind,
    name,
    onDelete,
}) => {
    const confirmDeletion = useDeleteConfirmation(recordKind)

    const deleteRecord = async (): Promise<void> => {
        if (await confirmDeletion(name)) {
            onDelete()
        }
    }

    return (
        <AppButton
            label={`Delete ${recordKind}`}
            icon="trash-can-outline"
            variant="text"
            color="error"
            onPress={deleteRecord}
        />
    )
}

export default DeleteRecordButton
