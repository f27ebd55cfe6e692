import type { SubjectType } from '@vouch/contract/rules/activity';
import { countOf } from '@vouch/contract/rules/text';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { exportRows, type PersonalData } from '../platform/personal-data';
import { activityItems, activityMarks, pushTokens } from './tables';

/** An item about one of these only repeats a follow, comment, membership or review, and goes with it. */
const SOCIAL_SUBJECTS: SubjectType[] = ['user', 'post', 'group', 'groupRequests', 'listing'];

const { id, userId: ownerId, actorId, text, subjectType, subjectId, createdAt } = activityItems;

export const activityData: PersonalData = {
  erasedTables: [activityItems, activityMarks, pushTokens],
  async preview(ctx, userId) {
    const count = await ctx.db.$count(activityItems, eq(ownerId, userId));
    return [count > 0 && { fate: 'erased', title: countOf(count, 'Activity item') }];
  },
  exports: {
    activity: exportRows(ownerId, id, {
      text: sql`replace(${text}, '{actor}', 'Someone')`,
      actorId,
      subjectType,
      subjectId,
      createdAt,
    }),
  },
  async erase({ db }, userId) {
    await db.delete(activityMarks).where(eq(activityMarks.userId, userId));
    await db
      .delete(activityItems)
      .where(or(eq(ownerId, userId), and(eq(actorId, userId), inArray(subjectType, SOCIAL_SUBJECTS))));
    // The rest tell other people what happened to their own coins, and now read "Deleted user".
    await db.update(activityItems).set({ actorId: null }).where(eq(actorId, userId));
  },
};
