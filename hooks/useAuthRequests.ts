import { useBindings } from '@/contexts/BindingsContext';
import type { Credentials } from '@/domain/credentials';
import {
  createAccount,
  requestPasswordReset,
  requestSignInLink,
  signInWithLink,
  signInWithPassword,
} from '@/repositories/auth';

import { usePreferences } from './usePreferences';

export interface AuthRequests {
  signInWithPassword: (credentials: Credentials) => Promise<void>;
  signInWithLink: (code: string) => Promise<{ wasPasswordReset: boolean }>;
  createAccount: (credentials: Credentials) => Promise<void>;
  requestSignInLink: (email: string) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
}

/** The ways to sign in. Mail goes out in the app's language. */
export function useAuthRequests(): AuthRequests {
  const { firebase } = useBindings();
  const { language } = usePreferences();

  return {
    signInWithPassword: (credentials) => signInWithPassword(firebase, credentials),
    signInWithLink: (code) => signInWithLink(firebase, code),
    createAccount: (credentials) => createAccount(firebase, credentials, language),
    requestSignInLink: (email) => requestSignInLink(firebase, email, language),
    requestPasswordReset: (email) => requestPasswordReset(firebase, email, language),
  };
}
