import type { z } from 'zod';
import type { PathParams, Received } from './call';
import { accountCalls } from './accounts';
import { activityCalls } from './activity';
import { askCalls } from './asks';
import { bookCalls } from './books';
import { cashoutCalls } from './cashouts';
import { collabCalls } from './collabs';
import { dashboardCalls } from './dashboard';
import { demoCalls } from './demo';
import { deskCalls } from './desk';
import { earningCalls } from './earnings';
import { feedCalls } from './feed';
import { groupCalls } from './groups';
import { linkCalls } from './links';
import { marketCalls } from './market';
import { moderationCalls } from './moderation';
import { paymentCalls } from './payments';
import { peopleCalls } from './people';
import { postCalls } from './posts';
import { privacyCalls } from './privacy';
import { profileCalls } from './profile';
import { searchCalls } from './search';
import { serviceCalls } from './service';
import { walletCalls } from './wallet';

/** Every call of the API. The server builds its routes and its OpenAPI file from this, and the app its types. */
export const calls = {
  ...accountCalls,
  ...activityCalls,
  ...askCalls,
  ...bookCalls,
  ...cashoutCalls,
  ...collabCalls,
  ...dashboardCalls,
  ...demoCalls,
  ...deskCalls,
  ...earningCalls,
  ...feedCalls,
  ...groupCalls,
  ...linkCalls,
  ...marketCalls,
  ...moderationCalls,
  ...paymentCalls,
  ...peopleCalls,
  ...postCalls,
  ...privacyCalls,
  ...profileCalls,
  ...searchCalls,
  ...serviceCalls,
  ...walletCalls,
};

export type CallName = keyof typeof calls;
export type CallOf<Name extends CallName> = (typeof calls)[Name];

type Part<Name extends CallName, Key extends string> = CallOf<Name> extends Record<Key, infer Schema> ? Schema : never;
type Sent<Name extends CallName, Key extends string> = [Part<Name, Key>] extends [never]
  ? unknown
  : object extends z.input<Part<Name, Key>>
    ? Partial<Record<Key, z.input<Part<Name, Key>>>>
    : Record<Key, z.input<Part<Name, Key>>>;

/** What a client sends: `params`, `query` and `body`, each only where the call has it. */
export type RequestOf<Name extends CallName> = (unknown extends PathParams<Name>
  ? unknown
  : { params: PathParams<Name> }) &
  Sent<Name, 'query'> &
  Sent<Name, 'body'>;

/** What a client gets back. */
export type ReplyOf<Name extends CallName> = Received<CallOf<Name>['reply']>;

/** A request as the server has it once it is validated. */
export interface InputOf<Name extends CallName> {
  params: PathParams<Name>;
  query: z.output<Part<Name, 'query'>>;
  body: z.output<Part<Name, 'body'>>;
}

export type BodyOf<Name extends CallName> = InputOf<Name>['body'];

/** A reply as the server builds it. */
export type OutputOf<Name extends CallName> = z.output<CallOf<Name>['reply']>;
