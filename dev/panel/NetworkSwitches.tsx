import React from 'react'
import Card from '../../src/components/atoms/Card'
import ChoiceGroup from '../../src/components/molecules/ChoiceGroup'
import SwitchRow from '../../src/components/molecules/SwitchRow'
import { createChoices } from '../../src/models/choice'
import type { DevSettings } from './devSettings'

const DELAY_CHOICES = createChoices({
    none: 'No delay',
    slow: 'Slow',
    timeout: 'Time out',
})

interface NetworkSwitchesProps {
    settings: DevSettings
    onChange: (changes: Partial<DevSettings>) => void
}

const NetworkSwitches: React.FC<NetworkSwitchesProps> = ({
    settings,
    onChange,
}) => (
    <Card>
        <SwitchRow
            icon="airplane"
            title="Airplane mode"
            isOn={settings.isAirplaneMode}
            onChange={isAirplaneMode => onChange({ isAirplaneMode })}
        />
        <SwitchRow
            icon="server-outline"
            title="Fake server"
            description="In memory, so a reload empties it"
            isOn={settings.isFakeServer}
            onChange={isFakeServer => onChange({ isFakeServer })}
        />
        {settings.isFakeServer && (
            <>
                <SwitchRow
                    icon="server-off"
                    title="Fail every request"
                    isOn={settings.isServerFailing}
                    onChange={isServerFailing => onChange({ isServerFailing })}
                />
                <SwitchRow
                    icon="cancel"
                    title="Refuse every push"
                    isOn={settings.isServerRefusing}
                    onChange={isServerRefusing =>
                        onChange({ isServerRefusing })
                    }
                />
                <Card isPadded>
                    <ChoiceGroup
                        label="Delay"
                        choices={DELAY_CHOICES}
                        value={settings.serverDelay}
                        onChange={serverDelay => onChange({ serverDelay })}
                    />
                </Card>
            </>
        )}
    </Card>
)

export default NetworkSwitches
