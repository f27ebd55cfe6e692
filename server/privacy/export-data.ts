import { type PassThrough, Readable } from 'node:stream';
import { HOUR_SECONDS } from '@vouch/contract/rules/time';
import { ZipFile } from 'yazl';
import type { UserContext } from '../platform/context';
import type { Download } from '../platform/http/routes';
import type { PersonalData } from '../platform/personal-data';
import { tooSoon } from '../platform/refusal';
import { addToTally } from '../platform/tallies';

const EXPORTS_PER_HOUR = 10;

/** Each chunk costs a trip to the compressor, so rows go in several at a time. */
const CHUNK_CHARACTERS = 32 * 1024;

async function* asJsonList(rows: AsyncIterable<object>): AsyncIterable<string> {
  let chunk = '[';
  let separator = '';
  for await (const row of rows) {
    chunk += `${separator}\n${JSON.stringify(row, null, 2)}`;
    separator = ',';
    if (chunk.length < CHUNK_CHARACTERS) continue;
    yield chunk;
    chunk = '';
  }
  yield `${chunk}\n]\n`;
}

function describeExport({ settings, now }: UserContext): string {
  return [
    `Your data at ${settings.OPERATOR_NAME}, as of ${now.toISOString()}.`,
    'Each .json file is a list of records. Times are in UTC, and one coin is one cent.',
    'An address such as /media/abc.webp is the file media/abc.webp here.',
    'Other people appear only by id. Their private details are left out.',
    '',
  ].join('\r\n');
}

/** The archive is never stored. Each entry is opened when its turn comes, and read as fast as the client takes it. */
export async function exportData(ctx: UserContext, parts: PersonalData[]): Promise<Download> {
  const userId = ctx.user.id;
  const { count, endsAt } = await addToTally(ctx, ctx.secrets.digest('exports', userId), HOUR_SECONDS);
  if (count > EXPORTS_PER_HOUR)
    throw tooSoon('too_many_exports', 'You have downloaded your data many times.', ctx.now, endsAt);
  const fileNames: string[] = [];
  for (const part of parts) for await (const name of part.files?.(ctx, userId) ?? []) fileNames.push(name);

  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  // Breaking the download off tells the client that it is incomplete, which a shorter archive would not.
  function fail(error: Error): void {
    if (output.destroyed) return;
    ctx.log.error({ error }, 'An export failed');
    output.destroy(error);
  }
  zip.on('error', fail);
  let entry: Readable | undefined;
  output.on('close', () => entry?.destroy());

  function add(path: string, compress: boolean, open: () => Promise<Readable>): void {
    zip.addReadStreamLazy(path, { mtime: ctx.now, compress }, (take) => {
      open().then((opened) => {
        entry = opened.on('error', fail);
        if (output.destroyed) entry.destroy();
        else take(null, entry);
      }, fail);
    });
  }

  zip.addBuffer(Buffer.from(describeExport(ctx)), 'README.txt', { mtime: ctx.now });
  for (const [name, rowsOf] of parts.flatMap((part) => Object.entries(part.exports ?? {}))) {
    add(`${name}.json`, true, async () => Readable.from(asJsonList(rowsOf(ctx, userId)), { objectMode: false }));
  }
  for (const name of fileNames) add(`media/${name}`, false, () => ctx.media.read(name));
  zip.end();
  return { fileName: 'my-data.zip', content: output };
}
