export type ImportParamList = {
    Import: undefined
    ImportWins: undefined
    ImportLinks: undefined
}
