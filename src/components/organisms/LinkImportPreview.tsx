import React, { useDeferredValue, useMemo, useState } from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import {
    countLinksByFolder,
    type LinkSource,
} from '../../models/import/foundLink'
import {
    createDefaultSchedule,
    planLinkImport,
    validateSchedule,
} from '../../models/import/linkPlan'
import { formatCount, truncateText } from '../../models/text'
import { selectToday } from '../../store/calendar/slice'
import { importLinks } from '../../store/import/thunks'
import { selectLinks } from '../../store/links/selectors'
import Card from '../atoms/Card'
import ImportButton from '../molecules/ImportButton'
import ImportSourceCard from '../molecules/ImportSourceCard'
import SwitchRow from '../molecules/SwitchRow'
import BookmarkFolderPicker from './BookmarkFolderPicker'
import ImportScheduleFields from './ImportScheduleFields'
import LinkPlanSummary from './LinkPlanSummary'
import StackScreenLayout from './StackScreenLayout'

const MAX_TITLE_LIST_LENGTH = 100

interface LinkImportPreviewProps {
    fileName: string | null
    source: LinkSource
    onChangeSource: () => void
}

const LinkImportPreview: React.FC<LinkImportPreviewProps> = ({
    fileName,
    source: { links, unsupportedCount },
    onChangeSource,
}) => {
    const today = useAppSelector(selectToday)
    const savedLinks = useAppSelector(selectLinks)
    const [schedule, setSchedule] = useState(createDefaultSchedule(today))
    const [isReopening, setIsReopening] = useState(false)
    const [excludedPaths, setExcludedPaths] = useState(new Set<string>())
    const previewExcludedPaths = useDeferredValue(excludedPaths)
    const linkCountsByPath = useMemo(() => countLinksByFolder(links), [links])
    const plan = useMemo(
        () =>
            planLinkImport(
                links.filter(
                    link => !previewExcludedPaths.has(link.folderPath),
                ),
                savedLinks,
                today,
            ),
        [links, previewExcludedPaths, savedLinks, today],
    )
    const { newLinks } = plan
    const doneLinks = isReopening ? plan.doneLinks : []

    return (
        <StackScreenLayout
            footer={
                <ImportButton
                    recordKind="link"
                    recordCount={newLinks.length + doneLinks.length}
                    isPreviewStale={previewExcludedPaths !== excludedPaths}
                    disabled={validateSchedule(schedule) !== undefined}
                    importThunk={importLinks(
                        fileName,
                        { newLinks, doneLinks },
                        schedule,
                    )}
                />
            }>
            <ImportSourceCard fileName={fileName} onPress={onChangeSource} />
            <ImportScheduleFields schedule={schedule} onChange={setSchedule} />
            {linkCountsByPath.size > 1 && (
                <BookmarkFolderPicker
                    linkCountsByPath={linkCountsByPath}
                    excludedPaths={excludedPaths}
                    onChange={setExcludedPaths}
                />
            )}
            {plan.doneLinks.length > 0 && (
                <Card>
                    <SwitchRow
                        icon="restore"
                        title={`Reopen ${formatCount(plan.doneLinks.length, 'link')} from Done`}
                        description={truncateText(
                            plan.doneLinks.map(link => link.title).join(', '),
                            MAX_TITLE_LIST_LENGTH,
                        )}
                        isOn={isReopening}
                        onChange={setIsReopening}
                    />
                </Card>
            )}
            <LinkPlanSummary plan={plan} unsupportedCount={unsupportedCount} />
        </StackScreenLayout>
    )
}

export default LinkImportPreview
