import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import React, { useMemo } from 'react'
import { useTheme } from '../hooks/useTheme'
import DueLinkQueueScreen from '../screens/DueLinkQueueScreen'
import ExportScreen from '../screens/ExportScreen'
import HelpScreen from '../screens/HelpScreen'
import ImportLinksScreen from '../screens/ImportLinksScreen'
import ImportScreen from '../screens/ImportScreen'
import ImportWinsScreen from '../screens/ImportWinsScreen'
import LinkFormScreen from '../screens/LinkFormScreen'
import PasswordResetScreen from '../screens/PasswordResetScreen'
import PlanAccountScreen from '../screens/PlanAccountScreen'
import PlanChoiceScreen from '../screens/PlanChoiceScreen'
import RestoreScreen from '../screens/RestoreScreen'
import SettingsScreen from '../screens/SettingsScreen'
import SignInScreen from '../screens/SignInScreen'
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
                <Stack.Screen
                    name="LinkForm"
                    component={LinkFormScreen}
                    options={({ route }) => ({
                        title: route.params?.linkId ? 'Edit link' : 'New link',
                    })}
                />
                <Stack.Screen
                    name="DueLinkQueue"
                    component={DueLinkQueueScreen}
                    options={{ title: 'Due links' }}
                />
                <Stack.Screen
                    name="PlanAccount"
                    component={PlanAccountScreen}
                    options={{ title: 'Plan & account' }}
                />
                <Stack.Screen
                    name="SignIn"
                    component={SignInScreen}
                    options={({ route }) => ({
                        title: route.params.isNewAccount
                            ? 'Create account'
                            : 'Sign in',
                    })}
                />
                <Stack.Screen
                    name="PasswordReset"
                    component={PasswordResetScreen}
                    options={{ title: 'Forgotten password' }}
                />
                <Stack.Screen
                    name="Restore"
                    component={RestoreScreen}
                    options={{ title: 'Your backup' }}
                />
                <Stack.Screen
                    name="PlanChoice"
                    component={PlanChoiceScreen}
                    options={{ title: 'Choose your plan' }}
                />
                <Stack.Screen name="Export" component={ExportScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
                <Stack.Screen
                    name="ImportWins"
                    component={ImportWinsScreen}
                    options={{ title: 'Import wins' }}
                />
                <Stack.Screen
                    name="ImportLinks"
                    component={ImportLinksScreen}
                    options={{ title: 'Import links' }}
                />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Help" component={HelpScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    )
}

export default React.memo(RootNavigator)
