import type { Call } from '@vouch/contract/api/call';
import { id, RefusalReply } from '@vouch/contract/api/fields';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

function idParams(url: string): z.ZodType | undefined {
  const names = url.match(/(?<=:)\w+/g);
  return names ? z.object(Object.fromEntries(names.map((name) => [name, id]))) : undefined;
}

/** What Fastify validates a call with, and describes it by in the OpenAPI file. */
export function schemaOfCall(url: string, call: Call): FastifySchema {
  const params = call.params ?? idParams(url);
  const success =
    typeof call.reply === 'string'
      ? { description: 'The file', content: { [call.reply]: { schema: z.string() } } }
      : call.reply;
  return {
    summary: call.summary,
    tags: [url.split('/')[1] ?? ''],
    security: call.access === 'public' ? [] : [{ token: [] }],
    ...(params && { params }),
    ...(call.query && { querystring: call.query }),
    ...(call.body && { body: call.body }),
    response: { 200: success, '4xx': RefusalReply },
  };
}
