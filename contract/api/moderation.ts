import { z } from 'zod';
import { REPORT_OUTCOMES, REPORT_STATES, REPORT_TARGET_TYPES } from '../rules/moderation';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Done, id, pageOf, PageQuery, reason } from './fields';

const targetType = z.enum(REPORT_TARGET_TYPES, {
  error: `The target type is one of: ${REPORT_TARGET_TYPES.join(', ')}.`,
});

const Report = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType,
  targetId: z.string(),
  reason: z.string(),
  state: z.enum(REPORT_STATES),
});

export const QueuedReport = Report.extend({
  createdAt: z.date(),
  reporter: Person,
  owner: Person,
  /** What the target said when it was reported. */
  summary: z.string(),
  /** What it showed. These addresses stop working once it is deleted or removed. */
  imageUrls: z.array(z.string()),
  clipUrl: z.string().nullable(),
  isRemovable: z.boolean(),
  /** The target is an Ask whose owner accepted this reporter's referral and then paid nobody. */
  isUnpaidContact: z.boolean(),
  outcome: z.enum(REPORT_OUTCOMES).nullable(),
});
export type QueuedReport = Received<typeof QueuedReport>;

export const moderationCalls = {
  'POST /reports': {
    summary: 'Report something to the operator. The reply is the same whether or not the target exists',
    access: 'member',
    body: z.object({ targetType, targetId: id, reason }),
    reply: Report,
  },
  'GET /admin/reports': {
    summary: 'List reports: open ones oldest first, decided ones newest first',
    access: 'admin',
    query: PageQuery.extend({
      state: z.enum(REPORT_STATES, { error: 'The state is open, actioned or dismissed.' }).default('open'),
    }),
    reply: pageOf(QueuedReport),
  },
  'POST /admin/reports/:id/decide': {
    summary: 'Dismiss a report, remove what it names, freeze its owner, or do both',
    access: 'admin',
    body: z.object({
      outcome: z.enum(REPORT_OUTCOMES, { error: `The outcome is one of: ${REPORT_OUTCOMES.join(', ')}.` }),
      reason,
    }),
    reply: Done,
  },
} satisfies Calls;
