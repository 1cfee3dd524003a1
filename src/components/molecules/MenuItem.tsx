import React from 'react'
import { StyleSheet } from 'react-native'
import ListRow, { type ListRowProps } from './ListRow'

/** An action inside an AppDialog. */
const MenuItem: React.FC<ListRowProps> = props => (
    <ListRow trailing={null} style={styles.item} {...props} />
)

const styles = StyleSheet.create({
    item: { paddingHorizontal: 0 },
})

export default MenuItem
