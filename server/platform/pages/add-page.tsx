import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { renderToString } from 'preact-render-to-string';
import { type Context, contextOf } from '../context';
import { asRefusal } from '../http/errors';
import type { Routes } from '../http/routes';
import { Page, type PageContent } from './page';

/** Path parts and form fields arrive unchecked. */
export type PageRequest = FastifyRequest<{ Params: Record<string, string>; Body: unknown }>;

type PageHandler = (ctx: Context, request: PageRequest) => Promise<PageContent | { redirectTo: string }>;

function sendPage(ctx: Context, reply: FastifyReply, content: PageContent): FastifyReply {
  return reply
    .code(content.status ?? 200)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${renderToString(<Page ctx={ctx} {...content} />)}`);
}

/** A public web page or form target, which works without JavaScript. A refusal that it throws is shown as a page. */
export function addPage({ app, services }: Routes, name: `${'GET' | 'POST'} /${string}`, handle: PageHandler): void {
  const [method, url] = name.split(' ') as ['GET' | 'POST', string];
  // Forms are read for pages alone, so that another site's form cannot make a call of the API.
  void app.register(async (scope) => {
    await scope.register(formBody);
    scope.setErrorHandler<FastifyError>((error, _request, reply) => {
      const refusal = asRefusal(error);
      if (!refusal) throw error;
      const body = (
        <section class="card">
          <h1>{refusal.status === 404 ? 'Nothing is here' : 'That did not work'}</h1>
          <p>{refusal.message}</p>
        </section>
      );
      return sendPage(contextOf(services), reply, { title: refusal.message, status: refusal.status, body });
    });
    scope.route({
      method,
      url,
      schema: { hide: true },
      async handler(request, reply) {
        const ctx = contextOf(services);
        const outcome = await handle(ctx, request as PageRequest);
        return 'redirectTo' in outcome ? reply.redirect(outcome.redirectTo, 303) : sendPage(ctx, reply, outcome);
      },
    });
  });
}
