import React from 'react'
import { useAccountRequest } from '../../hooks/useAccountRequest'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatShare } from '../../models/statsFormat'
import { selectDownloadProgress } from '../../store/account/slice'
import { downloadAccountData } from '../../store/account/thunks'
import Card from '../atoms/Card'
import LabelledProgress from '../molecules/LabelledProgress'
import ListRow from '../molecules/ListRow'

const DownloadDataRow: React.FC = () => {
    const { sendRequest } = useAccountRequest()
    const progress = useAppSelector(selectDownloadProgress)

    if (progress !== null) {
        return (
            <Card isPadded>
                <LabelledProgress
                    label={`Preparing your data: ${formatShare(progress)}`}
                    progress={progress}
                />
            </Card>
        )
    }
    return (
        <ListRow
            icon="folder-zip-outline"
            title="Download my data"
            description="Everything we hold on your account"
            trailing={null}
            onPress={() => sendRequest(downloadAccountData())}
        />
    )
}

export default DownloadDataRow
