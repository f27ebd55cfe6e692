import { randomUUID } from 'node:crypto';
import { type CallName, calls } from '@vouch/contract/api';
import type { Call } from '@vouch/contract/api/call';
import { z } from 'zod';
import type { TestServer } from './server';

export const EVERY_CALL = Object.entries(calls) as [CallName, Call][];

export const isWrite = (name: string) => !name.startsWith('GET ');

export function fieldsOf(schema?: z.ZodType): { properties: Record<string, any>; required: string[] } {
  return {
    properties: {},
    required: [],
    ...(schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })),
  } as any;
}

const BY_FIELD = {
  pin: '135790',
  code: '135790',
  newCode: '135790',
  contact: 'someone@example.com',
  category: 'Other',
  deviceSecret: 'x'.repeat(64),
  coins: 600,
};

/** Fields that a call needs although each alone is optional. */
const BY_CALL: Partial<Record<CallName, object>> = {
  'POST /auth/otp/request': { email: 'someone@example.com' },
  'POST /asks/:id/referrals': { refereeContact: 'pat@example.com', refereeName: 'Pat' },
  'PATCH /asks/:id': { area: 'Leeds' },
  'POST /payments': { coins: 600 },
  'POST /posts': { text: 'Hello' },
  'PUT /wallet/bank': { iban: 'DE89370400440532013000' },
};

function exampleOf(field: any, name = '') {
  if (name in BY_FIELD) return BY_FIELD[name];
  if (field.anyOf) return exampleOf(field.anyOf[0]);
  if ('const' in field) return field.const;
  if (field.enum) return field.enum[0];
  if (field.format === 'uuid') return randomUUID();
  if (field.format === 'date-time') return new Date().toISOString();
  if (field.type === 'array') return [exampleOf(field.items)];
  if (field.type === 'object')
    return Object.fromEntries((field.required ?? []).map((key) => [key, exampleOf(field.properties[key], key)]));
  return { string: 'Example', boolean: true }[field.type] ?? Math.max(field.minimum ?? 1, 1);
}

/** A request that passes the call's validation, with the same id for each part of its path. */
export function exampleRequest(name: CallName, id: string = randomUUID()) {
  const { body, query } = calls[name] as Call;
  return {
    params: Object.fromEntries((name.match(/(?<=:)\w+/g) ?? []).map((key) => [key, id])),
    query: query && exampleOf(fieldsOf(query)),
    body: body && { ...exampleOf(fieldsOf(body)), ...BY_CALL[name] },
  };
}

const TABLE_BY_NOUN = { devices: 'wallet_devices', deletions: 'users', applications: 'collab_applications' };

/** Ids of the things that a path's `:id` names. */
export async function storedIdsFor(vouch: TestServer, name: CallName): Promise<string[]> {
  const noun = /([\w-]+)\/:id/.exec(name)![1];
  return (
    await vouch.query(`select id from ${TABLE_BY_NOUN[noun] ?? noun.replaceAll('-', '_')} order by id desc limit 8`)
  ).map(({ id }) => id);
}
