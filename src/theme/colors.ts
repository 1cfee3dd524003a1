export const LIGHT_COLORS = {
    background: '#FAF6F0',
    surface: '#FFFFFF',
    divider: '#E7E1D8',
    outline: '#7C8789',
    text: '#1F2A2E',
    secondaryText: '#5A6669',
    primary: '#0F5C5A',
    primaryMuted: '#6F9D9C',
    primaryContainer: '#DDECEA',
    accent: '#A44A1B',
    accentMuted: '#C4835C',
    error: '#B3261E',
    /** Text and icons on primary, accent and error. */
    onFill: '#FFFFFF',
    todayCard: '#0F5C5A',
    pastDayCard: '#8C3E15',
    onDayCard: '#FFFFFF',
    dayCardShade: '#00000033',
    backdrop: '#0A1112A6',
}

export type Colors = typeof LIGHT_COLORS

export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
    ...LIGHT_COLORS,
    background: '#121A1B',
    surface: '#1C2728',
    divider: '#2E3B3C',
    outline: '#7F8D8C',
    text: '#EEF2F1',
    secondaryText: '#A9B6B5',
    primary: '#7FD1C8',
    primaryMuted: '#4A7F7A',
    primaryContainer: '#213F3E',
    accent: '#F0A36B',
    accentMuted: '#9C6C49',
    error: '#FFB4AB',
    onFill: '#121A1B',
    backdrop: '#000000B3',
}
