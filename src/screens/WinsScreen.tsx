import { useNavigation } from '@react-navigation/native'
import React from 'react'
import IconButton from '../components/atoms/IconButton'
import TabHeader from '../components/molecules/TabHeader'
import TabScreenLayout from '../components/organisms/TabScreenLayout'
import WinList from '../components/organisms/WinList'

const WinsScreen: React.FC = () => {
    const navigation = useNavigation()
    return (
        <TabScreenLayout>
            <TabHeader title="Wins">
                <IconButton
                    icon="plus"
                    label="Add win"
                    onPress={() => navigation.navigate('WinForm', {})}
                />
            </TabHeader>
            <WinList />
        </TabScreenLayout>
    )
}

export default WinsScreen
