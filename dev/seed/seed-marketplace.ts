import { groupBy, orderBy } from 'es-toolkit';

import { HOUR_MS } from '@/domain/calendar-date';
import type { ServerContext } from '@/functions/src/core/context';
import { readQuery } from '@/functions/src/core/reads';
import { createProfile } from '@/functions/src/profiles/create-profile';

import { PROFILES } from './data/profiles';
import { PROJECTS } from './data/projects';
import { BLOCKS, PROPOSALS } from './data/proposals';
import { RECHARGES } from './data/recharges';
import { createProjectEvents } from './events/project-events';
import { createBlockEvent, createProposalEvents } from './events/proposal-events';
import { createRechargeEvent } from './events/recharge-event';
import { createLogin, type SeedEvent } from './events/seed-event';
import { seedCatalog } from './seed-catalog';
import { TEST_LOGINS, type TestLogin } from './test-logins';

const SIGN_UP_HOURS_AGO = 1200;
const UNREAD_ENTRIES_PER_USER = 3;

async function createAccount(context: ServerContext, { userId, email, password }: TestLogin): Promise<void> {
  await context.auth.createUser({ uid: userId, email, password, emailVerified: true });
  const data = { profile: PROFILES[userId], language: 'ko', hasAcceptedTerms: true };
  await createProfile(context, { login: createLogin(userId), data });
}

function createEvents(): SeedEvent[] {
  return [
    {
      hoursAgo: SIGN_UP_HOURS_AGO,
      run: (context) => Promise.all(TEST_LOGINS.map((login) => createAccount(context, login))),
    },
    ...RECHARGES.map(createRechargeEvent),
    ...BLOCKS.map(createBlockEvent),
    ...PROJECTS.flatMap((project) => [
      ...createProjectEvents(project),
      ...PROPOSALS.filter(({ projectId }) => projectId === project.id).flatMap((proposal) =>
        createProposalEvents(proposal, project),
      ),
    ]),
  ];
}

async function markOlderEntriesRead({
  firestore,
  collections: { notifications },
}: ServerContext): Promise<void> {
  const entries = await readQuery(notifications.orderBy('createdAt', 'desc'));
  const batch = firestore.batch();
  for (const inbox of Object.values(groupBy(entries, ({ userId }) => userId))) {
    for (const { id } of inbox.slice(UNREAD_ENTRIES_PER_USER))
      batch.update(notifications.doc(id), { read: true });
  }
  await batch.commit();
}

/**
 * Fills an empty project by replaying past events, oldest first, through the server's own handlers, so
 * the data keeps the server's invariants. Background triggers must not run meanwhile.
 */
export async function seedMarketplace(context: ServerContext): Promise<void> {
  const startTime = context.clock.now();
  await seedCatalog(context.firestore);
  for (const { hoursAgo, run } of orderBy(createEvents(), ['hoursAgo'], ['desc'])) {
    await run({ ...context, clock: { now: () => startTime - Math.round(hoursAgo * HOUR_MS) } });
  }
  await markOlderEntriesRead(context);
}
