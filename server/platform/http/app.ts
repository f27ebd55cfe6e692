import swagger from '@fastify/swagger';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Services } from '../context';
import { notFound, type Refusal } from '../refusal';
import { asRefusal } from './errors';
import { limitRequests } from './rate-limit';
import { DATA_HEADERS, PAGE_HEADERS } from './security-headers';
import { serializerFor, validatorFor } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set on the contract's calls. */
    isCall?: boolean;
  }
}

const MAX_JSON_BYTES = 256 * 1024;

/** Fastify with everything that all routes share. Its own logger is off, because it would log query strings. */
export async function createApp(services: Services): Promise<FastifyInstance> {
  const { settings, clock, log } = services;
  function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = asRefusal(error);
    if (!refusal) log.error({ error, method: request.method, route: request.routeOptions.url }, 'A request failed');
    if (refusal?.reply.retryAfterSeconds) reply.header('retry-after', refusal.reply.retryAfterSeconds);
    reply
      .code(refusal?.status ?? 500)
      .type('application/json')
      .send(
        refusal?.reply ?? { code: 'server_error', message: 'Something went wrong on our side. Try again in a moment.' },
      );
  }

  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: answerError,
  });
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorFor);
  app.setSerializerCompiler(serializerFor);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound('address'), request, reply));

  // Many clients name JSON as the type of every request, also of one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(request.routeOptions.config.isCall ? DATA_HEADERS : PAGE_HEADERS);
    // The app reads the server's clock from Date, so that time left is right on a phone whose clock is not.
    reply.header('cache-control', 'no-store').header('date', clock.now().toUTCString());
    done();
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      log.debug({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    });
  }

  if (settings.mode === 'live') await limitRequests(app, services);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Vouch',
        version: '1',
        description:
          'Every signed-in write accepts an Idempotency-Key header. A refusal is a 4xx whose message is fit to show.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
