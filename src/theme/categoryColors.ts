import type { CategoryId } from '../models/category'

export type CategoryColors = Record<CategoryId, string>

export const LIGHT_CATEGORY_COLORS: CategoryColors = {
    website: '#1C64B8',
    instagram: '#B32A72',
    facebook: '#3B4FC0',
    x_twitter: '#37444A',
    tiktok: '#0A7180',
    text: '#2A7335',
    phone: '#5F6B10',
    app: '#7440B5',
    raffle: '#8A5E00',
    email: '#A8480F',
    postal: '#77523D',
    youtube: '#BB2626',
}

export const DARK_CATEGORY_COLORS: CategoryColors = {
    website: '#8DBDF5',
    instagram: '#F59AC8',
    facebook: '#A9B4FA',
    x_twitter: '#C9D3D6',
    tiktok: '#6FD6E4',
    text: '#8FD79A',
    phone: '#C8D56E',
    app: '#CBA9F5',
    raffle: '#F0C55E',
    email: '#F7AE7E',
    postal: '#D9B8A3',
    youtube: '#FA9E9E',
}
