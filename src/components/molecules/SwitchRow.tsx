import React from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import ListRow, { type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<
    ListRowProps,
    'icon' | 'title' | 'description' | 'disabled'
> {
    isOn: boolean
    onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for thumbs and for screen readers. */
const SwitchRow: React.FC<SwitchRowProps> = ({
    isOn,
    onChange,
    ...rowProps
}) => (
    <ListRow
        role="switch"
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        trailing={
            <View aria-hidden style={styles.indicator}>
                <Switch value={isOn} />
            </View>
        }
        {...rowProps}
    />
)

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
})

export default SwitchRow
