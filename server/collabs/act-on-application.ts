import type { ApplicationAction } from '@vouch/contract/rules/application-steps';
import { and, eq } from 'drizzle-orm';
import { requireUser } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { conflict, forbidden, invalid } from '../platform/refusal';
import { posts } from '../posts/tables';
import { isPostVisibleTo, requirePost } from '../posts/visibility';
import { type Confirmation, requireConfirmation } from '../wallet/pin/confirmation';
import type { Change } from './budget';
import { changeCollab, hasItsPost, runTimer } from './change-collab';
import { hasOrdersUnderWay } from './conversions';
import { moveApplication, requireStep } from './move-application';
import type { ApplicationRow } from './tables';
import { requireApplication } from './view-applications';

type Check = (application: ApplicationRow, change: Change) => Promise<void>;

/** `check` runs once the step is known to be the caller's and to be open. */
async function act(
  ctx: UserContext,
  id: string,
  action: ApplicationAction,
  check?: Check,
  details?: Partial<Pick<ApplicationRow, 'postId' | 'reason'>>,
): Promise<void> {
  const { collabId, creatorId } = (await requireApplication(ctx, id)).application;
  const actor = action === 'submit' || action === 'withdraw' ? 'creator' : 'business';
  if ((actor === 'creator') !== (creatorId === ctx.user.id)) {
    throw forbidden(`not_the_${actor}`, `Only the ${actor} can ${action} here.`);
  }
  await changeCollab(ctx, collabId, async (change) => {
    const { application } = await requireApplication(ctx, id);
    requireStep(application, action, actor);
    await check?.(application, change);
    await runTimer(ctx, change, await moveApplication(ctx, change, application, action, actor, details));
  });
}

export async function acceptCreator(ctx: UserContext, id: string, confirmation: Confirmation): Promise<void> {
  await act(ctx, id, 'accept', async ({ creatorId }) => {
    if ((await requireUser(ctx, creatorId)).status === 'frozen') {
      throw conflict('creator_frozen', 'That creator cannot take work just now.');
    }
  });
  // Last, so that nobody is asked for a PIN only to hear that the budget is short.
  requireConfirmation(confirmation);
}

export function rejectApplication(ctx: UserContext, id: string, reason: string): Promise<void> {
  const check: Check = async (application, change) => {
    if (!(await hasOrdersUnderWay(ctx, change, application))) return;
    throw conflict('orders_under_way', 'This creator has brought in orders that are not complete. Finish those first.');
  };
  return act(ctx, id, 'reject', check, { reason });
}

export function withdrawApplication(ctx: UserContext, id: string): Promise<void> {
  return act(ctx, id, 'withdraw');
}

async function labelAsPaid(ctx: UserContext, postId: string): Promise<void> {
  const { authorId, kind, isPaid } = await requirePost(ctx, postId, { lock: true });
  if (authorId !== ctx.user.id || (kind !== 'post' && kind !== 'clip')) {
    throw invalid('wrong_post', 'Submit a post or a clip of your own.', 'postId');
  }
  if (isPaid) throw conflict('post_used', 'That post was already submitted for a collaboration.', 'postId');
  const labelled = await ctx.db
    .update(posts)
    .set({ isPaid: true })
    .where(and(eq(posts.id, postId), isPostVisibleTo(null)))
    .returning({ id: posts.id });
  if (labelled.length === 0) {
    throw invalid('private_post', 'That post is in a private group. Submit one that everyone can see.', 'postId');
  }
}

export function submitPost(ctx: UserContext, id: string, postId: string): Promise<void> {
  const check: Check = async (_application, { collab }) => {
    if (collab.endsAt <= ctx.now) throw conflict('collab_ended', 'This collaboration’s end date has passed.');
    await labelAsPaid(ctx, postId);
  };
  return act(ctx, id, 'submit', check, { postId });
}

export function approvePost(ctx: UserContext, id: string): Promise<void> {
  return act(ctx, id, 'approve', async (application) => {
    if (await hasItsPost(ctx, application)) return;
    throw conflict('post_deleted', 'That post was deleted, so there is nothing to approve. Reject it instead.');
  });
}
