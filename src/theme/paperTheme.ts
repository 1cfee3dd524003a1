import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    type MD3Theme,
} from 'react-native-paper'
import { DARK_COLORS, LIGHT_COLORS } from './colors'
import { FONT_FAMILIES } from './fonts'
import type { Theme } from './themes'

/** Overrides every colour that is purple in Paper's defaults. */
export const createPaperTheme = ({ isDark, colors }: Theme): MD3Theme => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
    const inverseColors = isDark ? LIGHT_COLORS : DARK_COLORS
    return {
        ...baseTheme,
        fonts: configureFonts({
            config: {
                fontFamily: FONT_FAMILIES.semiBold,
                fontWeight: '400',
                letterSpacing: 0,
            },
        }),
        colors: {
            ...baseTheme.colors,
            primary: colors.primary,
            onPrimary: colors.onFill,
            primaryContainer: colors.primaryContainer,
            onPrimaryContainer: colors.primary,
            secondary: colors.primary,
            onSecondary: colors.onFill,
            secondaryContainer: colors.primaryContainer,
            onSecondaryContainer: colors.primary,
            tertiary: colors.accent,
            onTertiary: colors.onFill,
            tertiaryContainer: colors.surface,
            onTertiaryContainer: colors.accent,
            error: colors.error,
            onError: colors.onFill,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.divider,
            onSurfaceVariant: colors.secondaryText,
            surfaceDisabled: colors.divider,
            onSurfaceDisabled: colors.outline,
            inverseSurface: inverseColors.surface,
            inverseOnSurface: inverseColors.text,
            inversePrimary: inverseColors.primary,
            outline: colors.outline,
            outlineVariant: colors.divider,
            backdrop: colors.backdrop,
            elevation: {
                level0: 'transparent',
                level1: colors.surface,
                level2: colors.surface,
                level3: colors.surface,
                level4: colors.surface,
                level5: colors.surface,
            },
        },
    }
}
