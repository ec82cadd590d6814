import * as z from 'zod';

import { getLoopbackUrl } from '@/dev/emulators/ports';
import type { Login } from '@/functions/src/core/callable';

import { getEmulatorServer } from './test-server';

async function requestLogin(method: string, credentials: object): Promise<Login> {
  const response = await fetch(
    `${getLoopbackUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...credentials, returnSecureToken: true }),
    },
  );
  if (!response.ok) throw new Error(await response.text());
  const { idToken } = z.object({ idToken: z.string() }).parse(await response.json());
  const claims = await getEmulatorServer().auth.verifyIdToken(idToken);
  return { userId: claims.uid, email: claims.email ?? null, authTimeSeconds: claims.auth_time };
}

/** Signs in to the project of `getEmulatorServer`, as the app would. Rejects with Auth's error code. */
export function signInWithPassword({ email, password }: { email: string; password: string }) {
  return requestLogin('signInWithPassword', { email, password });
}

export function signInWithToken(token: string) {
  return requestLogin('signInWithCustomToken', { token });
}
