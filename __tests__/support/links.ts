import { screen, within } from '@testing-library/react-native'
import type { CompLink } from '../../src/models/link'
import { launchApp, openTab } from './app'

export const openLinks = async (links: CompLink[]) => {
    const services = await launchApp({ links })
    await openTab('Links')
    return services
}

/** The count in each section's heading, by the section's title. */
export const getSectionCounts = () => {
    const headings = screen.getAllByRole('heading', { name: /^\d+$/ })
    return Object.fromEntries(
        headings.map(heading => {
            const [title, count] = within(heading).getAllByText(/./)
            return [title.props.children, Number(count.props.children)]
        }),
    )
}
