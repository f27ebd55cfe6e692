import { done, type Routes } from '../platform/http/routes';
import { block, listBlocked, unblock } from './blocks';
import { changeContact, checkContactCodes, sendContactCodes } from './change-contact';
import { describeSentCode, limitCodesByAddress } from './codes';
import { readContact } from './contacts';
import { viewMe } from './people';

export function peopleRoutes(routes: Routes): void {
  routes.read('GET /me/blocks', (ctx, { query }) => listBlocked(ctx, query.cursor));
  routes.write('PUT /users/:id/block', { act: (ctx, { params }) => block(ctx, params.id), reply: done });
  routes.write('DELETE /users/:id/block', { act: (ctx, { params }) => unblock(ctx, params.id), reply: done });

  routes.write('POST /me/contact/codes', {
    prepare: (ctx, { request }) => limitCodesByAddress(ctx, request.ip),
    act: (ctx, { body }) => sendContactCodes(ctx, body.contact),
    reply: async (ctx, { body }) => describeSentCode(ctx, readContact(ctx, body.contact, 'contact')),
  });
  routes.write('PUT /me/contact', {
    prepare: (ctx, { body }) => checkContactCodes(ctx, body),
    act: (ctx, _input, proof) => changeContact(ctx, proof),
    reply: (ctx) => viewMe(ctx, ctx.user.id),
  });
}
