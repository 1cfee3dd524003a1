import { useNavigation } from '@react-navigation/native'
import React from 'react'
import AppButton from '../atoms/AppButton'

const RecordWinButton: React.FC = () => {
    const navigation = useNavigation()
    return (
        <AppButton
            label="Record win"
            icon="trophy"
            color="accent"
            onPress={() => navigation.navigate('WinForm', {})}
        />
    )
}

export default RecordWinButton
