import { about, type Client } from '../testing/client';

export const inGroup = (group: { id: string }, user: Client) => ({ params: { id: group.id, userId: user.id } });

/** Members join in the order given. */
export async function makeGroup(owner: Client, members: Client[] = [], fields: object = {}) {
  const group = await owner.call('POST /groups', { body: { name: 'Maple Street', ...fields } });
  for (const member of members) {
    await member.call('POST /groups/:id/join', about(group));
    if (group.isPrivate) await owner.call('POST /groups/:id/requests/:userId/approve', inGroup(group, member));
  }
  return group;
}
