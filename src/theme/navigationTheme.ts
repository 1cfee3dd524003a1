import type { Theme as NavigationTheme } from '@react-navigation/native'
import { Platform } from 'react-native'
import { FONT_FAMILIES } from './fonts'
import type { Theme } from './themes'

type NavigationFont = NavigationTheme['fonts']['regular']

// iOS's native header selects the face by weight. Android would replace a
// bundled font with the system's if it were given a bold weight.
const createFont = (
    fontFamily: string,
    iosWeight: NavigationFont['fontWeight'],
): NavigationFont => ({
    fontFamily,
    fontWeight: Platform.OS === 'ios' ? iosWeight : '400',
})

export const createNavigationTheme = ({
    isDark,
    colors,
}: Theme): NavigationTheme => ({
    dark: isDark,
    colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
    },
    fonts: {
        regular: createFont(FONT_FAMILIES.regular, '400'),
        medium: createFont(FONT_FAMILIES.bold, '700'),
        bold: createFont(FONT_FAMILIES.bold, '700'),
        heavy: createFont(FONT_FAMILIES.extraBold, '800'),
    },
})
