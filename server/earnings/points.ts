import type { Points } from '@vouch/contract/api/earnings';
import { endOfPoolWeek, MAX_RUNNING_COUNT, WEEK_SECONDS } from '@vouch/contract/rules/earnings';
import { secondsAfter } from '@vouch/contract/rules/time';
import { type SQL, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context, UserContext } from '../platform/context';
import { onlyRow, queryRows } from '../platform/database/queries';
import { postLikes, postReactions, postViews } from '../posts/tables';
import type { WeekRow } from './tables';

export const COUNT_BATCH_ROWS = 2000;

const SOURCES = { views: postViews, likes: postLikes, reactions: postReactions };

/** On `posts` and `event`, a row of the source. */
const earnsAPoint = (
  source: string,
): SQL => sql`posts.kind in ('post', 'clip') and posts.status = 'published' and posts.author_id <> event.user_id
  and (select status from users where users.id = event.user_id) = 'active'
  and (select status from users where users.id = posts.author_id) <> 'deleted'
  and not exists (select from pool_points where post_id = event.post_id and user_id = event.user_id and source = ${source})`;

/** Adds the next batch of one source to the creators' shares. `countedTo` is null when nothing was left. */
export async function countBatch(
  ctx: Context,
  week: WeekRow,
  source: keyof Points,
): Promise<Pick<WeekRow, 'countedTo' | 'points'>> {
  const [time, postId, userId] = week.countedTo ?? [secondsAfter(week.endsAt, -WEEK_SECONDS).toISOString(), NIL, NIL];
  const column = sql.identifier(source);
  const canBeTakenBack = source !== 'views';
  const query = sql`
    with event as (
      select created_at, post_id, user_id from ${SOURCES[source]}
      where created_at >= ${time} and created_at < ${week.endsAt}
        and (created_at, post_id, user_id) > (${time}, ${postId}, ${userId})
      order by 1, 2, 3 limit ${COUNT_BATCH_ROWS}
    ), earning as (
      select post_id, user_id, author_id
      from event, lateral (select author_id from posts where posts.id = event.post_id and ${earnsAPoint(source)} limit 1) as post
    ), remembered as (
      insert into pool_points (post_id, user_id, source) select post_id, user_id, ${source} from earning where ${canBeTakenBack}
    ), earned as (
      select author_id, count(*) as points from earning group by 1
    ), added as (
      insert into pool_shares (user_id, week_id, ${column}) select author_id, ${week.id}, points from earned
      on conflict (user_id, week_id) do update set ${column} = pool_shares.${column} + excluded.${column}
    )
    select (select coalesce(sum(points), 0)::int from earned) as points,
      (select json_build_array(created_at, post_id, user_id) from event
        order by created_at desc, post_id desc, user_id desc limit 1) as "countedTo"`;
  const { countedTo, points } = onlyRow(await queryRows<Pick<WeekRow, 'countedTo' | 'points'>>(ctx, query));
  return { countedTo, points: week.points + points };
}

export async function countThisWeek(ctx: UserContext): Promise<Points> {
  const since = secondsAfter(endOfPoolWeek(ctx.now), -WEEK_SECONDS);
  const counts = Object.entries(SOURCES).map(
    ([name, table]): SQL => sql`(select count(*) from (
      select from ${table} as event
      where event.author_id = ${ctx.user.id} and event.created_at >= ${since}
        and (select ${earnsAPoint(name)} from posts where posts.id = event.post_id)
      limit ${MAX_RUNNING_COUNT}) as counted) as ${sql.identifier(name)}`,
  );
  return onlyRow(await queryRows<Points>(ctx, sql`select ${sql.join(counts, sql`, `)}`));
}
