import { id as idField } from '@vouch/contract/api/fields';
import { shorten } from '@vouch/contract/rules/text';
import type { VNode } from 'preact';
import { countClick, findShareLink } from '../links/share-links';
import type { Context } from '../platform/context';
import type { PageRequest } from '../platform/pages/add-page';
import type { PageContent } from '../platform/pages/page';
import { DESCRIBE_ITEM } from './items';
import type { SharedItem } from './items/item';
import { addressOf } from './share';

const DESCRIPTION_CHARACTERS = 200;

/** Chats fetch a link to draw its preview. Cubot is a make of phone. */
const PREVIEW_FETCHER = /(?<!cu)bot\b|crawler|spider|preview|facebookexternalhit|whatsapp|embedly/i;

function isPersonsVisit({ method, headers }: PageRequest): boolean {
  const isPrefetch = /prefetch/.test(String(headers['sec-purpose'] ?? headers.purpose));
  return method === 'GET' && !isPrefetch && !PREVIEW_FETCHER.test(headers['user-agent'] ?? '');
}

/** The same for what never was, is private or was removed, so that the page tells nothing. */
const GONE: PageContent = {
  title: 'No longer available',
  status: 404,
  body: (
    <section class="card">
      <h1>This is no longer available</h1>
      <p>It may have ended or been removed, or the link may be incomplete.</p>
      <a class="button" href="/app/">
        Open the app
      </a>
    </section>
  ),
};

function OpenGraph({ ctx, item, url }: { ctx: Context; item: SharedItem; url: string }): VNode {
  const description =
    item.summary ?? [item.offer, item.text || item.heading].filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return (
    <>
      {/* Deleting something cannot take it back out of a search engine. */}
      <meta name="robots" content="noindex" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={ctx.settings.OPERATOR_NAME} />
      <meta property="og:url" content={url} />
      <meta property="og:title" content={item.title} />
      <meta property="og:description" content={shorten(description, DESCRIPTION_CHARACTERS)} />
      {item.imagePath && <meta property="og:image" content={ctx.publicUrl() + item.imagePath} />}
      <meta name="twitter:card" content={item.imagePath ? 'summary_large_image' : 'summary'} />
    </>
  );
}

function ItemCard({ item, linkId }: { item: SharedItem; linkId: string }): VNode {
  return (
    <section class="card">
      {item.imagePath && (
        <img
          src={item.imagePath}
          alt=""
          style="display:block;width:100%;max-height:320px;object-fit:cover;border-radius:8px;margin-bottom:12px"
        />
      )}
      <h1>{item.heading}</h1>
      {item.text && <p class="quote">{item.text}</p>}
      {(item.offer || item.facts.length > 0) && (
        <div class="strip">
          {item.offer && (
            <p>
              <span class="coins">{item.offer}</span>
            </p>
          )}
          {item.facts.map((fact) => (
            <p class="meta" style="font-size:13px;margin-bottom:6px">
              {fact}
            </p>
          ))}
        </div>
      )}
      <a class="button" href={`vouch://s/${linkId}`}>
        Open in app
      </a>
      <a class="button grey" href={`/app/s/${linkId}`}>
        Continue in the browser
      </a>
    </section>
  );
}

export async function landingPage(ctx: Context, request: PageRequest): Promise<PageContent> {
  const linkId = idField.safeParse(request.params.id).data;
  const link = linkId ? await findShareLink(ctx, linkId) : undefined;
  const item = link && (await DESCRIBE_ITEM[link.itemType](ctx, link.itemId, null));
  if (!link || !item) return GONE;
  if (isPersonsVisit(request)) await countClick(ctx, link.id);
  return {
    title: item.title,
    head: <OpenGraph ctx={ctx} item={item} url={addressOf(ctx, link.id)} />,
    body: <ItemCard item={item} linkId={link.id} />,
  };
}
