import { Ionicons } from '@react-native-vector-icons/ionicons/static'
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import React from 'react'
import type { CategoryId } from '../../models/category'

// Material Design Icons has neither of these logos.
const IONICONS_NAMES = { x_twitter: 'logo-x', tiktok: 'logo-tiktok' } as const

const MATERIAL_NAMES = {
    website: 'web',
    instagram: 'instagram',
    facebook: 'facebook',
    text: 'message-text-outline',
    phone: 'phone-outline',
    app: 'cellphone',
    raffle: 'ticket-outline',
    email: 'at',
    postal: 'email-outline',
    youtube: 'youtube',
    none: 'gift-outline',
} as const

interface CategoryGlyphProps {
    category: CategoryId | null
    color: string
}

const CategoryGlyph: React.FC<CategoryGlyphProps> = ({ category, color }) =>
    category === 'x_twitter' || category === 'tiktok' ? (
        <Ionicons
            aria-hidden
            name={IONICONS_NAMES[category]}
            color={color}
            size={20}
        />
    ) : (
        <MaterialDesignIcons
            aria-hidden
            name={MATERIAL_NAMES[category ?? 'none']}
            color={color}
            size={22}
        />
    )

export default CategoryGlyph
