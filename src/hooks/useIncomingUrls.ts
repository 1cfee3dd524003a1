import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useServices } from '../context/servicesContext'
import { parseAppUrl } from '../models/appUrl'
import type { RootNavigation } from '../types/navigation'

/** Opens the screen for a shared link, or for a tap on the reminder. */
export const useIncomingUrls = (): void => {
    const navigation = useNavigation<RootNavigation>()
    const { linking } = useServices()

    useEffect(() => {
        const openAppUrl = (appUrl: string | null): void => {
            const target = parseAppUrl(appUrl ?? '')
            if (target?.screen === 'Links') {
                navigation.popTo('Tabs', { screen: 'Links' })
            } else if (target?.screen === 'LinkForm') {
                // Pushed, so that a form that is already open keeps its text.
                navigation.push('LinkForm', {
                    url: target.url,
                    title: target.title,
                })
            }
        }
        linking.getInitialUrl().then(openAppUrl)
        return linking.onUrl(openAppUrl)
    }, [linking, navigation])
}
