import { filterAsync, mapValues, pickBy } from 'es-toolkit';

import { MEMBER_CASES, PROFILE_SETUP_CASES, type AccessCase } from './access-cases';
import { SEED_DOCUMENTS } from './documents';
import {
  ACTORS,
  resetDocuments,
  runAs,
  setUpRulesEnvironment,
  writeDocuments,
  type Actor,
} from './rules-environment';

const ALL_CASES = [...MEMBER_CASES, ...PROFILE_SETUP_CASES];
const PROFILES = pickBy(SEED_DOCUMENTS, (_fields, path) => path.startsWith('users/'));

setUpRulesEnvironment();

async function findAllowedActors({ run, writtenPath }: AccessCase[0], actors: Actor[]) {
  const isAllowed = async (actor: Actor) => {
    if ((await runAs(actor, run)) === 'permission-denied') return false;
    if (writtenPath) await writeDocuments({ [writtenPath]: SEED_DOCUMENTS[writtenPath] ?? null });
    return true;
  };
  return filterAsync(actors, isAllowed, { concurrency: writtenPath ? 1 : actors.length });
}

/** Keeps the cases that allow an account with a profile, each with those accounts only. */
function selectAccountCases(cases: AccessCase[]) {
  return cases
    .map(([request, actors]) => ({ ...request, actors: actors.filter((actor) => actor !== 'noProfile') }))
    .filter(({ actors }) => actors.length > 0);
}

describe('with active accounts', () => {
  beforeAll(resetDocuments);

  test.each(
    ALL_CASES.map(
      ([request, actors]) => [request.title, actors.join(', ') || 'nobody', request, actors] as const,
    ),
  )('%s is allowed for %s', async (_title, _actorNames, request, expectedActors) => {
    expect(await findAllowedActors(request, ACTORS)).toEqual(expectedActors);
  });
});

describe('with a token that outlives a deletion request', () => {
  beforeAll(async () => {
    await resetDocuments();
    await writeDocuments(mapValues(PROFILES, (profile) => ({ ...profile, deletionRequestedAt: new Date() })));
  });

  test.each(selectAccountCases(ALL_CASES))('$title is refused', async (request) => {
    expect(await findAllowedActors(request, request.actors)).toEqual([]);
  });
});

describe('with a token that outlives the purged profile', () => {
  beforeAll(async () => {
    await resetDocuments();
    await writeDocuments(mapValues(PROFILES, () => null));
  });

  test.each(selectAccountCases(MEMBER_CASES))('$title is refused', async (request) => {
    expect(await findAllowedActors(request, request.actors)).toEqual([]);
  });
});
