import React from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../theme/colors'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface IconButtonProps {
    icon: IconName
    label: string
    onPress: () => void
    color?: ColorName
    disabled?: boolean
}

const IconButton: React.FC<IconButtonProps> = ({
    icon,
    label,
    onPress,
    color,
    disabled,
}) => (
    <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={styles.button}>
        <Icon name={icon} color={color} size={26} />
    </Touchable>
)

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
