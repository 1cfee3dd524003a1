import Papa from 'papaparse'
import type { SharedFile } from '../../src/types/device'

export const decodeFile = (file: SharedFile) =>
    Buffer.from(file.bytes).toString('utf8')

export const parseRows = (file: SharedFile) =>
    Papa.parse<string[]>(decodeFile(file), { delimiter: ',' }).data

export const readTotalEntries = (file: SharedFile) =>
    Number(parseRows(file).find(row => row[0] === 'Total entries')[1])
