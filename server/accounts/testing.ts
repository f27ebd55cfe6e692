import type { CallName } from '@vouch/contract/api';
import { about, type Client, type TestRequest } from '../testing/client';

export function follow(follower: Client, followee: Client) {
  return follower.call('PUT /users/:id/follow', about(followee));
}

/** The ids of a whole list, page after page. */
export async function idsOf(reader: Client, name: CallName, request: TestRequest = {}) {
  const ids: string[] = [];
  let cursor;
  do {
    const page = await reader.call(name, { ...request, query: { ...request.query, cursor } });
    ids.push(...page.items.map((item: any) => item.userId ?? item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

export async function requestDeletion(user: Client) {
  return user.call('DELETE /me', { body: { code: await user.freshCode('delete') } });
}
