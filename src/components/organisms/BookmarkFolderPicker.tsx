import React from 'react'
import { View } from 'react-native'
import { formatCount } from '../../models/text'
import AppButton from '../atoms/AppButton'
import Card from '../atoms/Card'
import Icon from '../atoms/Icon'
import ListRow from '../molecules/ListRow'
import SectionHeader from '../molecules/SectionHeader'

interface BookmarkFolderPickerProps {
    linkCountsByPath: Map<string, number>
    excludedPaths: Set<string>
    onChange: (excludedPaths: Set<string>) => void
}

const BookmarkFolderPicker: React.FC<BookmarkFolderPickerProps> = ({
    linkCountsByPath,
    excludedPaths,
    onChange,
}) => {
    const isAllSelected = excludedPaths.size === 0

    const toggleFolder = (path: string): void => {
        const paths = new Set(excludedPaths)
        if (!paths.delete(path)) {
            paths.add(path)
        }
        onChange(paths)
    }

    return (
        <View>
            <SectionHeader title="Folders">
                <AppButton
                    label={isAllSelected ? 'Select none' : 'Select all'}
                    variant="text"
                    onPress={() =>
                        onChange(
                            new Set(
                                isAllSelected ? linkCountsByPath.keys() : [],
                            ),
                        )
                    }
                />
            </SectionHeader>
            <Card>
                {[...linkCountsByPath].map(([path, linkCount]) => (
                    <ListRow
                        key={path}
                        role="checkbox"
                        aria-checked={!excludedPaths.has(path)}
                        icon="folder-outline"
                        title={path || 'Not in a folder'}
                        description={formatCount(linkCount, 'link')}
                        trailing={
                            excludedPaths.has(path) ? (
                                <Icon
                                    name="checkbox-blank-outline"
                                    color="outline"
                                />
                            ) : (
                                <Icon name="checkbox-marked" color="primary" />
                            )
                        }
                        onPress={() => toggleFolder(path)}
                    />
                ))}
            </Card>
        </View>
    )
}

export default BookmarkFolderPicker
