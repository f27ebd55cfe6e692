import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { type CallName, calls } from '@vouch/contract/api';
import type { Call } from '@vouch/contract/api/call';
import type { Client, Demo } from '../../testing/client';
import type { TestServer } from '../../testing/server';

export const DAY = 86_400;
export const ERASURE = 14 * DAY;

/** As the operator sees it. */
export async function findReceipt(demo: Demo, { receipt }: { receipt: string }) {
  return (await (await demo.admin()).call('GET /admin/deletions', { query: { receipt } })).items[0];
}

export async function cashoutsOf(demo: Demo, user: Client, state: string) {
  const { items } = await (await demo.admin()).call('GET /admin/cashouts', { query: { state } });
  return items.filter(({ userId }: { userId: string }) => userId === user.id);
}

export async function freeze(demo: Demo, { id }: Client, reason = 'Chargebacks') {
  await (await demo.admin()).call('POST /admin/users/:id/freeze', { params: { id }, body: { reason } });
}

/** The table whose ids fit the calls under each path. */
const TABLES_BY_PATH: Record<string, string> = {
  asks: 'asks',
  applications: 'collab_applications',
  collabs: 'collabs',
  groups: 'groups',
  listings: 'listings',
  orders: 'orders',
  posts: 'posts',
  referrals: 'referrals',
  'share-links': 'share_links',
  users: 'users',
};

/** Makes every read of the API that is open to a member, on every row. Gives each reply after its call's name. */
export async function readEverything(vouch: TestServer, reader: Client, queries: Record<string, string>[]) {
  const replies: [name: string, text: string][] = [];
  for (const [name, call] of Object.entries(calls) as [CallName, Call][]) {
    if (!name.startsWith('GET ') || call.access !== 'member') continue;
    const table = name.includes(':id') && TABLES_BY_PATH[name.split('/')[1]!];
    const requests = table
      ? (await vouch.query(`select id from ${table}`)).map((params) => ({ params }))
      : queries.map((query) => ({ query }));
    if (name.includes(':') && !table) continue;
    for (const request of requests) replies.push([name, JSON.stringify((await reader.attempt(name, request)).body)]);
  }
  return replies;
}

export async function submitForm(demo: Demo, path: string, fields: Record<string, string>) {
  const response = await fetch(demo.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

/** Asks a public page for a code, and gives the fields that its next steps carry. */
export async function prove(demo: Demo, path: string, contact: string) {
  await submitForm(demo, path, { contact });
  return { contact, code: await demo.visitor.latestCode(contact) };
}

/** Downloads the export and opens it with the system's unzip. Gives each file's content by its path. */
export async function unzipExport(user: Client) {
  const folder = mkdtempSync(join(tmpdir(), 'vouch-export-'));
  try {
    writeFileSync(join(folder, 'export.zip'), Buffer.from(await (await user.fetch('/me/export')).arrayBuffer()));
    execFileSync('unzip', ['-q', 'export.zip', '-d', 'files'], { cwd: folder });
    const root = join(folder, 'files');
    const paths = readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    return Object.fromEntries(paths.map((path) => [relative(root, path), readFileSync(path)]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
