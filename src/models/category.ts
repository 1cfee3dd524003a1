/** In the order of the tiles on Today and the columns of an export. */
export const CATEGORY_IDS = [
    'website',
    'instagram',
    'facebook',
    'x_twitter',
    'tiktok',
    'text',
    'phone',
    'app',
    'raffle',
    'email',
    'postal',
    'youtube',
] as const

export type CategoryId = (typeof CATEGORY_IDS)[number]

const CATEGORY_LABELS: Record<CategoryId, string> = {
    website: 'Website',
    instagram: 'Instagram',
    facebook: 'Facebook',
    x_twitter: 'X/Twitter',
    tiktok: 'TikTok',
    text: 'Text',
    phone: 'Phone',
    app: 'App',
    raffle: 'Raffle',
    email: 'Email',
    postal: 'Postal',
    youtube: 'YouTube',
}

/** `category` is null only on an imported win. */
export const getCategoryLabel = (category: CategoryId | null): string =>
    category === null ? 'Uncategorised' : CATEGORY_LABELS[category]
