import React from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import type { ColorName } from '../../theme/colors'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable, { type TouchableProps } from './Touchable'

interface AppButtonProps extends TouchableProps {
    label: string
    variant?: 'filled' | 'outlined' | 'text'
    color?: ColorName
    icon?: IconName
    isLoading?: boolean
}

/** Used instead of Paper's Button, which truncates its label at large text sizes. */
const AppButton: React.FC<AppButtonProps> = ({
    label,
    variant = 'filled',
    color = 'primary',
    icon,
    isLoading = false,
    disabled,
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme()
    const contentColor = variant === 'filled' ? 'onFill' : color

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[
                styles.button,
                variant !== 'text' && styles.wide,
                variant === 'filled' && { backgroundColor: colors[color] },
                variant === 'outlined' && [
                    styles.outlined,
                    { borderColor: colors[color] },
                ],
                style,
            ]}
            {...touchableProps}>
            {isLoading && <ActivityIndicator color={colors[contentColor]} />}
            {icon && !isLoading && (
                <Icon name={icon} color={contentColor} size={20} />
            )}
            <AppText
                variant="heading"
                color={contentColor}
                style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    wide: { minWidth: 120 },
    outlined: { borderWidth: 1.5 },
    label: { flexShrink: 1, textAlign: 'center' },
})

export default AppButton
