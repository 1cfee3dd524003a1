import React from 'react'
import { RECURRENCE_CHOICES } from '../../models/choice'
import {
    type ImportSchedule,
    validateSchedule,
} from '../../models/import/linkPlan'
import ChoiceGroup from '../molecules/ChoiceGroup'
import DayInput from '../molecules/DayInput'
import LabelledField from '../molecules/LabelledField'

const RECURRENCE_LABEL = 'How often'
const CLOSING_DATE_LABEL = 'Closing date (optional)'

interface ImportScheduleFieldsProps {
    schedule: ImportSchedule
    onChange: (schedule: ImportSchedule) => void
}

const ImportScheduleFields: React.FC<ImportScheduleFieldsProps> = ({
    schedule,
    onChange,
}) => (
    <>
        <LabelledField label={RECURRENCE_LABEL}>
            <ChoiceGroup
                label={RECURRENCE_LABEL}
                choices={RECURRENCE_CHOICES}
                value={schedule.recurrence}
                onChange={recurrence => onChange({ ...schedule, recurrence })}
            />
        </LabelledField>
        <LabelledField
            label={CLOSING_DATE_LABEL}
            errorMessage={validateSchedule(schedule)}>
            <DayInput
                label={CLOSING_DATE_LABEL}
                value={schedule.closingDate}
                isClearable
                onChange={closingDate => onChange({ ...schedule, closingDate })}
            />
        </LabelledField>
    </>
)

export default ImportScheduleFields
