import { and, eq, sql } from 'drizzle-orm';
import { contextOf } from '../platform/context';
import { prepared } from '../platform/database/queries';
import type { Routes } from '../platform/http/routes';
import { notFound, Refusal } from '../platform/refusal';
import { readRange } from './byte-range';
import { uploads } from './tables';

const NAME = /^[0-9a-f]{32}\.\w+$/;

// Accounts import uploads, so the owner's table is named in SQL.
const isOwnerPresent = sql`(select status from users where users.id = ${uploads.ownerId}) <> 'deleted'`;

const selectServed = prepared((db) =>
  db
    .select({ mediaType: uploads.mediaType, sizeBytes: uploads.sizeBytes })
    .from(uploads)
    .where(and(eq(uploads.name, sql.placeholder('name')), uploads.isServed, isOwnerPresent)),
);

export function serveMedia({ app, services }: Routes): void {
  const options = { schema: { hide: true }, config: { rateLimit: false } } as const;
  app.get<{ Params: { name: string } }>('/media/:name', options, async ({ params: { name }, headers }, reply) => {
    const [file] = NAME.test(name) ? await selectServed(contextOf(services), { name }) : [];
    if (!file) throw notFound('file');

    // A file never changes, but caches must ask each time, so that a deletion holds at once.
    const etag = `"${name}"`;
    reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' });
    if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

    const range = readRange(headers.range, file.sizeBytes);
    if (range === 'unsatisfiable') {
      reply.header('content-range', `bytes */${file.sizeBytes}`);
      throw new Refusal(416, { code: 'bad_range', message: 'That range is past the end of the file.' });
    }
    if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
    return reply
      .type(file.mediaType)
      .header('content-length', range ? range.end - range.start + 1 : file.sizeBytes)
      .send(await services.media.read(name, range));
  });
}
