export type CloudProvider = 'icloud' | 'drive';

/** `noAccount` and `noConsent` mean that sync is off; the other failures are temporary. */
export type CloudFailure = 'noAccount' | 'noConsent' | 'full' | 'unreachable';

export class CloudError extends Error {
  constructor(readonly reason: CloudFailure) {
    super(`cloud operation failed: ${reason}`);
  }
}

/** The app's private directory in the platform's cloud. Other errors count as `unreachable`. */
export interface Cloud {
  provider: CloudProvider;
  /** Null if the provider needs no consent. */
  consent: {
    /** Shows the system's prompt. Resolves also if the user declines. */
    request(): Promise<void>;
    withdraw(): Promise<void>;
  } | null;
  /** Every sync starts with this call, which also checks the account. */
  listFileNames(): Promise<string[]>;
  /** Resolves to null while the file is not downloaded, or if it was removed since the listing. */
  readFile(fileName: string): Promise<string | null>;
  writeFile(fileName: string, text: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
}
