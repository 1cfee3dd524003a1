import React, { useState } from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useLinkActions } from '../../hooks/useLinkActions'
import type { CompLink } from '../../models/link'
import { type LinkSection, searchLinkSections } from '../../models/linkList'
import { LINK_STATUS_LABELS } from '../../models/linkSchedule'
import { formatInteger } from '../../models/text'
import { selectLinkSections } from '../../store/links/selectors'
import AppButton from '../atoms/AppButton'
import EmptyState from '../molecules/EmptyState'
import SectionHeader from '../molecules/SectionHeader'
import CardSectionList from './CardSectionList'
import LinkMenu from './LinkMenu'
import LinkRow from './LinkRow'

interface LinkListProps {
    query: string
}

const LinkList: React.FC<LinkListProps> = ({ query }) => {
    const sections = searchLinkSections(
        useAppSelector(selectLinkSections),
        query,
    )
    const { clearLinks, markEntered } = useLinkActions()
    const [menuLink, setMenuLink] = useState<CompLink | null>(null)

    const renderHeader = ({ key, data }: LinkSection): React.ReactElement => (
        <SectionHeader
            title={LINK_STATUS_LABELS[key]}
            detail={formatInteger(data.length)}>
            {key === 'done' && (
                <AppButton
                    label="Clear Done"
                    variant="text"
                    onPress={() => clearLinks(data)}
                />
            )}
        </SectionHeader>
    )

    const renderRow = (link: CompLink): React.ReactElement => (
        <LinkRow
            link={link}
            onMarkEntered={markEntered}
            onOpenMenu={setMenuLink}
        />
    )

    if (sections.length === 0) {
        return (
            <EmptyState
                icon="magnify"
                title="No links match"
                message="Try part of a title or a website’s name."
            />
        )
    }
    return (
        <>
            <CardSectionList
                sections={sections}
                renderHeader={renderHeader}
                renderRow={renderRow}
            />
            {menuLink && (
                <LinkMenu link={menuLink} onClose={() => setMenuLink(null)} />
            )}
        </>
    )
}

export default React.memo(LinkList)
