import React from 'react'
import { StyleSheet, View } from 'react-native'
import AppButton from '../atoms/AppButton'
import AppDialog from './AppDialog'
import ListRow, { type ListRowProps } from './ListRow'

export interface MenuAction extends Pick<
    ListRowProps,
    'icon' | 'title' | 'description' | 'disabled' | 'isDestructive'
> {
    onPress: () => void
    /** Keeps the menu open, so that a second press does not land on the screen below. */
    isRepeatable?: boolean
}

interface ActionMenuProps {
    title: string
    actions: MenuAction[]
    /** Also called before each action that is not repeatable. */
    onClose: () => void
    children?: React.ReactNode
}

const ActionMenu: React.FC<ActionMenuProps> = ({
    title,
    actions,
    onClose,
    children,
}) => (
    <AppDialog
        title={title}
        onDismiss={onClose}
        actions={<AppButton label="Close" variant="text" onPress={onClose} />}>
        {children}
        <View>
            {actions.map(({ onPress, isRepeatable, ...rowProps }) => (
                <ListRow
                    key={rowProps.title}
                    trailing={null}
                    style={styles.row}
                    onPress={() => {
                        if (!isRepeatable) {
                            onClose()
                        }
                        onPress()
                    }}
                    {...rowProps}
                />
            ))}
        </View>
    </AppDialog>
)

const styles = StyleSheet.create({
    row: { paddingHorizontal: 0 },
})

export default ActionMenu
