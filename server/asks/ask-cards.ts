import type { InputOf } from '@vouch/contract/api';
import type { AskCard } from '@vouch/contract/api/ask-summary';
import type { Served } from '@vouch/contract/api/call';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isVisibleTo, profileColumns, toUser } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context, UserContext } from '../platform/context';
import { MAX_BATCH_ITEMS } from '../platform/database/batches';
import { batchedById } from '../platform/database/lookups';
import { isAnyOfIds, prepared } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { toAskSummary } from './summaries';
import { askerRecords, type AskRow, asks } from './tables';

type ServedAskCard = Served<typeof AskCard>;

export interface ReadAsk {
  ask: AskRow;
  card: ServedAskCard;
  payRecord: { contactAsks: number; paidAsks: number };
}

const value = sql.placeholder;
const viewerId = value('viewerId');

function isAvailableTo(viewer: SQLWrapper): SQL<boolean> {
  return sql`(${posts.status} = 'published' and ${isVisibleTo(viewer, asks.ownerId)})`;
}

const isAvailable = isAvailableTo(viewerId);

function selectorOf(
  viewer: SQLWrapper,
  which: SQL[],
  limit: number,
): (ctx: Context, values: Record<string, unknown>) => Promise<ReadAsk[]> {
  const { contactAsks, paidAsks } = askerRecords;
  const select = prepared((db) =>
    db
      .select({
        ask: asks,
        owner: profileColumns,
        text: posts.text,
        isAvailable: isAvailableTo(viewer),
        payRecord: { contactAsks, paidAsks },
      })
      .from(asks)
      .innerJoin(users, eq(users.id, asks.ownerId))
      .leftJoin(posts, eq(posts.id, asks.id))
      .leftJoin(askerRecords, eq(askerRecords.userId, asks.ownerId))
      .where(and(...which))
      .orderBy(desc(asks.id))
      .limit(limit),
  );
  return async (ctx, values) =>
    (await select(ctx, values)).map(({ ask, owner, text, payRecord, isAvailable }) => ({
      ask,
      card: {
        isAvailable,
        feed: ask.feed,
        author: toUser(ctx, owner),
        createdAt: ask.createdAt,
        ...toAskSummary(ask),
        ...(isAvailable ? { text: text ?? '' } : { text: '', area: '', budget: null }),
      },
      payRecord: payRecord ?? { contactAsks: 0, paidAsks: 0 },
    }));
}

function readerOf(...which: SQL[]): (ctx: UserContext, values: Record<string, unknown>) => Promise<ReadAsk[]> {
  const select = selectorOf(viewerId, which, PAGE_FETCH);
  return (ctx, values) => select(ctx, { viewerId: ctx.user.id, now: ctx.now, ...values });
}

const readOne = readerOf(eq(asks.id, value('id')));

export async function readAsk(ctx: UserContext, id: string): Promise<ReadAsk> {
  const [row] = await readOne(ctx, { id });
  if (!row?.card.isAvailable) throw notFound('Ask');
  return row;
}

const readAsOwner = batchedById(selectorOf(asks.ownerId, [isAnyOfIds(asks.id)], MAX_BATCH_ITEMS), ({ ask }) => ask.id);

/** Also one that is no longer available. */
export async function readOwnAsk(ctx: UserContext, id: string): Promise<ReadAsk> {
  const row = await readAsOwner(ctx, id);
  if (row?.ask.ownerId !== ctx.user.id) throw notFound('Ask');
  return row;
}

const readMany = readerOf(isAnyOfIds(asks.id));

/** The Asks of a page of referrals, also those that are no longer available. */
export async function loadAskCards(ctx: UserContext, ids: string[]): Promise<Map<string, ServedAskCard>> {
  return new Map((await readMany(ctx, { ids })).map(({ card }) => [card.id, card]));
}

const beforeCursor = sql`${asks.id} < ${value('cursor')}`;
const isOpen = sql`(${asks.status} = 'open' and ${asks.expiresAt} > ${value('now')})`;

function pageOfCards(rows: ReadAsk[]): Page<ServedAskCard> {
  return toPage(rows.map(({ card }) => card));
}

const readOpen = readerOf(
  eq(asks.feed, value('feed')),
  isOpen,
  beforeCursor,
  isAvailable,
  sql`${asks.ownerId} <> ${viewerId} and ${users.status} = 'active'`,
);

export async function listOpenAsks(
  ctx: UserContext,
  { feed, cursor = LAST_ID }: InputOf<'GET /asks'>['query'],
): Promise<Page<ServedAskCard>> {
  return pageOfCards(await readOpen(ctx, { feed, cursor }));
}

const mine = [eq(asks.ownerId, viewerId), beforeCursor, isAvailable];
const readMine = {
  all: readerOf(...mine),
  open: readerOf(...mine, isOpen),
  ended: readerOf(...mine, sql`not ${isOpen}`),
};

export async function listMyAsks(
  ctx: UserContext,
  { only, cursor = LAST_ID }: InputOf<'GET /me/asks'>['query'],
): Promise<Page<ServedAskCard>> {
  return pageOfCards(await readMine[only ?? 'all'](ctx, { cursor }));
}
