import * as z from 'zod';

import { optionalTimestampSchema, timestampSchema } from './field-schemas';

export const NOTIFICATION_TYPES = [
  'new_project',
  'new_proposal',
  'like',
  'viewed',
  'accepted',
  'progress',
  'recharge',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** What `refId` identifies, and so which screen the notification opens. */
export type NotificationTarget = 'project' | 'proposal' | 'feed' | 'wallet';

/** Each event is a key of the `notificationText` locale section, with a `title` and a `body`. */
export const NOTIFICATION_EVENTS = {
  project_published: { type: 'new_project', target: 'project' },
  daily_digest: { type: 'new_project', target: 'feed' },
  proposal_received: { type: 'new_proposal', target: 'proposal' },
  proposal_liked: { type: 'like', target: 'proposal' },
  proposal_viewed: { type: 'viewed', target: 'proposal' },
  proposal_accepted: { type: 'accepted', target: 'proposal' },
  project_routed: { type: 'progress', target: 'project' },
  proposals_unopened: { type: 'progress', target: 'project' },
  project_overdue: { type: 'progress', target: 'project' },
  project_edited: { type: 'progress', target: 'proposal' },
  project_completed: { type: 'progress', target: 'proposal' },
  project_cancelled: { type: 'progress', target: 'proposal' },
  acceptance_replaced: { type: 'progress', target: 'proposal' },
  recharge_confirmed: { type: 'recharge', target: 'wallet' },
  recharge_rejected: { type: 'recharge', target: 'wallet' },
  balance_adjusted: { type: 'recharge', target: 'wallet' },
} as const satisfies Record<string, { type: NotificationType; target: NotificationTarget }>;
export type NotificationEvent = keyof typeof NOTIFICATION_EVENTS;

const notificationEventSchema = z.enum(Object.keys(NOTIFICATION_EVENTS) as NotificationEvent[]);

const textParametersSchema = z
  .object({ projectTitle: z.string(), productName: z.string(), repCompany: z.string(), count: z.number() })
  .partial();
export type TextParameters = z.output<typeof textParametersSchema>;

/** `notifications/{id}` */
export const inboxEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  event: notificationEventSchema,
  refId: z.string(),
  textParameters: textParametersSchema,
  read: z.boolean(),
  createdAt: timestampSchema,
  pushedAt: optionalTimestampSchema,
});
export type InboxEntry = z.output<typeof inboxEntrySchema>;

/** The data of a push: enough to open its target, and to mark its entry read, from a cold start. */
export const pushDataSchema = z.object({
  notificationId: z.string(),
  userId: z.string(),
  event: notificationEventSchema,
  refId: z.string(),
});
export type PushData = z.output<typeof pushDataSchema>;

/** Android notification channels, created by the app and named by the server. */
export const PUSH_CHANNELS = { priority: 'priority', default: 'default' } as const;
