import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';
import { queryRows } from './queries';
import { prefixQuery } from './text-search';

const vouch = await serverForFile();
const writer = await vouch.signUp();

async function isFound(typed: string) {
  const query = sql`select 1 from users where id = ${writer.id} and search @@ ${prefixQuery(typed)}`;
  return (await queryRows(vouch.server.services.database, query)).length > 0;
}

test.each([
  ['Tomás Lindqvist', ['tomas', 'TOMÁS', 'lind tom', 'Tomás'.normalize('NFD'), 'ｔｏｍ'], ['omas', 'tomas x']],
  ['O’Neil', ["o'neil", 'oneil', 'neil', 'O Neil'], ['eil']],
  ['Søren Łukasz Straße İpek', ['soren', 'lukasz', 'strasse', 'ipek', 'ıpek'], ['sorin']],
  ['Жуков ΟΔΥΣΣΕΑΣ Σοφία', ['ЖУК', 'οδυσσεας', 'σοφια'], ['уков']],
  ['東京のラーメンとコーヒー', ['ラーメン', 'コーヒ', '東京のラーメン'], ['カレー']],
  ['東京の水道屋 김민수 हिन्दी مُحَمَّد', ['水道', '김민', 'हिन्', 'محمد'], ['大阪']],
  ['<b>Bo</b> =SUM(A1) ana.lopez@work.example well-known', ['<b>bo', 'sum(a1)', 'lopez', 'known'], ['bob']],
  ['Anything', [], ['', '!!!', "' & | :* \\", '😀']],
])('“%s” is found by the starts of its words, whatever their case and accents', async (bio, found, missed) => {
  await writer.call('PATCH /me', { body: { bio } });
  for (const typed of found) expect(await isFound(typed), typed).toBe(true);
  for (const typed of missed) expect(await isFound(typed), typed).toBe(false);
});

test('no typed text can break the query', async () => {
  const piece = fc.oneof(fc.constantFrom(...`'"\\&|!():*<>- `), fc.string({ unit: 'grapheme', maxLength: 3 }));
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      expect(await isFound(`${pieces.join('').replaceAll('\0', '')} zzzz`)).toBe(false);
    }),
    { seed: 1, numRuns: 100 },
  );
});
