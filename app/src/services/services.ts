/** What an entry point chooses. */
export interface Services {
  /** The backend's address, without a final slash. Null where the app has none. */
  serverUrl: string | null;
}
