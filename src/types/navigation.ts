import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParamList = {
    Today: undefined
    Wins: undefined
    More: undefined
}

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined
    WinForm: { winId?: string }
    Settings: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> =
    NativeStackScreenProps<RootStackParamList, Name>

// Types every useNavigation() call.
declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
