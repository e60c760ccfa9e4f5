import '@expo/metro-runtime'

import { registerApp } from './src/registerApp'
import { createNativeServices } from './src/services/nativeServices'

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')

registerApp(createNativeServices(apiBaseUrl))
