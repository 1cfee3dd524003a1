import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'

interface TextCardProps {
    title: string
    text: string
    children?: React.ReactNode
}

const TextCard: React.FC<TextCardProps> = ({ title, text, children }) => (
    <Card isPadded>
        <View style={styles.text}>
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            <AppText color="secondaryText">{text}</AppText>
        </View>
        {children}
    </Card>
)

const styles = StyleSheet.create({
    text: { gap: SPACING.xs },
})

export default TextCard
