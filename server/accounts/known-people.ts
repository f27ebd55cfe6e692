import type { Served } from '@vouch/contract/api/call';
import type { KnownPerson } from '@vouch/contract/api/people';
import type { UserContext } from '../platform/context';
import type { Page } from '../platform/paging';
import { loadConnections } from './network';
import { loadPeople } from './people';

export type PeoplePage = Page<Served<typeof KnownPerson>>;

/** Turns a page of user ids into people, each with how the caller knows them. */
export async function viewPeople(ctx: UserContext, { items, nextCursor }: Page<{ id: string }>): Promise<PeoplePage> {
  const ids = items.map(({ id }) => id);
  const person = await loadPeople(ctx, ids);
  const connection = await loadConnections(ctx, ids);
  return { items: ids.map((id) => ({ ...person(id), ...connection(id) })), nextCursor };
}
