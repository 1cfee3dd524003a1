import React, { useEffect, useRef } from 'react'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated'
import type { ColorName } from '../../theme/colors'
import type { TextVariant } from '../../theme/fonts'
import AppText from './AppText'

interface AnimatedCountProps {
    count: number
    variant: TextVariant
    color: ColorName
    testID: string
}

/** Grows briefly after an entry, and shrinks briefly after an undo. */
const AnimatedCount: React.FC<AnimatedCountProps> = ({
    count,
    ...textProps
}) => {
    const scale = useSharedValue(1)
    const previousCountRef = useRef(count)
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ scale: scale.get() }],
    }))

    useEffect(() => {
        if (count !== previousCountRef.current) {
            const peakScale = count > previousCountRef.current ? 1.25 : 0.75
            scale.set(
                withSequence(
                    withTiming(peakScale, { duration: 70 }),
                    withTiming(1, { duration: 140 }),
                ),
            )
            previousCountRef.current = count
        }
    }, [count, scale])

    return (
        <Animated.View style={animatedStyle}>
            <AppText {...textProps}>{count}</AppText>
        </Animated.View>
    )
}

export default AnimatedCount
