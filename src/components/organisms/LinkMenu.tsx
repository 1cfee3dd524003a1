import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useLinkActions } from '../../hooks/useLinkActions'
import type { CompLink } from '../../models/link'
import { isClosed, isEnteredOneOff } from '../../models/linkSchedule'
import { getHost } from '../../models/url'
import { selectToday } from '../../store/calendar/slice'
import AppText from '../atoms/AppText'
import ActionMenu, { type MenuAction } from '../molecules/ActionMenu'

interface LinkMenuProps {
    link: CompLink
    onClose: () => void
}

const LinkMenu: React.FC<LinkMenuProps> = ({ link, onClose }) => {
    const navigation = useNavigation()
    const { deleteLink, markNotEntered, reopenLink, togglePaused } =
        useLinkActions()
    const today = useAppSelector(selectToday)
    const isEntered = link.lastEnteredDate === today || isEnteredOneOff(link)
    const notEnteredAction: MenuAction = {
        icon: 'undo',
        title: 'Not entered after all',
        onPress: () => markNotEntered(link),
    }
    const reopenAction: MenuAction = {
        icon: 'restore',
        title: 'Reopen',
        onPress: () => reopenLink(link),
    }
    const pauseAction: MenuAction = {
        icon: link.archived ? 'play-outline' : 'pause',
        title: link.archived ? 'Resume' : 'Pause',
        onPress: () => togglePaused(link),
    }

    return (
        <ActionMenu
            title={link.title}
            onClose={onClose}
            actions={[
                ...(isEntered ? [notEnteredAction] : []),
                {
                    icon: 'trophy-outline',
                    title: 'I won this',
                    onPress: () =>
                        navigation.navigate('WinForm', { linkId: link.id }),
                },
                {
                    icon: 'pencil-outline',
                    title: 'Edit',
                    onPress: () =>
                        navigation.navigate('LinkForm', { linkId: link.id }),
                },
                isClosed(link, today) ? reopenAction : pauseAction,
                {
                    icon: 'trash-can-outline',
                    title: 'Delete',
                    isDestructive: true,
                    onPress: () => deleteLink(link),
                },
            ]}>
            <AppText color="secondaryText">{getHost(link.url)}</AppText>
        </ActionMenu>
    )
}

export default LinkMenu
