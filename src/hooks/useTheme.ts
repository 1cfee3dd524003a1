import { useColorScheme } from 'react-native'
import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme/themes'

export const useTheme = (): Theme =>
    useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
