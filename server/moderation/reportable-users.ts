import { and, eq, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Reportable } from '../platform/feature';

/** An account cannot be removed, only frozen. */
export const reportableUsers: Reportable = {
  async describe(ctx, id) {
    const [user] = await ctx.db
      .select()
      .from(users)
      .where(and(eq(users.id, id), ne(users.status, 'deleted')));
    if (!user) return undefined;
    const summary = [user.displayName, user.bio].filter(Boolean).join('\n');
    return { ownerId: id, summary, imageUrls: user.avatarUrl ? [user.avatarUrl] : [] };
  },
};
