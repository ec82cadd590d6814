import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import type { Role } from '@/domain/catalog';

import {
  assertAccess,
  assertSignedIn,
  authorizeCaller,
  parseInput,
  type Callable,
  type CallableRequest,
  type Caller,
} from './callable';
import type { ServerContext } from './context';
import {
  createBatchingReader,
  readDocuments,
  type DocumentReader,
  type Documents,
  type References,
} from './reads';

type AfterCommitTask = () => Promise<void>;

/** One attempt of a callable's transaction. */
export interface TransactionRequest<Name extends CallableName> {
  input: CallableInput<Name>;
  caller: Caller;
  transaction: Transaction;
  /** Reads within `transaction`. A document that was read or prefetched costs no round trip. */
  reader: DocumentReader;
  /** Registers work outside Firestore, which runs only if this attempt commits. */
  afterCommit: (task: AfterCommitTask) => void;
}

interface TransactionSteps<Name extends CallableName, Models extends readonly unknown[]> {
  /** The documents that `execute` receives. They are read in one round trip with the caller's profile. */
  getReferences: (context: ServerContext, input: CallableInput<Name>, userId: string) => References<Models>;
  /** Documents that `execute` is likely to ask `reader` for. They join that round trip, and affect only speed. */
  getPrefetchReferences?: (
    context: ServerContext,
    input: CallableInput<Name>,
    userId: string,
  ) => DocumentReference[];
  execute: (
    context: ServerContext,
    request: TransactionRequest<Name>,
    documents: Documents<Models>,
  ) => CallableOutput<Name> | Promise<CallableOutput<Name>>;
}

interface Attempt<Name extends CallableName> {
  output: CallableOutput<Name>;
  tasks: AfterCommitTask[];
}

/**
 * As `defineCallable`, for a callable that is one transaction. The profile is checked inside it, which saves
 * a round trip, and no write can follow the deletion of the caller's account.
 */
export function defineTransactionCallable<Name extends CallableName, Models extends readonly unknown[]>(
  name: Name,
  access: Role | 'any-role',
  { getReferences, getPrefetchReferences = () => [], execute }: TransactionSteps<Name, Models>,
): Callable<Name> {
  async function handleRequest(
    context: ServerContext,
    { login, data }: CallableRequest,
  ): Promise<CallableOutput<Name>> {
    assertSignedIn(login);
    const { userId } = login;
    let input: CallableInput<Name>;
    try {
      input = parseInput(name, data);
    } catch (error) {
      // As in `defineCallable`, a refusal of the caller takes precedence over one of the input.
      await authorizeCaller(context, login, access);
      throw error;
    }

    const runAttempt = async (transaction: Transaction): Promise<Attempt<Name>> => {
      const reader = createBatchingReader(transaction);
      const [[user], documents] = await Promise.all([
        readDocuments(reader, [context.collections.users.doc(userId)]),
        readDocuments(reader, getReferences(context, input, userId)),
        reader.getAll(...getPrefetchReferences(context, input, userId)),
      ]);
      assertAccess(login, user, access);
      const caller = { ...login, user } as Caller;
      const tasks: AfterCommitTask[] = [];
      const afterCommit = (task: AfterCommitTask): void => void tasks.push(task);
      const output = await execute(context, { input, caller, transaction, reader, afterCommit }, documents);
      return { output, tasks };
    };

    // One caller's concurrent transactions lock the same documents, and can abort each other until all give up.
    const { output, tasks } = await context.callerMutex.runExclusive(userId, () =>
      context.firestore.runTransaction(runAttempt),
    );
    for (const task of tasks) await task();
    return output;
  }
  return Object.assign(handleRequest, { callableName: name });
}
