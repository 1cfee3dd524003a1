import React from 'react'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import ListRow from './ListRow'

interface ImportSourceCardProps {
    /** Null for pasted text. */
    fileName: string | null
    onPress: () => void
}

const ImportSourceCard: React.FC<ImportSourceCardProps> = ({
    fileName,
    onPress,
}) => {
    const title = fileName ?? 'Pasted text'
    return (
        <Card>
            <ListRow
                icon={fileName === null ? 'content-paste' : 'file-outline'}
                title={title}
                aria-label={`Change ${title}`}
                trailing={
                    <AppText variant="label" color="primary">
                        Change
                    </AppText>
                }
                onPress={onPress}
            />
        </Card>
    )
}

export default ImportSourceCard
