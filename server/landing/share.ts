import type { BodyOf, OutputOf } from '@vouch/contract/api';
import type { Destination } from '@vouch/contract/api/links';
import { ensureShareLink, findShareLink } from '../links/share-links';
import type { Context, UserContext } from '../platform/context';
import { forbidden, notFound } from '../platform/refusal';
import { DESCRIBE_ITEM } from './items';

export function addressOf(ctx: Context, linkId: string): string {
  return `${ctx.publicUrl()}/s/${linkId}`;
}

export async function share(ctx: UserContext, { itemType, itemId }: BodyOf<'POST /share-links'>): Promise<string> {
  const describe = DESCRIBE_ITEM[itemType];
  if (!(await describe(ctx, itemId, ctx.user.id))) throw notFound('item');
  if (!(await describe(ctx, itemId, null))) {
    throw forbidden('private_item', 'That is in a private group, so it cannot be shared outside it.');
  }
  return ensureShareLink(ctx, itemType, itemId);
}

/** The counts tell what a link earns, so they are the sharer's alone. They stay after the item is gone. */
export async function viewShareLink(ctx: UserContext, id: string): Promise<OutputOf<'GET /share-links/:id'>> {
  const link = await findShareLink(ctx, id);
  if (link?.sharerId !== ctx.user.id) throw notFound('link');
  const item = await DESCRIBE_ITEM[link.itemType](ctx, link.itemId, ctx.user.id);
  return { ...link, url: addressOf(ctx, id), title: item?.title ?? '', opens: item?.opens ?? null };
}

export async function findDestination(ctx: UserContext, id: string): Promise<Destination> {
  const link = await findShareLink(ctx, id);
  const item = link && (await DESCRIBE_ITEM[link.itemType](ctx, link.itemId, ctx.user.id));
  if (!item) throw notFound('link');
  return item.opens;
}
