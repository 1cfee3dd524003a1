import {
    type CategoryColors,
    DARK_CATEGORY_COLORS,
    LIGHT_CATEGORY_COLORS,
} from './categoryColors'
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors'

export interface Theme {
    isDark: boolean
    colors: Colors
    categoryColors: CategoryColors
}

export const LIGHT_THEME: Theme = {
    isDark: false,
    colors: LIGHT_COLORS,
    categoryColors: LIGHT_CATEGORY_COLORS,
}

export const DARK_THEME: Theme = {
    isDark: true,
    colors: DARK_COLORS,
    categoryColors: DARK_CATEGORY_COLORS,
}
