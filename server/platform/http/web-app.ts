import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

/** Serves the web build of the app under /app/. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      // The export puts a hash of the content in the names of these files.
      const isHashed = [`${sep}_expo${sep}`, `${sep}assets${sep}`].some((part) =>
        path.slice(folder.length).includes(part),
      );
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get<{ Params: { '*': string } }>('/app/*', { ...hidden, config: { rateLimit: false } }, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('file');
    // Any path without a file's ending is a screen, which the app finds for itself.
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
