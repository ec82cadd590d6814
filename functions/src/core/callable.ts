import * as z from 'zod';

import {
  CALLABLE_INPUT_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/domain/callables';
import type { Role } from '@/domain/catalog';
import { CodedError } from '@/domain/errors';
import { isSessionValid, type User } from '@/domain/user';

import type { ServerContext } from './context';
import { readDocument } from './reads';

/** The claims of a verified ID token. */
export interface Login {
  userId: string;
  email: string | null;
  authTimeSeconds: number;
}

export interface CallableRequest {
  login: Login | null;
  data: unknown;
}

/** A caller who has a profile. */
export type Caller = Login & { user: User };

/** Who may call: anyone, any login, a profile of either role, or a profile of one role. */
interface CallerByAccess extends Record<Role, Caller> {
  public: null;
  'signed-in': Login & { user: User | null };
  'any-role': Caller;
}
type Access = keyof CallerByAccess;

export type Callable<Name extends CallableName> = ((
  context: ServerContext,
  request: CallableRequest,
) => Promise<CallableOutput<Name>>) & { callableName: Name };

export function assertSignedIn(login: Login | null): asserts login is Login {
  if (login === null) throw new CodedError('unauthenticated', 'The request has no ID token.');
}

export function assertAccess(login: Login, user: User | null, access: Exclude<Access, 'public'>): void {
  if (user !== null && !isSessionValid(user, login.authTimeSeconds)) {
    throw new CodedError('unauthenticated', `The session of user ${login.userId} has ended.`);
  }
  if (access === 'signed-in') return;
  if (user === null) throw new CodedError('forbidden', `User ${login.userId} has no profile.`);
  if (access !== 'any-role' && user.role !== access) {
    throw new CodedError('forbidden', `Expected the role ${access}, received ${user.role}.`);
  }
}

export async function authorizeCaller(
  context: ServerContext,
  login: Login | null,
  access: Access,
): Promise<CallerByAccess[Access]> {
  if (access === 'public') return null;
  assertSignedIn(login);
  const user = await readDocument(context.collections.users.doc(login.userId));
  assertAccess(login, user, access);
  return { ...login, user };
}

export function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = CALLABLE_INPUT_SCHEMAS[name].safeParse(data);
  if (!result.success) throw new CodedError('invalid-input', z.prettifyError(result.error));
  return result.data as CallableInput<Name>;
}

/** Wraps `handler` with the checks of login, session, role and input. A refusal is a `CodedError`. */
export function defineCallable<Name extends CallableName, RequiredAccess extends Access>(
  name: Name,
  access: RequiredAccess,
  handler: (
    context: ServerContext,
    input: CallableInput<Name>,
    caller: CallerByAccess[RequiredAccess],
  ) => Promise<CallableOutput<Name>>,
): Callable<Name> {
  async function handleRequest(
    context: ServerContext,
    { login, data }: CallableRequest,
  ): Promise<CallableOutput<Name>> {
    const caller = await authorizeCaller(context, login, access);
    return handler(context, parseInput(name, data), caller as CallerByAccess[RequiredAccess]);
  }
  return Object.assign(handleRequest, { callableName: name });
}
