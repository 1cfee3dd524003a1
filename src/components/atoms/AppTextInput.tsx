import React from 'react'
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native'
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
    return (
        <TextInput
            mode="outlined"
            aria-label={label}
            outlineStyle={styles.outline}
            style={[
                inputProps.multiline ? styles.multiline : styles.singleLine,
                { backgroundColor: colors.surface },
                style,
            ]}
            {...inputProps}
        />
    )
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.control },
    singleLine: { height: MIN_TOUCH_SIZE },
    multiline: { minHeight: 2 * MIN_TOUCH_SIZE },
})

export default AppTextInput
