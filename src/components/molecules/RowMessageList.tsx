import React, { useState } from 'react'
import { View } from 'react-native'
import type { RowMessage } from '../../models/import/readWins'
import { formatInteger } from '../../models/text'
import type { ColorName } from '../../theme/colors'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import SectionHeader from './SectionHeader'

const INITIAL_ROW_COUNT = 5
const PAGE_SIZE = 50

interface RowMessageListProps {
    title: string
    color: ColorName
    messages: RowMessage[]
}

/** Renders nothing without `messages`. */
const RowMessageList: React.FC<RowMessageListProps> = ({
    title,
    color,
    messages,
}) => {
    const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT)
    if (messages.length === 0) {
        return null
    }
    return (
        <View>
            <SectionHeader
                title={title}
                detail={formatInteger(messages.length)}
            />
            <Card isPadded>
                {messages
                    .slice(0, visibleCount)
                    .map(({ sheetName, rowNumber, message }, index) => (
                        <View key={index} accessible>
                            <AppText variant="captionStrong" color={color}>
                                Row {rowNumber}
                                {sheetName !== null && ` · ${sheetName}`}
                            </AppText>
                            <AppText>{message}</AppText>
                        </View>
                    ))}
                {messages.length > visibleCount && (
                    <AppButton
                        label="Show more"
                        variant="text"
                        onPress={() =>
                            setVisibleCount(visibleCount + PAGE_SIZE)
                        }
                    />
                )}
            </Card>
        </View>
    )
}

export default RowMessageList
