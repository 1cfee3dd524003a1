import './enableCssGradient'
import { setWasmUrl } from '@lottiefiles/dotlottie-react'
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url'
import React from 'react'
import { AppRegistry } from 'react-native'
import App from '../../App'
import { createBrowserServices } from './services'

// The default URL is on a CDN.
setWasmUrl(wasmUrl)

const services = createBrowserServices()

AppRegistry.registerComponent('Preview', () => () => (
    <App services={services} />
))
AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
})
