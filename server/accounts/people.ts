import type { Me, Person, User } from '@vouch/contract/api/accounts';
import type { Served } from '@vouch/contract/api/call';
import { DELETED_USER_NAME } from '@vouch/contract/rules/accounts';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, UserContext } from '../platform/context';
import { batched } from '../platform/database/batches';
import { type Check, defineCheck } from '../platform/database/checks';
import { askedTable } from '../platform/database/lookups';
import { isAnyOfIds, onlyRow, prepared } from '../platform/database/queries';
import { notFound, type Refusal } from '../platform/refusal';
import { users } from './tables';

export type UserRow = typeof users.$inferSelect;
export type ServedUser = Served<typeof User>;

/** What `toUser` reads. Decoding a column costs more than finding its row, so lists of people select only these. */
export const profileColumns = {
  id: users.id,
  contact: users.contact,
  type: users.type,
  status: users.status,
  displayName: users.displayName,
  handle: users.handle,
  bio: users.bio,
  avatarUrl: users.avatarUrl,
  isSample: users.isSample,
  interestsSocial: users.interestsSocial,
  interestsPro: users.interestsPro,
  createdAt: users.createdAt,
  conversionScore: users.conversionScore,
  referralsMade: users.referralsMade,
  referralsConverted: users.referralsConverted,
  convertedAskers: users.convertedAskers,
};

type ProfileRow = Pick<UserRow, keyof typeof profileColumns>;

export function typeOf(ctx: Context, { contact, type }: Pick<UserRow, 'contact' | 'type'>): Person['type'] {
  return contact !== null && ctx.settings.ADMIN_CONTACTS.includes(contact) ? 'admin' : type;
}

const BLANK_PROFILE = {
  displayName: DELETED_USER_NAME,
  handle: '',
  type: 'member',
  bio: '',
  avatarUrl: null,
  isSample: false,
  conversionScore: 0,
  referralsMade: 0,
  referralsConverted: 0,
  convertedAskers: 0,
} as const;

function toOwnProfile(ctx: Context, row: ProfileRow): ServedUser {
  const { id, status, displayName, bio, avatarUrl, isSample, interestsSocial, interestsPro, createdAt } = row;
  const { conversionScore, referralsMade, referralsConverted, convertedAskers } = row;
  const score = { conversionScore, referralsMade, referralsConverted, convertedAskers };
  return {
    id,
    type: typeOf(ctx, row),
    status,
    displayName,
    handle: row.handle ?? '',
    bio,
    avatarUrl,
    isSample,
    interestsSocial,
    interestsPro,
    createdAt,
    ...score,
  };
}

/** A user as others see them: never with a contact, and blank from the deletion request on. */
export function toUser(ctx: Context, row: ProfileRow): ServedUser {
  const profile = toOwnProfile(ctx, row);
  return row.status === 'deleted' ? { ...profile, ...BLANK_PROFILE, interestsSocial: [], interestsPro: [] } : profile;
}

const selectMe = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id'))),
);

export async function viewMe(ctx: Context, userId: string): Promise<Served<typeof Me>> {
  const row = onlyRow(await selectMe(ctx, { id: userId }));
  const { contact, onboardedAt, termsAcceptedAt, frozenReason, purgeAt } = row;
  return {
    ...toOwnProfile(ctx, row),
    contact: contact ?? '',
    onboarded: onboardedAt !== null,
    termsAccepted: termsAcceptedAt !== null,
    frozenReason,
    purgeAt,
  };
}

const selectUsers = prepared((db) => db.select(profileColumns).from(users).where(isAnyOfIds(users.id)));

const readUsers = batched<string[], Map<string, ServedUser>>(async (ctx, idLists) => {
  const rows = await selectUsers(ctx, { ids: idLists.flat() });
  const people = new Map(rows.map((row) => [row.id, toUser(ctx, row)]));
  return idLists.map(() => people);
});

/** Loads everyone that a page names in one query, and gives the way to look each up. */
export async function loadPeople(
  ctx: Context,
  ids: (string | null | undefined)[],
): Promise<(id: string) => ServedUser> {
  const wanted = [...new Set(ids)].flatMap((id) => id ?? []);
  const people = wanted.length > 0 ? await readUsers(ctx, wanted) : undefined;
  return (id) => {
    const person = people?.get(id);
    if (!person) throw new Error('A user was looked up who was not loaded');
    return person;
  };
}

const selectAddressees = prepared((db) => {
  const { id, contact, displayName, status } = users;
  return db.select({ id, contact, displayName, status }).from(users).where(isAnyOfIds(id));
});

/** What a message needs of the people that it goes to or names. An erased user has no contact. */
export async function loadAddressees(
  ctx: Context,
  ids: string[],
): Promise<Map<string, Pick<UserRow, 'contact' | 'displayName'>>> {
  const rows = await selectAddressees(ctx, { ids });
  return new Map(
    rows.map((row) => [row.id, row.status === 'deleted' ? { ...row, displayName: DELETED_USER_NAME } : row]),
  );
}

/** A query of the ids that the viewer has blocked or is blocked by. */
export function blockedEitherWay(viewerId: string | SQLWrapper): SQL {
  return sql`select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}`;
}

/** A condition on a column of user ids: not deleted, and no block between them and the viewer, either way. */
export function isVisibleTo(viewerId: string | SQLWrapper, userId: SQLWrapper): SQL {
  return sql`((select seen.status from users as seen where seen.id = ${userId}) <> 'deleted'
    and ${userId} not in (${blockedEitherWay(viewerId)}))`;
}

function isCounterpart(viewerId: SQLWrapper, id: SQLWrapper): SQL {
  return sql`${users.id} = ${id} and ${users.onboardedAt} is not null and ${users.status} <> 'deleted'
    and ${users.id} not in (${blockedEitherWay(viewerId)})`;
}

const selectVisibleUser = prepared((db) =>
  db
    .select()
    .from(users)
    .where(isCounterpart(sql.placeholder('viewerId'), sql.placeholder('id'))),
);

/** Someone whom the caller can see and deal with. They may be frozen. */
export async function requireUser(ctx: UserContext, id: string): Promise<UserRow> {
  const [row] = await selectVisibleUser(ctx, { id, viewerId: ctx.user.id });
  if (!row) throw notFound('person');
  return row;
}

const findInactive = defineCheck<{ id: string; viewerId: string }, { status: UserRow['status'] | null }>(
  (items) => sql`
    select position, status from ${askedTable('id uuid, "viewerId" uuid', items)}
      left join lateral (select status from users where ${isCounterpart(sql`asked."viewerId"`, sql`asked.id`)} offset 0) as found on true
    where status is distinct from 'active'`,
);

/** `requireUser` as a check, which also refuses someone who is frozen. */
export function activeUserCheck(ctx: UserContext, id: string, refuseFrozen: () => Refusal): Check {
  return findInactive({ id, viewerId: ctx.user.id }, ({ status }) => (status ? refuseFrozen() : notFound('person')));
}
