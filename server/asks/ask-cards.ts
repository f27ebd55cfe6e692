import type { InputOf } from '@vouch/contract/api';
import type { AskCard } from '@vouch/contract/api/ask-summary';
import type { Served } from '@vouch/contract/api/call';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { isVisibleTo, toUser } from '../accounts/people';
import { users } from '../accounts/tables';
import type { UserContext } from '../platform/context';
import { isAnyOf, prepared } from '../platform/database/queries';
import { LAST_ID } from '../platform/ids';
import { type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { posts } from '../posts/tables';
import { toAskSummary } from './summaries';
import { askerRecords, type AskRow, asks } from './tables';

type ServedAskCard = Served<typeof AskCard>;

interface ReadAsk {
  ask: AskRow;
  card: ServedAskCard;
  payRecord: { contactAsks: number; paidAsks: number };
}

const value = sql.placeholder;
const viewerId = value('viewerId');

const isAvailable = sql<boolean>`(${posts.status} = 'published' and ${isVisibleTo(viewerId, asks.ownerId)})`;

function readerOf(...which: SQL[]): (ctx: UserContext, values: Record<string, unknown>) => Promise<ReadAsk[]> {
  const { contactAsks, paidAsks } = askerRecords;
  const select = prepared((db) =>
    db
      .select({ ask: asks, owner: users, text: posts.text, isAvailable, payRecord: { contactAsks, paidAsks } })
      .from(asks)
      .innerJoin(users, eq(users.id, asks.ownerId))
      .leftJoin(posts, eq(posts.id, asks.id))
      .leftJoin(askerRecords, eq(askerRecords.userId, asks.ownerId))
      .where(and(...which))
      .orderBy(desc(asks.id))
      .limit(PAGE_FETCH),
  );
  return async (ctx, values) =>
    (await select(ctx, { ...values, viewerId: ctx.user.id, now: ctx.now })).map(
      ({ ask, owner, text, payRecord, ...row }) => {
        const shown = row.isAvailable
          ? { isAvailable: true, text: text ?? '' }
          : { isAvailable: false, text: '', area: '', budget: null };
        return {
          ask,
          card: {
            ...toAskSummary(ask),
            ...shown,
            feed: ask.feed,
            author: toUser(ctx, owner),
            createdAt: ask.createdAt,
          },
          payRecord: payRecord ?? { contactAsks: 0, paidAsks: 0 },
        };
      },
    );
}

const readOne = readerOf(eq(asks.id, value('id')));

/** `evenIfGone` is for the reply to the owner's write, whose replay must not turn into a refusal once the Ask is deleted. */
export async function readAsk(ctx: UserContext, id: string, reach?: 'evenIfGone'): Promise<ReadAsk> {
  const [row] = await readOne(ctx, { id });
  if (!row || !(row.card.isAvailable || reach)) throw notFound('Ask');
  return row;
}

const readMany = readerOf(isAnyOf(asks.id, value('ids')));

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
