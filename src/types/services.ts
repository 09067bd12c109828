export interface PushRegistrar {
  /** Resolves to null when permission is denied or the device has no push token. */
  getToken(): Promise<string | null>;
}

export interface GoogleSignIn {
  /** Resolves to null when the rider cancels. */
  requestIdToken(): Promise<string | null>;
}

/** What differs between the production entry point, the dev entry point and the tests. */
export interface AppServices {
  apiUrl: string;
  getCurrentTime(): Date;
  createId(): string;
  pushRegistrar: PushRegistrar;
  /** Null when no Google client ID is configured. */
  googleSignIn: GoogleSignIn | null;
}
