import React from 'react'
import Card from '../components/atoms/Card'
import SwitchRow from '../components/molecules/SwitchRow'
import ReminderSettings from '../components/organisms/ReminderSettings'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { useSaveChange } from '../hooks/useSaveChange'
import { selectSettings } from '../store/settings/slice'
import { updateSettings } from '../store/settings/thunks'

const SettingsScreen: React.FC = () => {
    const saveChange = useSaveChange()
    const settings = useAppSelector(selectSettings)

    return (
        <StackScreenLayout>
            <Card>
                <SwitchRow
                    icon="volume-high"
                    title="Sounds"
                    description="For each entry and each win. Silent mode mutes them."
                    isOn={settings.soundOn}
                    onChange={soundOn =>
                        saveChange(updateSettings({ soundOn }))
                    }
                />
                <SwitchRow
                    icon="party-popper"
                    title="Confetti"
                    description="For each win, unless your phone reduces motion."
                    isOn={settings.confettiOn}
                    onChange={confettiOn =>
                        saveChange(updateSettings({ confettiOn }))
                    }
                />
            </Card>
            <ReminderSettings />
        </StackScreenLayout>
    )
}

export default SettingsScreen
