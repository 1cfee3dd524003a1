import React from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useAppSelector } from '../../hooks/useAppStore'
import { CATEGORY_CHOICES, createChoices } from '../../models/choice'
import {
    DELIVERY_STATUS_LABELS,
    NOTIFICATION_METHOD_LABELS,
} from '../../models/win'
import {
    validateItem,
    validateNotes,
    validatePounds,
    type WinFormValues,
} from '../../models/winForm'
import { selectToday } from '../../store/calendar/slice'
import FormChoiceField from '../molecules/FormChoiceField'
import FormDayField from '../molecules/FormDayField'
import FormTextField from '../molecules/FormTextField'
import PromoterField from './PromoterField'

const DELIVERY_STATUS_CHOICES = createChoices(DELIVERY_STATUS_LABELS)
const NOTIFICATION_METHOD_CHOICES = createChoices(NOTIFICATION_METHOD_LABELS)

interface WinFormFieldsProps {
    form: UseFormReturn<WinFormValues>
    isCategoryRequired: boolean
}

const WinFormFields: React.FC<WinFormFieldsProps> = ({
    form,
    isCategoryRequired,
}) => {
    const { control } = form
    const today = useAppSelector(selectToday)
    return (
        <>
            <FormTextField
                control={control}
                name="item"
                label="What did you win?"
                rules={{ validate: validateItem }}
                onNext={() => form.setFocus('pounds')}
            />
            <FormTextField
                control={control}
                name="pounds"
                label="Value in £ (optional)"
                inputMode="decimal"
                rules={{ validate: validatePounds }}
                onNext={() => form.setFocus('promoter')}
            />
            <PromoterField form={form} />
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
            <FormChoiceField
                control={control}
                name="deliveryStatus"
                label="Has it arrived?"
                choices={DELIVERY_STATUS_CHOICES}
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
