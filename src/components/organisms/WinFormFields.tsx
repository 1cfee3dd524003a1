import React from 'react'
import type { Control } from 'react-hook-form'
import { useAppSelector } from '../../hooks/useAppStore'
import { CATEGORY_CHOICES, createChoices } from '../../models/choice'
import { NOTIFICATION_METHOD_LABELS } from '../../models/win'
import {
    validateItem,
    validateNotes,
    validatePounds,
    validatePromoter,
    type WinFormValues,
} from '../../models/winForm'
import { selectToday } from '../../store/calendar/slice'
import FormChoiceField from '../molecules/FormChoiceField'
import FormDayField from '../molecules/FormDayField'
import FormTextField from '../molecules/FormTextField'

const NOTIFICATION_METHOD_CHOICES = createChoices(NOTIFICATION_METHOD_LABELS)

interface WinFormFieldsProps {
    control: Control<WinFormValues>
    isCategoryRequired: boolean
}

const WinFormFields: React.FC<WinFormFieldsProps> = ({
    control,
    isCategoryRequired,
}) => {
    const today = useAppSelector(selectToday)
    return (
        <>
            <FormTextField
                control={control}
                name="item"
                label="What did you win?"
                rules={{ validate: validateItem }}
            />
            <FormTextField
                control={control}
                name="pounds"
                label="Value in £ (optional)"
                inputMode="decimal"
                rules={{ validate: validatePounds }}
            />
            <FormTextField
                control={control}
                name="promoter"
                label="Promoter (optional)"
                autoCapitalize="words"
                autoCorrect={false}
                rules={{ validate: validatePromoter }}
            />
            <FormChoiceField
                control={control}
                name="category"
                label="Category"
                choices={CATEGORY_CHOICES}
                rules={{
                    required: isCategoryRequired && 'Choose how you entered.',
                }}
            />
            <FormChoiceField
                control={control}
                name="notifiedBy"
                label="Notified by"
                choices={NOTIFICATION_METHOD_CHOICES}
            />
            <FormDayField
                control={control}
                name="dayDate"
                label="Date won"
                maxDay={today}
            />
            <FormTextField
                control={control}
                name="notes"
                label="Notes (optional)"
                multiline
                rules={{ validate: validateNotes }}
            />
        </>
    )
}

export default WinFormFields
