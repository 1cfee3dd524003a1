import type { AxiosInstance } from 'axios'
import { requestJson, requestNoContent } from './request'
import type { Schemas } from './schemas'

export type AuthRoute = 'login' | 'register'

export const postCredentials = (
    http: AxiosInstance,
    route: AuthRoute,
    data: Schemas['Credentials'],
): Promise<Schemas['Session']> =>
    requestJson(http, { method: 'post', url: `/auth/${route}`, data }, [
        'accessToken',
        'refreshToken',
        'userId',
    ])

export const postRefreshToken = (
    http: AxiosInstance,
    data: Schemas['RefreshRequest'],
    signal: AbortSignal,
): Promise<Schemas['TokenPair']> =>
    requestJson(http, { method: 'post', url: '/auth/refresh', data, signal }, [
        'accessToken',
        'refreshToken',
    ])

export const postPasswordReset = (
    http: AxiosInstance,
    data: Schemas['PasswordResetRequest'],
): Promise<void> =>
    requestNoContent(http, {
        method: 'post',
        url: '/auth/password-reset',
        data,
    })
