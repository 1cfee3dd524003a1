import React from 'react'
import { StyleSheet, View } from 'react-native'
import type { LinkPlan } from '../../models/import/linkPlan'
import { formatCount } from '../../models/text'
import { getHost, suggestCategory } from '../../models/url'
import { SPACING } from '../../theme/metrics'
import ImportSample from '../molecules/ImportSample'
import InlineNote from '../molecules/InlineNote'
import RecordSummary from '../molecules/RecordSummary'

interface LinkPlanSummaryProps {
    plan: LinkPlan
    unsupportedCount: number
}

/** The links that an import adds, and the number that it skips. */
const LinkPlanSummary: React.FC<LinkPlanSummaryProps> = ({
    plan: { newLinks, savedCount },
    unsupportedCount,
}) => (
    <>
        {savedCount > 0 && (
            <InlineNote
                text={`${formatCount(savedCount, 'link is', 'links are')} already saved.`}
            />
        )}
        {unsupportedCount > 0 && (
            <InlineNote
                text={`Skipping ${formatCount(unsupportedCount, 'bookmark')} without a usable web address.`}
            />
        )}
        <ImportSample
            title={formatCount(newLinks.length, 'new link')}
            items={newLinks}
            renderRow={({ title, url }) => (
                <View style={styles.row}>
                    <RecordSummary
                        category={suggestCategory(url)}
                        title={title}
                        details={[getHost(url)]}
                    />
                </View>
            )}
        />
    </>
)

const styles = StyleSheet.create({
    row: { paddingRight: SPACING.md },
})

export default LinkPlanSummary
