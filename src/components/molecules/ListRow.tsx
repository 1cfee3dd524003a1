import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon, { type IconName } from '../atoms/Icon'
import Touchable, { type TouchableProps } from '../atoms/Touchable'

export interface ListRowProps extends TouchableProps {
    icon: IconName
    title: string
    description?: string
    isDestructive?: boolean
    /** Replaces the chevron. It must not be pressable itself. */
    trailing?: React.ReactNode
}

const ListRow: React.FC<ListRowProps> = ({
    icon,
    title,
    description,
    isDestructive = false,
    trailing = <Icon name="chevron-right" color="secondaryText" />,
    style,
    ...touchableProps
}) => (
    <Touchable
        aria-label={title}
        aria-valuetext={description}
        style={[styles.row, style]}
        {...touchableProps}>
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
        <View style={styles.text}>
            <AppText
                variant="bodyStrong"
                color={isDestructive ? 'error' : 'text'}>
                {title}
            </AppText>
            {description !== undefined && (
                <AppText variant="caption" color="secondaryText">
                    {description}
                </AppText>
            )}
        </View>
        {trailing}
    </Touchable>
)

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    text: { flex: 1 },
})

export default ListRow
