import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/server';

const vouch = await serverForFile();

test('paging through matches gives each once and in order, among the newest rows and far behind them', async () => {
  const [owner, reader] = [await vouch.signUp(), await vouch.signUp()];
  const numbers = Array.from({ length: 3000 }, (_, index) => 3000 - index);
  const wordsByStep = { 1: 'every', 65: 'scattered', 2999: 'single' };
  const words = Object.entries(wordsByStep).map(([step, word]) => `case when n % ${step} = 0 then '${word}' end`);
  await vouch.server.services.database.db.execute(`
    insert into groups (id, owner_id, name, description, is_private, created_at)
    select ('00000000-0000-7000-8000-' || lpad(n::text, 12, '0'))::uuid,
      case when n % 1000 <> 0 then '${owner.id}'::uuid end, n, concat_ws(' ', ${words}), false, now()
    from generate_series(1, 3000) as n`);

  for (const [step, q] of Object.entries(wordsByStep)) {
    const found: number[] = [];
    let cursor: string | undefined;
    do {
      const page = await reader.call('GET /groups', { query: { q, cursor } });
      found.push(...page.items.map(({ name }) => Number(name)));
      cursor = page.nextCursor;
    } while (cursor && found.length < 60);
    // A group with no owner is hidden.
    expect(found).toEqual(numbers.filter((n) => n % Number(step) === 0 && n % 1000 !== 0).slice(0, 60));
  }
});
