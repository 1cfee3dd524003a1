import { API_URL } from '@env'
import React from 'react'
import { AppRegistry } from 'react-native'
import App from './App'
import { name as appName } from './app.json'
import { createNativeServices } from './src/services/native/services'

const services = createNativeServices(API_URL)

const Root = () => <App services={services} />

AppRegistry.registerComponent(appName, () => Root)
