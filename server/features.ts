import { accounts } from './accounts';
import { activity } from './activity';
import { asks, quoteAsks } from './asks';
import { books } from './books';
import { collabs } from './collabs';
import { dashboard } from './dashboard';
import { desk } from './desk';
import { earnings } from './earnings';
import { feed } from './feed';
import { groups } from './groups';
import { holdings } from './holdings';
import { landing } from './landing';
import { ledger } from './ledger';
import { links } from './links';
import { cardOrders, market } from './market';
import { moderation } from './moderation';
import { platform } from './platform';
import { posts } from './posts';
import { privacy } from './privacy';
import { profile } from './profile';
import { search } from './search';
import { uploads } from './uploads';
import { wallet } from './wallet';
import type { Feature } from './platform/feature';

/** Features that own data. Each imports only those before it. */
const owning = [
  platform,
  ledger,
  uploads,
  accounts,
  activity(quoteAsks),
  wallet(cardOrders),
  groups,
  posts,
  asks,
  links,
  market,
  collabs,
  earnings,
];

/** Features that span the others. Nothing imports them, and their reads may join any table. */
const spanning = [feed, holdings, profile, search, landing, dashboard, desk, books(owning), moderation(owning)];

export const features: Feature[] = [...owning, ...spanning, privacy([...owning, ...spanning])];
