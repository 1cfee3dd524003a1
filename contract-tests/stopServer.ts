import { spawnSync } from 'node:child_process'

const stopServer = async () => {
    const { serverProcess, databaseUrl, exit } = globalThis.contractServer
    serverProcess.kill()
    await exit
    spawnSync(
        'dropdb',
        [
            '--force',
            '--if-exists',
            `--maintenance-db=${new URL(`/postgres${databaseUrl.search}`, databaseUrl)}`,
            databaseUrl.pathname.slice(1),
        ],
        { stdio: 'inherit' },
    )
}

export default stopServer
