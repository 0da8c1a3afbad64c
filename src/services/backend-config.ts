/** Where the Firebase backend is. Holding it neither loads Firebase nor opens a connection. */
export type BackendConfig = {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
  /** Set when the backend is the Firebase emulator suite. */
  emulators?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
};
