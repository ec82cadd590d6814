import type { Firestore } from 'firebase-admin/firestore';

import type { AppDriver } from './app-driver';

export interface Scenario {
  screen: string;
  /**
   * Any name. These four also arrange the state:
   * - `content` is repeated in dark Korean, and at 360×640 as `long-text` and as `large-text` in both languages.
   * - `loading` gets no answer from Firestore, and `error` gets a refused connection. Neither has saved data.
   * - `offline` loses the network after the screen has loaded and `steps` have run.
   */
  state: string;
  /** The `userId` of a test login, or `no-profile` for an account that has just signed up. Omit to be signed out. */
  account?: string;
  path: string;
  /** Changes the seed before the app opens. No trigger runs, and the seed is restored for the next scenario. */
  prepare?: (firestore: Firestore) => Promise<unknown>;
  steps?: (app: AppDriver) => Promise<void>;
  /** Changes the data after `steps`, as another device would. */
  changeData?: (firestore: Firestore) => Promise<unknown>;
  /** Set it when `steps` write data that other screens show. */
  writesData?: boolean;
  /** Part of the message of an error that `steps` cause on purpose. Any other error fails the screenshot. */
  expectedError?: string;
}

export const NO_PROFILE_ACCOUNT = 'no-profile';

/** The `content`, `loading`, `error` and `offline` scenarios of one screen. */
export function withGenericStates({ steps, ...scenario }: Omit<Scenario, 'state'>): Scenario[] {
  return [
    { ...scenario, state: 'content', steps },
    { ...scenario, state: 'loading' },
    { ...scenario, state: 'error' },
    { ...scenario, state: 'offline', steps },
  ];
}
