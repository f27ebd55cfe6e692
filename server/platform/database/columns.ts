import {
  bigint,
  customType,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
  timestamp,
} from 'drizzle-orm/pg-core';

/** Has no default: time comes from the injected clock, never from the database. */
export function moment(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Whole coins or cents. */
export function amount(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

/** Text that sorts by its bytes whatever the database's locale, so that a prefix is a range of an index. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });
