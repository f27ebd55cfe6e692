import type { z } from 'zod';

/**
 * Who may make a call.
 * - `public`: anyone.
 * - `signedIn`: any good token, also that of a frozen account or of one that awaits erasure.
 * - `member`: reads are open to every account but a deleted one; writes need an active account past onboarding.
 * - `admin`: the contacts that the operator lists.
 */
export type Access = 'public' | 'signedIn' | 'member' | 'admin';

export interface Call {
  summary: string;
  access: Access;
  /** Opens a `member` write to accounts that may not write otherwise. */
  alsoFor?: 'frozen' | 'onboarding';
  /** Only for path parts that are not ids. Every other `:name` is checked as an id. */
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A schema for JSON, or the media type of a file. */
  reply: z.ZodType | string;
}

export type Calls = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Call>;

export type PathParams<Name> = Name extends `${string}:${infer Param}/${infer Rest}`
  ? Record<Param, string> & PathParams<Rest>
  : Name extends `${string}:${infer Param}`
    ? Record<Param, string>
    : unknown;

type AsJson<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: AsJson<Value[Key]> }
    : Value;

/** An entity as the server builds it, its times being Dates. */
export type Served<Schema> = z.output<Schema>;

/** An entity as a client receives it, its times being ISO 8601 strings. */
export type Received<Schema> = AsJson<z.output<Schema>>;
