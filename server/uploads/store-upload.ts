import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { OutputOf } from '@vouch/contract/api';
import { DAY_SECONDS, HOUR_SECONDS, secondsAfter } from '@vouch/contract/rules/time';
import { DAILY_UPLOADS } from '@vouch/contract/rules/uploads';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { UserContext } from '../platform/context';
import type { WriteSteps } from '../platform/http/routes';
import { newId } from '../platform/ids';
import { notFound, Refusal, tooSoon } from '../platform/refusal';
import { addToTally } from '../platform/tallies';
import { cleanClip } from './clean-clip';
import { cleanImage } from './clean-image';
import { discardUploads } from './discard-uploads';
import { urlOf } from './own-uploads';
import { receiveFile } from './receive-file';
import { inScratchFolder } from './scratch';
import { uploads } from './tables';

const UNFINISHED_LIFE_SECONDS = HOUR_SECONDS;
const UNUSED_LIFE_SECONDS = 30 * DAY_SECONDS;

/** What each request stored before its transaction. A replay stores nothing. */
const storedBy = new WeakMap<FastifyRequest, { id: string; digest: string }>();

async function spendAllowance(ctx: UserContext, unit: keyof typeof DAILY_UPLOADS, amount: number): Promise<void> {
  // A tally is a 32-bit number, so bytes are counted in thousands.
  const scale = unit === 'bytes' ? 1000 : 1;
  const name = ctx.secrets.digest('tally', `uploaded ${unit} ${ctx.user.id}`);
  const { count, endsAt } = await addToTally(ctx, name, DAY_SECONDS, Math.ceil(amount / scale));
  if (count * scale > DAILY_UPLOADS[unit]) {
    throw tooSoon('upload_limit', 'You have uploaded as much as one day allows.', ctx.now, endsAt);
  }
}

async function storeFile(ctx: UserContext, request: FastifyRequest, folder: string): Promise<string> {
  const [sentPath, cleanPath] = [join(folder, 'sent'), join(folder, 'clean')];
  await spendAllowance(ctx, 'files', 1);
  const sent = await receiveFile(request, sentPath);
  await spendAllowance(ctx, 'bytes', sent.sizeBytes);
  const { extension, ...clean } = await (sent.kind === 'image' ? cleanImage : cleanClip)(sentPath, cleanPath);

  const id = newId();
  // An address opens without a token, so it must not be guessable.
  const name = randomBytes(16).toString('hex') + extension;
  const { size: sizeBytes } = await stat(cleanPath);
  await ctx.db.insert(uploads).values({
    ...clean,
    id,
    name,
    sizeBytes,
    ownerId: ctx.user.id,
    kind: sent.kind,
    sentDigest: sent.digest,
    createdAt: ctx.now,
    discardAt: secondsAfter(ctx.clock.now(), UNFINISHED_LIFE_SECONDS),
  });
  await ctx.media.put(name, createReadStream(cleanPath), sizeBytes);
  storedBy.set(request, { id, digest: sent.digest });
  return id;
}

async function describeUpload(
  ctx: UserContext,
  request: FastifyRequest,
  id: string,
): Promise<OutputOf<'POST /uploads'>> {
  const stored = storedBy.get(request);
  if (stored && stored.id !== id) await discardUploads(ctx, eq(uploads.id, stored.id));
  const { digest } = stored ?? (await inScratchFolder((folder) => receiveFile(request, join(folder, 'sent'))));
  const [upload] = await ctx.db.select().from(uploads).where(eq(uploads.id, id));
  if (!upload?.isServed) throw notFound('upload');
  if (upload.sentDigest !== digest) {
    throw new Refusal(422, {
      code: 'idempotency_key_reused',
      message: 'That Idempotency-Key was already used for a different file.',
    });
  }
  return { ...upload, url: urlOf(upload.name) };
}

export const storeUpload: WriteSteps<'POST /uploads', string> = {
  prepare: (ctx, { request }) => inScratchFolder((folder) => storeFile(ctx, request, folder)),
  async act(ctx, _input, id) {
    await ctx.db
      .update(uploads)
      .set({ isServed: true, discardAt: secondsAfter(ctx.now, UNUSED_LIFE_SECONDS) })
      .where(eq(uploads.id, id));
    return id;
  },
  reply: (ctx, { request }, id) => describeUpload(ctx, request, id),
};
