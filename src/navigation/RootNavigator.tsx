import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import React, { useMemo } from 'react'
import { useTheme } from '../hooks/useTheme'
import SettingsScreen from '../screens/SettingsScreen'
import WinFormScreen from '../screens/WinFormScreen'
import { createNavigationTheme } from '../theme/navigationTheme'
import type { RootStackParamList } from '../types/navigation'
import TabNavigator from './TabNavigator'

const Stack = createNativeStackNavigator<RootStackParamList>()

const RootNavigator: React.FC = () => {
    const theme = useTheme()
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])

    return (
        <NavigationContainer theme={navigationTheme}>
            <Stack.Navigator
                screenOptions={{
                    headerShadowVisible: false,
                    headerBackButtonDisplayMode: 'minimal',
                    // On iOS this menu would bypass the question about unsaved changes.
                    headerBackButtonMenuEnabled: false,
                }}>
                <Stack.Screen
                    name="Tabs"
                    component={TabNavigator}
                    options={{ headerShown: false, title: 'Luckpenny' }}
                />
                <Stack.Screen
                    name="WinForm"
                    component={WinFormScreen}
                    options={({ route }) => ({
                        title: route.params.winId ? 'Edit win' : 'Record win',
                    })}
                />
                <Stack.Screen name="Settings" component={SettingsScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    )
}

export default React.memo(RootNavigator)
