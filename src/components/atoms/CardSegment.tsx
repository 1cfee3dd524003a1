import React from 'react'
import { StyleSheet } from 'react-native'
import Card from './Card'

interface CardSegmentProps {
    isFirst: boolean
    isLast: boolean
    children: React.ReactNode
}

/** One row of a virtualised list whose rows together look like one card. */
const CardSegment: React.FC<CardSegmentProps> = ({
    isFirst,
    isLast,
    children,
}) => (
    <Card
        style={[!isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
        {children}
    </Card>
)

const styles = StyleSheet.create({
    squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
})

export default CardSegment
