import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useOpenUrl } from '../../hooks/useOpenUrl'
import { getCategoryLabel } from '../../models/category'
import { type CompLink, RECURRENCE_LABELS } from '../../models/link'
import { describeSchedule } from '../../models/linkList'
import { canEnterLink } from '../../models/linkSchedule'
import { selectToday } from '../../store/calendar/slice'
import IconButton from '../atoms/IconButton'
import Touchable from '../atoms/Touchable'
import RecordSummary from '../molecules/RecordSummary'

interface LinkRowProps {
    link: CompLink
    onMarkEntered: (link: CompLink) => void
    onOpenMenu: (link: CompLink) => void
}

const LinkRow: React.FC<LinkRowProps> = ({
    link,
    onMarkEntered,
    onOpenMenu,
}) => {
    const today = useAppSelector(selectToday)
    const openUrl = useOpenUrl()
    const schedule = describeSchedule(link, today)

    return (
        <View style={styles.row}>
            <Touchable
                accessibilityHint="Shows more actions"
                onPress={() => onOpenMenu(link)}
                style={styles.summary}>
                <RecordSummary
                    category={link.category}
                    title={link.title}
                    details={[
                        getCategoryLabel(link.category),
                        RECURRENCE_LABELS[link.recurrence],
                    ]}
                    status={schedule}
                />
            </Touchable>
            <IconButton
                icon="open-in-new"
                label={`Open ${link.title}`}
                color="primary"
                onPress={() => openUrl(link.url)}
            />
            <IconButton
                icon={
                    link.lastEnteredDate === today
                        ? 'check-circle'
                        : 'check-circle-outline'
                }
                label={`Mark entered: ${link.title}`}
                color="primary"
                disabled={!canEnterLink(link, today)}
                onPress={() => onMarkEntered(link)}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    summary: { flex: 1 },
})

export default React.memo(LinkRow)
