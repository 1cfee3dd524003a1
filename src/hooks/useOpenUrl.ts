import { useServices } from '../context/servicesContext'
import { useShowSnackbar } from '../context/snackbarContext'
import { hasHttpScheme } from '../models/url'

/** Returns the function that opens an http(s) URL in the browser, or says that it cannot. */
export const useOpenUrl = (): ((url: string) => void) => {
    const { linking } = useServices()
    const showSnackbar = useShowSnackbar()
    const showFailure = (): void =>
        showSnackbar({ text: 'Your phone couldn’t open that link.' })

    return url => {
        // A restored link has not been through this phone's form.
        if (hasHttpScheme(url)) {
            linking.openUrl(url).catch(showFailure)
        } else {
            showFailure()
        }
    }
}
