import './enableCssGradient'
import { setWasmUrl } from '@lottiefiles/dotlottie-react'
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url'
import React from 'react'
import { AppRegistry } from 'react-native'
import DevApp, { openDevPanel } from '../panel/DevApp'
import { createDevServices } from '../panel/devServices'
import { browserServices } from './services'

// The default URL is on a CDN.
setWasmUrl(wasmUrl)

const devServices = createDevServices(browserServices)

document
    .getElementById('dev-panel-button')
    ?.addEventListener('click', openDevPanel)
document.addEventListener(
    'keydown',
    event => event.key === 'F2' && openDevPanel(),
)

AppRegistry.registerComponent('Preview', () => () => (
    <DevApp {...devServices} />
))
AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
})
