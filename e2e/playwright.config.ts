import { defineConfig } from '@playwright/test'
import { execSync } from 'node:child_process'

const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5174'
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`

const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '8001'
const SERVER_HOST = '127.0.0.1'
const SERVER_URL = `http://${SERVER_HOST}:${SERVER_PORT}`

// A database of its own, on the PostgreSQL of DATABASE_URL.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///')
databaseUrl.pathname = '/luckpenny_e2e'

const chromiumPath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium', { encoding: 'utf8' }).trim()

export default defineConfig({
    outputDir: '../build/e2e',
    reporter: 'list',
    workers: 1,
    // The first page load waits for Vite to optimise the dependencies.
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        actionTimeout: 30_000,
        baseURL: PREVIEW_URL,
        viewport: { width: 375, height: 667 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        launchOptions: { executablePath: chromiumPath },
    },
    webServer: [
        {
            command: 'npm run dev:server',
            env: {
                DATABASE_URL: databaseUrl.href,
                PORT: SERVER_PORT,
                SERVER_HOST,
            },
            url: `${SERVER_URL}/health`,
        },
        {
            command: `npm run dev:preview -- --mode e2e --port ${PREVIEW_PORT}`,
            env: { SERVER_URL },
            url: PREVIEW_URL,
        },
    ],
})
