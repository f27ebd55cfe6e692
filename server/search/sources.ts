import type { SearchType } from '@vouch/contract/rules/search';
import { FEEDS } from '@vouch/contract/rules/topics';
import { type SQL, sql } from 'drizzle-orm';
import { isVisibleTo } from '../accounts/people';
import { isPostVisibleTo } from '../posts/visibility';
import { LIMITS } from './limits';

export const viewer = sql.placeholder('viewerId');
export const typedHandle = sql.placeholder('handle');

/** Rows that one filter searches. */
export interface Source {
  type: SearchType;
  /** A subquery of `(id, owner_id, search)`, which one index gives in the order of `id`. */
  rows: SQL;
  /** Which of the `signals` can be about these rows. */
  subject: 'account' | 'listing' | 'post';
  /** Ids that the ranking would raise, apart from those reviewed or liked. It may read `network`. */
  favoured: SQL;
}

function madeByNetwork(newestOfOne: SQL): SQL {
  return sql`select made.id from network, lateral (${newestOfOne}) as made limit ${LIMITS.raisedRows}`;
}

function accounts(type: SearchType, accountType: 'member' | 'business'): Source {
  return {
    type,
    subject: 'account',
    rows: sql`(select id, id as owner_id, search from users where type = '${sql.raw(accountType)}' and onboarded_at is not null)`,
    favoured: sql`select id from network union all select id from users where handle = ${typedHandle}`,
  };
}

function listings(type: SearchType, listingType: 'product' | 'service'): Source {
  return {
    type,
    subject: 'listing',
    rows: sql`(select id, seller_id as owner_id, search from listings where type = '${sql.raw(listingType)}' and status = 'active')`,
    favoured: madeByNetwork(
      sql`select id from listings where seller_id = network.id order by id desc limit ${LIMITS.listingsByPerson}`,
    ),
  };
}

const posts: Source = {
  type: 'posts',
  subject: 'post',
  rows: sql`(select id, author_id as owner_id, search from posts where status = 'published')`,
  favoured: madeByNetwork(
    sql.join(
      FEEDS.map(
        (feed) => sql`(
          select id from posts where author_id = network.id and feed = '${sql.raw(feed)}' and status = 'published'
          order by id desc limit ${LIMITS.postsByPersonAndFeed})`,
      ),
      sql` union all `,
    ),
  ),
};

const businessProfiles: Source = {
  type: 'businesses',
  subject: 'account',
  rows: sql`(select user_id as id, user_id as owner_id, search from business_profiles)`,
  favoured: sql`select id from network`,
};

export const SOURCES: Source[] = [
  accounts('people', 'member'),
  accounts('businesses', 'business'),
  businessProfiles,
  posts,
  listings('products', 'product'),
  listings('services', 'service'),
];

/** Whether the viewer may see a row of `ranked`. A profile outlives a switch to member, and a frozen seller's listings are off sale. */
export const isRankedVisible = sql`case
  when ranked.type = 'posts' then exists (select from posts where posts.id = ranked.id and ${isPostVisibleTo(viewer)} offset 0)
  else ${isVisibleTo(viewer, sql`ranked.owner_id`)} and (
    select case ranked.type when 'people' then true when 'businesses' then users.type = 'business' else status = 'active' end
    from users where users.id = ranked.owner_id)
  end`;
