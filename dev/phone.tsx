import { API_URL } from '@env'
import React from 'react'
import { AppRegistry, DevSettings } from 'react-native'
import { name as appName } from '../app.json'
import { createNativeServices } from '../src/services/native/services'
import DevApp, { openDevPanel } from './panel/DevApp'
import { createDevServices } from './panel/devServices'

const devServices = createDevServices(
    createNativeServices(API_URL || 'http://localhost:8000'),
)

DevSettings.addMenuItem('Luckpenny dev panel', openDevPanel)
AppRegistry.registerComponent(appName, () => () => <DevApp {...devServices} />)
