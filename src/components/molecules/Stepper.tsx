import React from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '../atoms/IconButton'

interface StepperProps {
    /** Names the buttons: "Previous day" and "Next day". */
    unit: string
    hasNext: boolean
    onStep: (step: 1 | -1) => void
    children: React.ReactNode
}

const Stepper: React.FC<StepperProps> = ({
    unit,
    hasNext,
    onStep,
    children,
}) => (
    <View style={styles.stepper}>
        <IconButton
            icon="chevron-left"
            label={`Previous ${unit}`}
            onPress={() => onStep(-1)}
        />
        <View style={styles.content}>{children}</View>
        <IconButton
            icon="chevron-right"
            label={`Next ${unit}`}
            disabled={!hasNext}
            onPress={() => onStep(1)}
        />
    </View>
)

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    content: { flex: 1, alignItems: 'center' },
})

export default Stepper
