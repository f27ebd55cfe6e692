import {
  type ApplicationAction,
  type ApplicationActor,
  APPLICATION_ENDINGS,
  type ApplicationStatus,
  type ApplicationStep,
  applicationStepsOpenTo,
} from '@vouch/contract/rules/application-steps';
import { formatCoins } from '@vouch/contract/rules/coins';
import { REVIEW_SECONDS } from '@vouch/contract/rules/collabs';
import { secondsAfter } from '@vouch/contract/rules/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { onlyRow } from '../platform/database/queries';
import { conflict } from '../platform/refusal';
import { posts, postViews } from '../posts/tables';
import { type Change, freeCoinsOf, payUpTo } from './budget';
import { announceStep } from './notices';
import { type ApplicationRow, applications, type CollabRow } from './tables';

const STATUS_WORDS: Record<ApplicationStatus, string> = {
  applied: 'is not accepted yet',
  accepted: 'is accepted, and waits for its post',
  submitted: 'has a post that waits for approval',
  approved: 'is already approved',
  paid: 'is already paid',
  rejected: 'has ended',
};

export function requireStep(
  { status }: ApplicationRow,
  action: ApplicationAction,
  actor: ApplicationActor,
): ApplicationStep {
  const step = applicationStepsOpenTo(actor, status).find((open) => open.action === action);
  if (step) return step;
  throw conflict('wrong_application_state', `You cannot do that now: this application ${STATUS_WORDS[status]}.`);
}

function dueAtOf(ctx: Context, collab: CollabRow, status: ApplicationStatus, paidCoins: number): Date | null {
  if (status === 'accepted') return collab.endsAt;
  if (status === 'submitted') return secondsAfter(ctx.now, REVIEW_SECONDS);
  if (status !== 'approved') return null;
  return collab.model === 'fixed' || paidCoins === collab.capCoins ? ctx.now : collab.endsAt;
}

async function finalCountOf(ctx: Context, collab: CollabRow, { postId, paidCount }: ApplicationRow): Promise<number> {
  if (collab.model !== 'engagement' || !postId) return paidCount;
  return ctx.db.$count(postViews, and(eq(postViews.postId, postId), lte(postViews.createdAt, collab.endsAt)));
}

async function moveCoins(
  ctx: Context,
  change: Change,
  application: ApplicationRow,
  { coins }: ApplicationStep,
): Promise<Partial<ApplicationRow>> {
  const { collab } = change;
  if (!coins) return {};
  if (coins === 'reserve') {
    const freeCoins = freeCoinsOf(collab);
    if (freeCoins < collab.capCoins) {
      throw conflict(
        'budget_short',
        `A creator needs ${formatCoins(collab.capCoins)} reserved, and the budget has ${formatCoins(freeCoins)} free.`,
      );
    }
    collab.reservedCoins += collab.capCoins;
    return { acceptedAt: ctx.now };
  }
  const { paidCoins, paidCount } =
    coins === 'payAndRelease'
      ? payUpTo(ctx, change, application, await finalCountOf(ctx, collab, application))
      : application;
  collab.reservedCoins -= collab.capCoins - paidCoins;
  return { paidCoins, paidCount };
}

/** A post that earned nothing loses its label, and can be submitted elsewhere. */
async function freePost(ctx: Context, { postId, paidCoins }: ApplicationRow): Promise<Partial<ApplicationRow>> {
  if (!postId || paidCoins > 0) return {};
  await ctx.db.update(posts).set({ isPaid: false }).where(eq(posts.id, postId));
  return { postId: null };
}

/** The one way that an application changes its status. */
export async function moveApplication(
  ctx: Context,
  change: Change,
  before: ApplicationRow,
  action: ApplicationAction,
  actor: ApplicationActor,
  details: Partial<Pick<ApplicationRow, 'postId' | 'reason'>> = {},
): Promise<ApplicationRow> {
  const step = requireStep(before, action, actor);
  const ending = APPLICATION_ENDINGS.find((name) => name === action);
  const changes = {
    ...details,
    ...(await moveCoins(ctx, change, before, step)),
    ...(ending && { ending, ...(await freePost(ctx, before)) }),
    status: step.to,
    dueAt: dueAtOf(ctx, change.collab, step.to, before.paidCoins),
  };
  const after = onlyRow(
    await ctx.db.update(applications).set(changes).where(eq(applications.id, before.id)).returning(),
  );
  announceStep(change, after, step);
  return after;
}
