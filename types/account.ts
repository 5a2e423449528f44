export interface Account {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  userId: string;
  email: string;
  displayName: string;
}

/** Whose data the phone shows. */
export type Profile = { kind: 'localOnly' } | { kind: 'signedIn'; account: Account };

export type SignInTarget = Pick<Account, 'serverUrl' | 'email'>;
