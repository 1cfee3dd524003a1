import Clipboard from '@react-native-clipboard/clipboard'
import type { ClipboardService } from '../../types/device'

export const clipboard: ClipboardService = {
    async readText() {
        const text = await Clipboard.getString()
        // Android returns the string "null" for an item without text, such as an image.
        return text === 'null' ? '' : text
    },
}
