import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import { getCategoryLabel } from '../../models/category'
import { formatShortDay } from '../../models/day'
import { type CompLink, RECURRENCE_LABELS } from '../../models/link'
import { getHost } from '../../models/url'
import { selectToday } from '../../store/calendar/slice'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import CategoryBadge from '../atoms/CategoryBadge'

interface QueuedLinkCardProps {
    link: CompLink
}

const QueuedLinkCard: React.FC<QueuedLinkCardProps> = ({ link }) => {
    const today = useAppSelector(selectToday)
    const openUrl = useOpenUrl()
    const { category, closingDate, recurrence, title, url } = link
    const details = `${getCategoryLabel(category)} · ${RECURRENCE_LABELS[recurrence]}`

    return (
        <Card isPadded style={styles.card}>
            <CategoryBadge category={category} />
            <AppText
                role="heading"
                variant="title"
                numberOfLines={3}
                style={styles.text}>
                {title}
            </AppText>
            <View style={styles.details}>
                <AppText
                    color="secondaryText"
                    numberOfLines={1}
                    style={styles.text}>
                    {getHost(url)}
                </AppText>
                <AppText color="secondaryText" style={styles.text}>
                    {details}
                </AppText>
            </View>
            {closingDate !== null && (
                <AppText variant="heading" color="accent">
                    {closingDate === today
                        ? 'Closes today'
                        : `Closes ${formatShortDay(closingDate, today)}`}
                </AppText>
            )}
            <AppButton
                label="Open link"
                icon="open-in-new"
                variant="outlined"
                onPress={() => openUrl(url)}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    details: { alignSelf: 'stretch' },
    text: { maxWidth: '100%', textAlign: 'center' },
})

export default QueuedLinkCard
