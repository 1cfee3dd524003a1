import React, { useRef } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { CATEGORY_CHOICES, RECURRENCE_CHOICES } from '../../models/choice'
import type { CompLink, LinkFields } from '../../models/link'
import { validateClosingDate, validateTitle } from '../../models/linkForm'
import { suggestCategory } from '../../models/url'
import FormChoiceField from '../molecules/FormChoiceField'
import FormDayField from '../molecules/FormDayField'
import FormTextField from '../molecules/FormTextField'
import LinkUrlField from './LinkUrlField'

interface LinkFormFieldsProps {
    form: UseFormReturn<LinkFields>
    /** Undefined for a new link. */
    link: CompLink | undefined
}

const LinkFormFields: React.FC<LinkFormFieldsProps> = ({ form, link }) => {
    const { control } = form
    const isCategoryChosenRef = useRef(link !== undefined)

    const applySuggestedCategory = (url: string): void => {
        if (!isCategoryChosenRef.current) {
            form.setValue('category', suggestCategory(url.trim()))
        }
    }

    return (
        <>
            <LinkUrlField
                form={form}
                linkId={link?.id}
                onUrlChange={applySuggestedCategory}
            />
            <FormTextField
                control={control}
                name="title"
                label="Title"
                rules={{ validate: validateTitle }}
            />
            <FormChoiceField
                control={control}
                name="recurrence"
                label="How often"
                choices={RECURRENCE_CHOICES}
            />
            <FormChoiceField
                control={control}
                name="category"
                label="Category"
                choices={CATEGORY_CHOICES}
                rules={{ onChange: () => (isCategoryChosenRef.current = true) }}
            />
            <FormDayField
                control={control}
                name="startDate"
                label="Start date"
                rules={{ deps: 'closingDate' }}
            />
            <FormDayField
                control={control}
                name="closingDate"
                label="Closing date (optional)"
                isClearable
                rules={{
                    validate: (_closingDate, values) =>
                        validateClosingDate(values, link),
                }}
            />
        </>
    )
}

export default LinkFormFields
