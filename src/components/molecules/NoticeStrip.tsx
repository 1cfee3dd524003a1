import React from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon, { type IconName } from '../atoms/Icon'
import IconButton from '../atoms/IconButton'
import Touchable from '../atoms/Touchable'

export interface Notice {
    icon: IconName
    /** At most two lines on a small phone: about 55 characters. */
    text: string
    onPress?: () => void
    onDismiss?: () => void
}

interface NoticeStripProps {
    notice: Notice
}

const NoticeStrip: React.FC<NoticeStripProps> = ({ notice }) => {
    const { colors } = useTheme()
    const { fontScale } = useWindowDimensions()
    const { icon, text, onPress, onDismiss } = notice
    // The height does not depend on the text, so a new notice moves no tile.
    const height = MIN_TOUCH_SIZE * Math.max(1, fontScale)
    const content = (
        <>
            <Icon name={icon} color="onDayCard" size={20} />
            <AppText
                variant="label"
                color="onDayCard"
                numberOfLines={2}
                style={styles.text}>
                {text}
            </AppText>
        </>
    )

    return (
        <View
            style={[
                styles.strip,
                { height, backgroundColor: colors.dayCardShade },
            ]}>
            {onPress ? (
                <Touchable
                    aria-label={text}
                    onPress={onPress}
                    style={styles.content}>
                    {content}
                    {!onDismiss && (
                        <Icon name="chevron-right" color="onDayCard" />
                    )}
                </Touchable>
            ) : (
                <View style={styles.content}>{content}</View>
            )}
            {onDismiss && (
                <IconButton
                    icon="close"
                    label="Dismiss notice"
                    color="onDayCard"
                    onPress={onDismiss}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row' },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.sm,
    },
    text: { flex: 1 },
})

export default NoticeStrip
