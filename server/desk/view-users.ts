import type { InputOf } from '@vouch/contract/api';
import type { Served } from '@vouch/contract/api/call';
import type { DeskUser, DeskUserDetail } from '@vouch/contract/api/desk';
import { id as anId } from '@vouch/contract/api/fields';
import { parseContact } from '@vouch/contract/rules/contacts';
import { and, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { findBusiness } from '../accounts/business-profile';
import { toUser, type UserRow } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { isOnPageOfMatches } from '../platform/database/newest-matches';
import { olderThan, type Page, PAGE_FETCH, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { viewBank } from '../wallet/bank/bank-account';

const FILTERS = { frozen: isNotNull(users.frozenReason), business: eq(users.type, 'business') };

function toDeskUser(ctx: Context, row: UserRow): Served<typeof DeskUser> {
  return { ...toUser(ctx, row), contact: row.contact, frozenReason: row.frozenReason };
}

function isFoundBy(ctx: Context, typed: string, within: SQL | undefined): SQL {
  const id = anId.safeParse(typed).data;
  // A bank names a returned payout by the cashout's id, so that finds its user too.
  if (id) return sql`${users.id} = coalesce((select user_id from cashouts where id = ${id}), ${id})`;
  const contact = parseContact(typed, ctx.settings.DEFAULT_COUNTRY).value;
  return contact ? eq(users.contact, contact) : isOnPageOfMatches(users, typed, within);
}

export async function findUsers(
  ctx: Context,
  { q, only, cursor }: InputOf<'GET /admin/users'>['query'],
): Promise<Page<Served<typeof DeskUser>>> {
  const within = and(only && FILTERS[only], olderThan(users.id, cursor));
  const rows = await ctx.db
    .select()
    .from(users)
    .where(and(within, q ? isFoundBy(ctx, q, within) : undefined))
    .orderBy(desc(users.id))
    .limit(PAGE_FETCH);
  return toPage(rows.map((row) => toDeskUser(ctx, row)));
}

/** Any account, also a deleted one. */
export async function requireAccount(ctx: Context, id: string): Promise<UserRow> {
  const [row] = await ctx.db.select().from(users).where(eq(users.id, id));
  if (!row) throw notFound('person');
  return row;
}

export async function viewDeskUser(
  ctx: Context,
  { params: { id } }: { params: { id: string } },
): Promise<Served<typeof DeskUserDetail>> {
  const row = await requireAccount(ctx, id);
  const profile = await findBusiness(ctx, id);
  const isBusiness = row.type === 'business' && row.status !== 'deleted';
  const business = isBusiness ? (profile ?? { name: row.displayName, verified: false }) : null;
  return { ...toDeskUser(ctx, row), purgeAt: row.purgeAt, business, bank: await viewBank(ctx, id) };
}
