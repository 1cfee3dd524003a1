import React from 'react'
import { Text, type TextProps } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import type { ColorName } from '../../theme/colors'
import { TEXT_VARIANTS, type TextVariant } from '../../theme/fonts'

interface AppTextProps extends TextProps {
    variant?: TextVariant
    color?: ColorName
}

const AppText: React.FC<AppTextProps> = ({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}) => {
    const { colors } = useTheme()
    return (
        <Text
            style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
            {...textProps}
        />
    )
}

export default AppText
