import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import React from 'react'
import { useTheme } from '../../hooks/useTheme'
import type { ColorName } from '../../theme/colors'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
    name: IconName
    color?: ColorName
    size?: number
}

const Icon: React.FC<IconProps> = ({ name, color = 'text', size = 24 }) => {
    const { colors } = useTheme()
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            color={colors[color]}
            size={size}
        />
    )
}

export default Icon
