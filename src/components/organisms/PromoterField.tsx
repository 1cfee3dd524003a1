import React from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useAppSelector } from '../../hooks/useAppStore'
import { validatePromoter, type WinFormValues } from '../../models/winForm'
import { suggestPromoters } from '../../models/winList'
import { selectPromoters } from '../../store/wins/selectors'
import Card from '../atoms/Card'
import FormTextField from '../molecules/FormTextField'
import ListRow from '../molecules/ListRow'

interface PromoterFieldProps {
    form: UseFormReturn<WinFormValues>
}

const PromoterField: React.FC<PromoterFieldProps> = ({ form }) => {
    const typedText = useWatch({ control: form.control, name: 'promoter' })
    const suggestions = suggestPromoters(
        useAppSelector(selectPromoters),
        typedText,
    )

    const choosePromoter = (promoter: string): void =>
        form.setValue('promoter', promoter, {
            shouldDirty: true,
            shouldValidate: true,
        })

    return (
        <>
            <FormTextField
                control={form.control}
                name="promoter"
                label="Promoter (optional)"
                autoCapitalize="words"
                autoCorrect={false}
                rules={{ validate: validatePromoter }}
            />
            {suggestions.length > 0 && (
                <Card>
                    {suggestions.map(promoter => (
                        <ListRow
                            key={promoter}
                            icon="history"
                            title={promoter}
                            trailing={null}
                            onPress={() => choosePromoter(promoter)}
                        />
                    ))}
                </Card>
            )}
        </>
    )
}

export default PromoterField
