import { sql } from 'drizzle-orm';
import { viewPeople } from '../accounts/known-people';
import { networkOf } from '../accounts/network';
import { isVisibleTo } from '../accounts/people';
import { users } from '../accounts/tables';
import { queryRows } from '../platform/database/queries';
import { matchesWords } from '../platform/database/text-search';
import type { Feature } from '../platform/feature';
import { PAGE_SIZE } from '../platform/paging';

export const search: Feature = {
  name: 'search',
  routes(routes) {
    routes.read('GET /people', async (ctx, { query: { q } }) => {
      const items = await queryRows<{ id: string }>(
        ctx,
        sql`with network as materialized ${networkOf(ctx.user.id)}
          select users.id from users left join network on network.id = users.id
          where ${q ? matchesWords(users.search, q) : sql`hops = 1`} and users.id <> ${ctx.user.id}
            and onboarded_at is not null and ${isVisibleTo(ctx.user.id, users.id)}
          order by hops, display_name limit ${PAGE_SIZE}`,
      );
      return viewPeople(ctx, { items, nextCursor: null });
    });
  },
};
