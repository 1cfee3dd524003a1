import React from 'react'
import { View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import type { Choice } from '../../models/choice'
import { formatPeriod, type Period, type PeriodKind } from '../../models/period'
import { selectToday } from '../../store/calendar/slice'
import AppText from '../atoms/AppText'
import ChoiceGroup from './ChoiceGroup'
import Stepper from './Stepper'

interface PeriodPickerProps {
    choices: Choice<PeriodKind>[]
    period: Period
    onChange: (period: Period) => void
}

const PeriodPicker: React.FC<PeriodPickerProps> = ({
    choices,
    period,
    onChange,
}) => {
    const today = useAppSelector(selectToday)
    const { kind, offset } = period

    return (
        <View>
            <ChoiceGroup
                label="Period"
                isStretched
                choices={choices}
                value={kind}
                onChange={nextKind => onChange({ kind: nextKind, offset: 0 })}
            />
            {(kind === 'month' || kind === 'year') && (
                <Stepper
                    unit={kind}
                    hasNext={offset < 0}
                    onStep={step => onChange({ kind, offset: offset + step })}>
                    <AppText accessibilityLiveRegion="polite" variant="title">
                        {formatPeriod(period, today)}
                    </AppText>
                </Stepper>
            )}
        </View>
    )
}

export default PeriodPicker
