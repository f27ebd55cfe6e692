import { afterEach, describe, expect, it } from 'vitest';
import { EVERY_CALL, exampleRequest, fieldsOf, isWrite } from './testing/every-call';
import { serverForFile } from './testing/server';
import { requestLineOf } from '@vouch/contract/rules/requests';

const vouch = await serverForFile();
const admin = await vouch.admin();
await admin.call('POST /demo/coins', { body: { coins: 5000 } });
await vouch.advance(0);
const untouched = await vouch.dump();

const NUL = 'a\u0000b';
const BAD_BY_TYPE = {
  integer: [1.5, -1, 1e21, 2 ** 53, '5', true, [], null],
  number: [-1, 1e21, '5', true, [], null],
  string: [NUL, 'x'.repeat(100_000), 5, true, [], {}],
  boolean: ['true', 1, [], null],
  array: ['x', 5, {}, [NUL], [5.5], [null]],
};

function badValuesFor(field) {
  const types = (field.anyOf ?? [field]).flatMap(({ type }) => type);
  return BAD_BY_TYPE[types[0]].filter((value) => value !== null || !types.includes('null'));
}

/** A sentence for people: no stack, no validator's jargon, and not the input echoed at length. */
const READABLE = {
  code: expect.stringMatching(/^[a-z_]+$/),
  message: expect.stringMatching(/^(?!.*(Invalid input|undefined|Error)).{5,400}\.$/),
};

describe('every call', () => {
  afterEach(async () => expect(await vouch.dump()).toEqual(untouched));

  it('has an example here that passes validation, so that only the bad part is refused', () => {
    for (const [name, { body, query }] of EVERY_CALL) {
      const example = exampleRequest(name);
      expect
        .soft([body?.safeParse(example.body).error, query?.safeParse(example.query).error], name)
        .toEqual([undefined, undefined]);
    }
  });

  it('refuses wrong types, fractional and huge amounts, a NUL and endless text in each field', async () => {
    for (const [name, call] of EVERY_CALL) {
      const example = exampleRequest(name);
      for (const [key, field] of Object.entries(fieldsOf(call.body).properties)) {
        for (const value of badValuesFor(field)) {
          const reply = await admin.attempt(name, { ...example, body: { ...example.body, [key]: value } });
          expect
            .soft(reply, `${name} with ${key} = ${JSON.stringify(value).slice(0, 20)}`)
            .toMatchObject({ status: expect.toBeOneOf([400, 409]), body: { ...READABLE, field: key } });
        }
      }
      for (const key of Object.keys(fieldsOf(call.query).properties)) {
        const reply = await admin.attempt(name, { ...example, query: { ...example.query, [key]: NUL } });
        expect.soft(reply, `${name} with a NUL in ${key}`).toMatchObject({ status: 400, body: READABLE });
      }
    }
  });

  it('refuses a body that is malformed, is no object, or is too large', async () => {
    for (const [name] of EVERY_CALL.filter(([, call]) => call.body)) {
      const { method, path } = requestLineOf(name, exampleRequest(name));
      for (const [body, status] of [
        ['{"coins": 5', 400],
        ['[1]', 400],
        ['"text"', 400],
        ['{"__proto__": {}}', 400],
        [`"${'x'.repeat(300_000)}"`, 413],
      ] as const) {
        const response = await admin.fetch(path, { method, body, headers: { 'content-type': 'application/json' } });
        expect
          .soft({ status: response.status, ...(await response.json()) }, `${name} with ${body.slice(0, 20)}`)
          .toMatchObject({ status, ...READABLE });
      }
    }
  });

  it('refuses an id that is unknown, or is no id', async () => {
    for (const [name] of EVERY_CALL.filter(([callName]) => callName.includes(':id'))) {
      for (const id of [undefined, '42', NUL, "' or 1=1 --"]) {
        const { status, body } = await admin.attempt(name, exampleRequest(name, id));
        // Undoing what was never done, such as unfollowing nobody, succeeds and changes nothing.
        if (!id && status === 200 && name.startsWith('DELETE')) continue;
        expect
          .soft({ status, ...body }, `${name} with ${id ?? 'an unknown id'}`)
          .toMatchObject({ status: isWrite(name) && !id ? expect.toBeOneOf([400, 403, 404, 409]) : 404, ...READABLE });
      }
    }
  });
});

it('describes every call in its OpenAPI file', async () => {
  const { paths } = await (await admin.fetch('/openapi.json')).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(described).toEqual(expect.arrayContaining(EVERY_CALL.map(([name]) => name)));
});
