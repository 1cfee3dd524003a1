import React from 'react'
import { StyleSheet } from 'react-native'
import { version } from '../../package.json'
import AppText from '../components/atoms/AppText'
import TextCard from '../components/molecules/TextCard'
import StackScreenLayout from '../components/organisms/StackScreenLayout'

const HelpScreen: React.FC = () => (
    <StackScreenLayout>
        <TextCard
            title="Tapped by mistake?"
            text="Undo, beside the total, takes back your last entry. Hold a tile to undo one of its entries, or to type its count."
        />
        <TextCard
            title="Missed a day?"
            text="Use the arrows or tap the date on Today. The card turns copper while your taps go to a past day."
        />
        <TextCard
            title="How backup works"
            text="Turn it on in Plan & account, with the trial or Premium. Each change is sent within seconds, or once you are back online. On a new phone, sign in and choose Restore from cloud. Restoring is always free, and keeps what is already on the phone."
        />
        <AppText variant="caption" color="secondaryText" style={styles.version}>
            Luckpenny {version}
        </AppText>
    </StackScreenLayout>
)

const styles = StyleSheet.create({
    version: { textAlign: 'center' },
})

export default HelpScreen
