/** Build settings, inlined by react-native-dotenv. */
declare module '@env' {
    /** The server's address. Always an https URL in a release build. */
    export const API_URL: string | undefined
}
