import LottieView from 'lottie-react-native'
import React, { useEffect, useState } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import confettiAnimation from '../../../assets/animations/confetti.json'
import { useAppDispatch } from '../../hooks/useAppStore'
import { confettiFinished } from '../../store/celebration/slice'

/** Plays once when mounted. Taps pass through it. */
const ConfettiOverlay: React.FC = () => {
    const dispatch = useAppDispatch()
    const [isMotionAllowed, setIsMotionAllowed] = useState(false)

    // Lottie does not check the reduced motion setting itself.
    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
            isMotionReduced
                ? dispatch(confettiFinished())
                : setIsMotionAllowed(true),
        )
    }, [dispatch])

    if (!isMotionAllowed) {
        return null
    }
    return (
        <View
            testID="confetti"
            style={[StyleSheet.absoluteFill, styles.overlay]}>
            <LottieView
                source={confettiAnimation}
                autoPlay
                loop={false}
                resizeMode="cover"
                onAnimationFinish={() => dispatch(confettiFinished())}
                style={styles.animation}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: { pointerEvents: 'none' },
    animation: { flex: 1 },
})

export default ConfettiOverlay
