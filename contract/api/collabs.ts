import { z } from 'zod';
import { MAX_REASON_CHARACTERS } from '../rules/accounts';
import { APPLICATION_ACTIONS, APPLICATION_ENDINGS, APPLICATION_STATUSES } from '../rules/application-steps';
import { findTermsProblem, MAX_COLLAB_DAYS, PAYOUT_MODELS } from '../rules/collabs';
import { MAX_POST_CHARACTERS } from '../rules/posts';
import { Person, Score } from './accounts';
import type { Calls, Received } from './call';
import { amount, confirmation, Done, feed, id, moment, optionalText, pageOf, PageQuery, text } from './fields';
import { readTopics, typedTopics } from './posts';

/** What a collaboration's strip shows on its post. */
export const CollabSummary = z.object({
  id: z.string(),
  model: z.enum(PAYOUT_MODELS),
  rate: z.number(),
  /** The most that one creator earns. */
  capCoins: z.number(),
  budgetCoins: z.number(),
  status: z.enum(['open', 'closed']),
  endsAt: z.date(),
});
export type CollabSummary = Received<typeof CollabSummary>;

export const CollabApplication = z.object({
  id: z.string(),
  collabId: z.string(),
  creatorId: z.string(),
  creator: z.object({ ...Person.shape, ...Score.shape }),
  postId: z.string().nullable(),
  /** Null once the post is gone. */
  post: z.object({ text: z.string(), viewCount: z.number() }).nullable(),
  status: z.enum(APPLICATION_STATUSES),
  /** How it came to be rejected, and the business's own words. */
  ending: z.enum(APPLICATION_ENDINGS).nullable(),
  reason: z.string(),
  paidCoins: z.number(),
  /** The unique views or the orders that `paidCoins` is for. */
  paidCount: z.number(),
  /** When the next step is taken unasked. */
  dueAt: z.date().nullable(),
  createdAt: z.date(),
  /** What the caller can do now. */
  actions: z.array(z.enum(APPLICATION_ACTIONS)),
});
export type CollabApplication = Received<typeof CollabApplication>;

export const Collaboration = CollabSummary.extend({
  /** The same as `id`. */
  postId: z.string(),
  businessId: z.string(),
  business: Person,
  /** Empty once its post is removed. */
  brief: z.string(),
  feed,
  topics: z.array(z.string()),
  listingId: z.string().nullable(),
  /** Null while the listing is paused or deleted. */
  listingTitle: z.string().nullable(),
  /** The caller's own share link to that listing. */
  link: z.object({ clicks: z.number(), conversions: z.number() }).nullable(),
  /** These four add up to the budget. */
  freeCoins: z.number(),
  reservedCoins: z.number(),
  paidCoins: z.number(),
  returnedCoins: z.number(),
  createdAt: z.date(),
  /** Applicants and posts that wait for the caller's answer. */
  waitingCount: z.number(),
  /** The caller's own. */
  application: CollabApplication.nullable(),
});
export type Collaboration = Received<typeof Collaboration>;

const NewCollab = z
  .object({
    brief: text('The brief', MAX_POST_CHARACTERS),
    model: z.enum(PAYOUT_MODELS, { error: 'The model is fixed, engagement or conversion.' }),
    rate: amount('The rate'),
    budgetCoins: amount('The budget'),
    /** The whole budget when left out. A fixed collaboration has its rate instead. */
    capCoins: amount('The most for a creator').optional(),
    listingId: id.nullish(),
    feed: feed.default('pro'),
    topics: typedTopics,
    endsAt: moment('The end date').optional(),
    openDays: amount('The number of days')
      .max(MAX_COLLAB_DAYS, `A collaboration runs for at most ${MAX_COLLAB_DAYS} days.`)
      .optional(),
  })
  .transform((collab, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const capCoins = collab.model === 'fixed' ? collab.rate : (collab.capCoins ?? collab.budgetCoins);
    const problem = findTermsProblem({ ...collab, capCoins }, collab.budgetCoins);
    if (problem) refuse(problem.field, problem.message);
    if (collab.model === 'conversion' && !collab.listingId) refuse('listingId', 'Choose the listing whose orders pay.');
    if (collab.endsAt && collab.openDays) refuse('endsAt', 'Give an end date or a number of days, not both.');
    return { ...collab, capCoins, topics: readTopics(collab, refuse) };
  });

export const collabCalls = {
  'POST /collabs': {
    summary: 'Publish a collaboration as a business, and put its budget in escrow',
    access: 'member',
    body: NewCollab,
    reply: Collaboration,
  },
  'GET /collabs': {
    summary: 'List open collaborations that match your interests, all open ones, those you applied to, or your own',
    access: 'member',
    query: PageQuery.extend({ list: z.enum(['matched', 'open', 'applied', 'own']).default('matched') }),
    reply: pageOf(Collaboration),
  },
  'GET /collabs/:id': { summary: 'Read a collaboration', access: 'member', reply: Collaboration },
  'POST /collabs/:id/close': {
    summary: 'Take no more creators, and get the free budget back. Accepted creators go on until the end date',
    access: 'member',
    reply: Collaboration,
  },
  'DELETE /collabs/:id': {
    summary: 'Delete your collaboration, which closes it first. Refused while an accepted creator can still earn',
    access: 'member',
    reply: Done,
  },
  'POST /collabs/:id/apply': { summary: 'Apply to a collaboration', access: 'member', reply: CollabApplication },
  'GET /collabs/:id/applications': {
    summary: 'List the applications to a collaboration of yours, oldest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(CollabApplication),
  },
  'GET /applications/:id': {
    summary: 'Read an application that you made or received',
    access: 'member',
    reply: CollabApplication,
  },
  'POST /applications/:id/accept': {
    summary: 'Accept a creator, which reserves their pay within the budget',
    access: 'member',
    body: z.object(confirmation),
    reply: CollabApplication,
  },
  'POST /applications/:id/reject': {
    summary: 'Reject an applicant or their post',
    access: 'member',
    body: z.object({ reason: optionalText('The reason', MAX_REASON_CHARACTERS).default('') }),
    reply: CollabApplication,
  },
  'POST /applications/:id/withdraw': {
    summary: 'Withdraw your application',
    access: 'member',
    reply: CollabApplication,
  },
  'POST /applications/:id/submit': {
    summary: 'Deliver a post or a clip of yours, which is then labelled as paid',
    access: 'member',
    body: z.object({ postId: id }),
    reply: CollabApplication,
  },
  'POST /applications/:id/approve': {
    summary: 'Approve a submitted post. A fixed rate is paid at once',
    access: 'member',
    reply: CollabApplication,
  },
} satisfies Calls;
