import dayjs from 'dayjs'
import React from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import AppButton from '../../src/components/atoms/AppButton'
import Card from '../../src/components/atoms/Card'
import ChoiceGroup from '../../src/components/molecules/ChoiceGroup'
import LabelledField from '../../src/components/molecules/LabelledField'
import SwitchRow from '../../src/components/molecules/SwitchRow'
import { useTheme } from '../../src/hooks/useTheme'
import { createChoices } from '../../src/models/choice'
import { SPACING } from '../../src/theme/metrics'
import type { HistorySize } from '../generateHistory'
import ButtonRow from './ButtonRow'
import type { DevSettings } from './devSettings'
import NetworkSwitches from './NetworkSwitches'

const MS_PER_HOUR = 60 * 60 * 1000

/** Null returns to the real time. */
const CLOCK_STEPS_IN_HOURS = {
    '+1 hour': 1,
    '+1 day': 24,
    '+15 days': 15 * 24,
    '−1 day': -24,
    'Reset clock': null,
}

const BILLING_CHOICES = createChoices({
    active: 'Active',
    expired: 'Expired',
    cancelled: 'Cancelled',
    pending: 'Pending',
    error: 'Error',
})

const HISTORY_SIZES: Record<string, HistorySize> = {
    'A month': { dayCount: 30, eventsPerDay: 60, winCount: 6, linkCount: 12 },
    'Two years': {
        dayCount: 730,
        eventsPerDay: 100,
        winCount: 300,
        linkCount: 150,
    },
    'Ten years': {
        dayCount: 3650,
        eventsPerDay: 250,
        winCount: 5000,
        linkCount: 2000,
    },
}

interface DevPanelProps {
    settings: DevSettings
    onChange: (changes: Partial<DevSettings>) => void
    onLoadHistory: (size: HistorySize) => void
    onClose: () => void
}

const DevPanel: React.FC<DevPanelProps> = ({
    settings,
    onChange,
    onLoadHistory,
    onClose,
}) => {
    const { colors } = useTheme()
    const { clockOffsetMs } = settings

    return (
        <ScrollView
            style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors.background },
            ]}
            contentContainerStyle={styles.content}>
            <AppButton label="Close dev panel" onPress={onClose} />
            <ButtonRow
                label={`Clock: ${dayjs().add(clockOffsetMs, 'ms').format('D MMM YYYY, HH:mm')}`}
                valuesByLabel={CLOCK_STEPS_IN_HOURS}
                onPress={hours =>
                    onChange({
                        clockOffsetMs:
                            hours === null
                                ? 0
                                : clockOffsetMs + hours * MS_PER_HOUR,
                    })
                }
            />
            <LabelledField label="Billing outcome of the next purchase">
                <ChoiceGroup
                    label="Billing outcome"
                    choices={BILLING_CHOICES}
                    value={settings.billingOutcome}
                    onChange={billingOutcome => onChange({ billingOutcome })}
                />
                <AppButton
                    label="End the subscription"
                    variant="outlined"
                    onPress={() =>
                        onChange({ subscription: { status: 'none' } })
                    }
                />
            </LabelledField>
            <Card>
                <SwitchRow
                    icon="bell-off-outline"
                    title="Deny notifications"
                    isOn={settings.isNotificationDenied}
                    onChange={isNotificationDenied =>
                        onChange({ isNotificationDenied })
                    }
                />
            </Card>
            <NetworkSwitches settings={settings} onChange={onChange} />
            <ButtonRow
                label="Add generated history"
                valuesByLabel={HISTORY_SIZES}
                onPress={onLoadHistory}
            />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        gap: SPACING.md,
        paddingHorizontal: SPACING.md,
        paddingVertical: 64,
    },
})

export default DevPanel
