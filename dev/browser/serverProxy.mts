import type { ProxyOptions } from 'vite'

/** Serves the API from the preview's own origin, so the server needs no CORS. */
export const createServerProxy = (serverUrl: string): ProxyOptions => ({
    target: serverUrl,
    ws: true,
    rewrite: path => path.replace(/^\/api/, ''),
    configure: proxy => {
        // A browser cannot set a WebSocket's headers, so the token arrives in the query.
        proxy.on('proxyReqWs', request => {
            const { pathname, searchParams } = new URL(request.path, serverUrl)
            request.path = pathname
            request.setHeader(
                'Authorization',
                `Bearer ${searchParams.get('accessToken')}`,
            )
        })
    },
})
