import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'
import path from 'node:path'
import stopServer from './stopServer'
import { waitUntil } from './waitUntil'

const findFreePort = async () => {
    const listener = createServer().listen(0, '127.0.0.1')
    await once(listener, 'listening')
    const { port } = listener.address() as AddressInfo
    await once(listener.close(), 'close')
    return port
}

/** Starts the development server with a database of its own, on the PostgreSQL of DATABASE_URL. */
const startServer = async () => {
    const port = await findFreePort()
    const baseUrl = `http://127.0.0.1:${port}`
    const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///')
    databaseUrl.pathname = `/luckpenny_contract_${port}`

    const serverProcess = spawn(
        'poetry',
        ['run', 'python', '-m', 'dev.serve'],
        {
            cwd: path.join(__dirname, '../server'),
            env: {
                ...process.env,
                DATABASE_URL: databaseUrl.href,
                PORT: String(port),
                SERVER_HOST: '127.0.0.1',
            },
            stdio: ['ignore', 'ignore', 'pipe'],
        },
    )
    let log = ''
    serverProcess.stderr.on('data', text => (log += text))
    // Jest shares globals with the teardown, and only the environment with the tests.
    globalThis.contractServer = {
        serverProcess,
        databaseUrl,
        exit: once(serverProcess, 'close'),
    }
    process.env.CONTRACT_SERVER_URL = baseUrl

    try {
        await waitUntil(() => {
            if (serverProcess.exitCode !== null) {
                throw new Error(`The server exited:\n${log}`)
            }
            return fetch(`${baseUrl}/health`).then(
                response => response.ok,
                () => false,
            )
        })
    } catch (error) {
        await stopServer()
        throw error
    }
}

export default startServer
