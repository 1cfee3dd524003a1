import React, { useRef } from 'react'
import { StyleSheet } from 'react-native'
import Swipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useTheme } from '../../hooks/useTheme'
import { SPACING } from '../../theme/metrics'
import AppButton from '../atoms/AppButton'
import Touchable from '../atoms/Touchable'

// A screen reader cannot swipe.
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

interface DeletableRowProps {
    onEdit: () => void
    onDelete: () => void
    /** Shown below `children`, outside the area that edits. */
    footer?: React.ReactNode
    children: React.ReactNode
}

/** A tap edits, and a swipe to the left reveals Delete. */
const DeletableRow: React.FC<DeletableRowProps> = ({
    onEdit,
    onDelete,
    footer,
    children,
}) => {
    const { colors } = useTheme()
    const isSwipedRef = useRef(false)

    const renderDeleteButton = (
        swipeable: SwipeableMethods,
    ): React.ReactNode => (
        <AppButton
            aria-hidden
            label="Delete"
            icon="trash-can-outline"
            color="error"
            style={styles.deleteButton}
            onPress={() => {
                swipeable.close()
                onDelete()
            }}
        />
    )

    const editUnlessSwiped = (): void => {
        if (!isSwipedRef.current) {
            onEdit()
        }
    }

    return (
        <Swipeable
            overshootRight={false}
            onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
            onSwipeableClose={() => (isSwipedRef.current = false)}
            childrenContainerStyle={{ backgroundColor: colors.surface }}
            renderRightActions={(_progress, _translation, swipeable) =>
                renderDeleteButton(swipeable)
            }>
            <Touchable
                accessibilityHint="Opens the form to edit it"
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={onDelete}
                onPress={editUnlessSwiped}>
                {children}
            </Touchable>
            {footer}
        </Swipeable>
    )
}

const styles = StyleSheet.create({
    deleteButton: { alignSelf: 'center', marginRight: SPACING.sm },
})

export default DeletableRow
