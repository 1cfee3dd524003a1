export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const RADIUS = { control: 12, card: 16, pill: 999 }

export const MIN_TOUCH_SIZE = 48

export const CATEGORY_BADGE_SIZE = 36

export const TAB_HEADER_HEIGHT = 60

/** Without the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 56
