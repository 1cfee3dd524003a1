import { CATEGORY_IDS, type CategoryId, getCategoryLabel } from './category'
import { RECURRENCE_LABELS } from './link'

/** One option of a group in which the user selects one. */
export interface Choice<Value extends string> {
    value: Value
    label: string
    /** The category whose icon is shown before the label. */
    category?: CategoryId
}

export const createChoices = <Value extends string>(
    labels: Record<Value, string>,
): Choice<Value>[] =>
    (Object.keys(labels) as Value[]).map(value => ({
        value,
        label: labels[value],
    }))

export const CATEGORY_CHOICES: Choice<CategoryId>[] = CATEGORY_IDS.map(
    category => ({
        value: category,
        label: getCategoryLabel(category),
        category,
    }),
)

export const RECURRENCE_CHOICES = createChoices(RECURRENCE_LABELS)
