import React, { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { type CategoryId, getCategoryLabel } from '../../models/category'
import { formatDayOfMonth } from '../../models/day'
import { validateTypedCount } from '../../models/entry'
import { selectShownDay } from '../../store/calendar/slice'
import { selectShownEntryCount } from '../../store/entries/selectors'
import { setEntryCount } from '../../store/entries/thunks'
import AppButton from '../atoms/AppButton'
import AppDialog from '../molecules/AppDialog'
import FormTextField from '../molecules/FormTextField'

interface EntryCountDialogProps {
    category: CategoryId
    onClose: () => void
}

const EntryCountDialog: React.FC<EntryCountDialogProps> = ({
    category,
    onClose,
}) => {
    const saveChange = useSaveChange()
    // The shown day can change while the dialog is open, at midnight or on resuming.
    const [dayDate] = useState(useAppSelector(selectShownDay))
    const storedCount = useAppSelector(state =>
        selectShownEntryCount(state, category),
    )
    const { control, handleSubmit } = useForm({
        defaultValues: { count: String(storedCount) },
    })

    const saveCount = handleSubmit(async ({ count }) => {
        onClose()
        await saveChange(setEntryCount(dayDate, category, Number(count)))
    })

    return (
        <AppDialog
            title={`Set count for ${formatDayOfMonth(dayDate)}`}
            onDismiss={onClose}
            actions={
                <>
                    <AppButton
                        label="Cancel"
                        variant="text"
                        onPress={onClose}
                    />
                    <AppButton
                        label="Save"
                        variant="text"
                        onPress={saveCount}
                    />
                </>
            }>
            <FormTextField
                control={control}
                name="count"
                label={`${getCategoryLabel(category)} entries`}
                rules={{ validate: validateTypedCount }}
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={saveCount}
            />
        </AppDialog>
    )
}

export default EntryCountDialog
