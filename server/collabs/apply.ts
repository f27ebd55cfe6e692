import { MAX_LIVE_APPLICATIONS } from '@vouch/contract/rules/collabs';
import { and, eq } from 'drizzle-orm';
import { requireUser } from '../accounts/people';
import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { conflict, forbidden } from '../platform/refusal';
import { requirePost } from '../posts/visibility';
import { tell } from './budget';
import { changeCollab, isLive } from './change-collab';
import { applications } from './tables';

export async function apply(ctx: UserContext, collabId: string): Promise<string> {
  const id = newId();
  const creatorId = ctx.user.id;
  await changeCollab(ctx, collabId, async (change) => {
    const { businessId, status } = change.collab;
    await requirePost(ctx, collabId);
    if (businessId === creatorId) throw forbidden('own_collab', 'You cannot apply to your own collaboration.');
    if (status === 'closed') throw conflict('collab_closed', 'This collaboration is closed.');
    if ((await requireUser(ctx, businessId)).status === 'frozen') {
      throw conflict('business_frozen', 'This business cannot take applications just now.');
    }
    const made = await ctx.db
      .insert(applications)
      .values({ id, collabId, creatorId, status: 'applied', createdAt: ctx.now })
      .onConflictDoNothing()
      .returning();
    if (made.length === 0) throw conflict('already_applied', 'You have already applied to this collaboration.');
    if ((await ctx.db.$count(applications, and(eq(applications.collabId, collabId), isLive))) > MAX_LIVE_APPLICATIONS) {
      throw conflict(
        'too_many_applicants',
        `This collaboration has ${MAX_LIVE_APPLICATIONS} applicants, which is the most. Try again later.`,
      );
    }
    tell(change, { userId: businessId, actorId: creatorId, text: '{actor} applied to your collaboration.' });
  });
  return id;
}
