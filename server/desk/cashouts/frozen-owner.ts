import { sql } from 'drizzle-orm';

/** A condition on `cashouts`. It reads the reason, since a frozen account's status is `deleted` once it asks for that. */
export const hasFrozenOwner = sql<boolean>`(select frozen_reason is not null from users where users.id = cashouts.user_id)`;
