import type { InputOf } from '@vouch/contract/api';
import { LIVE_REFERRAL_STATUSES } from '@vouch/contract/rules/asks-states';
import { and, asc, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context, UserContext } from '../platform/context';
import { MAX_BATCH_ITEMS } from '../platform/database/batches';
import { askedTable, batchedById, batchedRows } from '../platform/database/lookups';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, PAGE_SIZE } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { type AskRow, asks, referrals } from './tables';
import { roleIn } from './transitions';
import type { ReadReferral } from './view-referrals';

type Filter = InputOf<'GET /asks/:id/referrals'>['query']['only'];

const value = sql.placeholder;

const hasDuplicates = sql<boolean>`exists (
  select from referrals as other
  where other.ask_id = ${referrals.askId} and other.group_id = ${referrals.groupId} and other.id <> ${referrals.id} offset 0)`;

function selectWhere(
  which: SQL,
  order: SQL,
  limit = PAGE_FETCH,
): (ctx: Context, values: Record<string, unknown>) => Promise<ReadReferral[]> {
  return prepared((db) =>
    db
      .select({ referral: referrals, ask: asks, hasDuplicates })
      .from(referrals)
      .innerJoin(asks, eq(asks.id, referrals.askId))
      .where(which)
      .orderBy(order)
      .limit(limit),
  );
}

function cut(rows: ReadReferral[]): Page<ReadReferral> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.referral.id ?? null) : null };
}

const readById = batchedById(
  selectWhere(isAnyOfIds(referrals.id), asc(referrals.id), MAX_BATCH_ITEMS),
  ({ referral }) => referral.id,
);

export async function readReferral(ctx: UserContext, id: string): Promise<ReadReferral> {
  const row = await readById(ctx, id);
  if (!row || !roleIn(ctx.user.id, row.ask, row.referral)) throw notFound('referral');
  return row;
}

function forEachFilter<Reader>(make: (filter: SQL) => Reader): Record<NonNullable<Filter> | 'all', Reader> {
  return {
    all: make(sql`true`),
    live: make(inArray(referrals.status, LIVE_REFERRAL_STATUSES)),
    accepted: make(sql`${referrals.status} = 'accepted'`),
  };
}

const shortlistOrder = sql`${referrals.groupId}, ${referrals.id}`;
const isOnAskedPage = sql`${referrals.askId} = asked."askId" and (${shortlistOrder}) > (
  coalesce((select group_id from referrals as last where last.id = asked.cursor), asked.cursor), asked.cursor)`;

const readShortlist = forEachFilter((filter) =>
  batchedRows(
    prepared((db) => {
      const page = db
        .select()
        .from(referrals)
        .where(and(isOnAskedPage, filter))
        .orderBy(shortlistOrder)
        .limit(PAGE_FETCH);
      return db
        .select({ position: sql<number>`position`, referral: referrals, hasDuplicates })
        .from(askedTable('"askId" uuid, cursor uuid'))
        .crossJoinLateral(page.as('referrals'))
        .orderBy(shortlistOrder);
    }),
  ),
);

const onAsk = eq(referrals.askId, value('askId'));

const selectOwnOnAsk = forEachFilter((filter) =>
  selectWhere(sql`${onAsk} and ${eq(referrals.referrerId, value('userId'))} and ${filter}`, shortlistOrder),
);

/** The owner's shortlist, or a referrer's own few, which always fit one page. */
export async function readReferralsOnAsk(
  ctx: UserContext,
  ask: AskRow,
  only?: Filter,
  cursor: string = NIL,
): Promise<Page<ReadReferral>> {
  if (ask.referralCount === 0) return { items: [], nextCursor: null };
  if (ask.ownerId === ctx.user.id) {
    const rows = await readShortlist[only ?? 'all'](ctx, { askId: ask.id, cursor });
    return cut(rows.map(({ referral, hasDuplicates }) => ({ ask, referral, hasDuplicates })));
  }
  // The order of groups would tell a referrer that someone else had named the same person.
  const own = await selectOwnOnAsk[only ?? 'all'](ctx, { askId: ask.id, userId: ctx.user.id });
  return cut(own.sort((one, other) => (one.referral.id < other.referral.id ? -1 : 1)));
}

const selectNamingOnAsk = selectWhere(
  sql`${onAsk} and ${eq(referrals.refereeUserId, value('userId'))}`,
  sql`${referrals.status} = 'rejected', ${referrals.answer} is not null, ${referrals.status} = 'pending', ${referrals.id}`,
);

/** Of the referrals that name the caller, the one that matters most: a live one, and first one that awaits their answer. */
export async function readReferralOfCaller(ctx: UserContext, ask: AskRow): Promise<ReadReferral[]> {
  if (ask.referralCount === 0 || ask.ownerId === ctx.user.id) return [];
  return (await selectNamingOnAsk(ctx, { askId: ask.id, userId: ctx.user.id })).slice(0, 1);
}

const beforeCursor = sql`${referrals.id} < ${value('cursor')}`;
const selectMine = {
  referrer: selectWhere(sql`${eq(referrals.referrerId, value('userId'))} and ${beforeCursor}`, desc(referrals.id)),
  referee: selectWhere(sql`${eq(referrals.refereeUserId, value('userId'))} and ${beforeCursor}`, desc(referrals.id)),
};

export async function readMyReferrals(
  ctx: UserContext,
  { as, cursor = LAST_ID }: InputOf<'GET /me/referrals'>['query'],
): Promise<Page<ReadReferral>> {
  return cut(await selectMine[as](ctx, { userId: ctx.user.id, cursor }));
}
