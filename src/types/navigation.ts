import type { NavigatorScreenParams } from '@react-navigation/native'
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack'

export type TabParamList = {
    Today: undefined
    Links: undefined
    Wins: undefined
    Stats: undefined
    More: undefined
}

export type RootStackParamList = {
    Tabs: NavigatorScreenParams<TabParamList> | undefined
    /** `linkId` fills in a new win from that link. */
    WinForm: { winId?: string; linkId?: string }
    /** `url` and `title` fill in a new link. */
    LinkForm: { linkId?: string; url?: string; title?: string } | undefined
    DueLinkQueue: undefined
    PlanAccount: undefined
    PlanChoice: undefined
    SignIn: { isBackupRequested?: boolean; isNewAccount?: boolean }
    PasswordReset: { email: string }
    Restore: { isBackupRequested?: boolean }
    Export: undefined
    Import: undefined
    ImportWins: undefined
    ImportLinks: undefined
    Settings: undefined
    Help: undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> =
    NativeStackScreenProps<RootStackParamList, Name>

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>

// Types every useNavigation() call.
declare global {
    namespace ReactNavigation {
        interface RootParamList extends RootStackParamList {}
    }
}
