import React from 'react'
import { useServices } from '../../context/servicesContext'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import AppButton from '../atoms/AppButton'

const PrivacyButton: React.FC = () => {
    const { transport } = useServices()
    const openUrl = useOpenUrl()
    return (
        <AppButton
            role="link"
            label="Privacy policy"
            variant="text"
            color="secondaryText"
            onPress={() => openUrl(`${transport.baseUrl}/privacy`)}
        />
    )
}

export default PrivacyButton
