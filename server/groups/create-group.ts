import type { BodyOf } from '@vouch/contract/api';
import type { UserContext } from '../platform/context';
import { newId } from '../platform/ids';
import { addMember, requireRoomForGroup } from './roster';
import { groups } from './tables';

export async function createGroup(ctx: UserContext, body: BodyOf<'POST /groups'>): Promise<string> {
  await requireRoomForGroup(ctx);
  const id = newId();
  await ctx.db.insert(groups).values({ ...body, id, ownerId: ctx.user.id, createdAt: ctx.now });
  await addMember(ctx, id, ctx.user.id, 'owner');
  return id;
}
