import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { forbidden, invalid } from '../refusal';
import type { Routes } from './routes';

/** Gives the JSON of a request that was signed with `secret` in the last five minutes. Its body must be unparsed. */
export function readSigned(secret: string, { body, headers }: FastifyRequest): unknown {
  try {
    return new Webhook(secret).verify(String(body), headers as Record<string, string>);
  } catch (error) {
    if (error instanceof SyntaxError) throw invalid('bad_callback', 'The body is not JSON.');
    throw forbidden('bad_signature', 'The signature is missing, wrong or too old.');
  }
}

/** A target for signed requests, whose body is left as it was sent because the signature covers its bytes. */
export function addSignedTarget(
  { app }: Pick<Routes, 'app'>,
  path: string,
  handle: (request: FastifyRequest) => Promise<object>,
): void {
  void app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, next) => next(null, body));
    scope.post(path, { schema: { hide: true } }, handle);
  });
}
