import React from 'react'
import {
    type TextInput as NativeTextInput,
    StyleSheet,
    useWindowDimensions,
} from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { useTheme } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics'

export interface AppTextInputProps extends Omit<
    TextInputProps,
    'label' | 'ref'
> {
    /** For screen readers. LabelledField shows the visible label. */
    label: string
    ref?: React.Ref<NativeTextInput>
}

const AppTextInput: React.FC<AppTextInputProps> = ({
    label,
    style,
    ...inputProps
}) => {
    const { colors } = useTheme()
    const { fontScale } = useWindowDimensions()
    const height = MIN_TOUCH_SIZE * Math.max(1, fontScale)
    return (
        <TextInput
            mode="outlined"
            aria-label={label}
            // Removes Paper's limit of 150% on the text size.
            maxFontSizeMultiplier={0}
            outlineStyle={styles.outline}
            style={[
                inputProps.multiline ? { minHeight: 2 * height } : { height },
                { backgroundColor: colors.surface },
                style,
            ]}
            {...inputProps}
        />
    )
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.control },
})

export default AppTextInput
