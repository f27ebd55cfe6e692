import { TOPICS } from '@vouch/contract/rules/topics';
import { done, type Routes } from '../platform/http/routes';
import { describeSentCode, limitCodesByAddress, ownCodeUse, sendCode } from './codes';
import { readContact } from './contacts';
import { viewMe } from './people';
import { signIn } from './sign-in';
import { revokeAllTokens, revokeToken } from './tokens';
import { updateProfile } from './update-profile';

export function accountRoutes(routes: Routes): void {
  routes.open('POST /auth/otp/request', async (ctx, { body, request }) => {
    const contact = readContact(ctx, body.phone ?? body.email ?? '', body.phone ? 'phone' : 'email');
    await limitCodesByAddress(ctx, request.ip);
    await sendCode(ctx, { contact, purpose: 'signIn' });
    return describeSentCode(ctx, contact);
  });
  routes.open('POST /auth/otp/verify', (ctx, { body }) =>
    signIn(ctx, readContact(ctx, body.contact, 'contact'), body.code),
  );
  routes.write('POST /auth/sign-out', {
    act: (ctx, { body }) =>
      body.everywhere ? revokeAllTokens(ctx, ctx.user.id) : revokeToken(ctx, ctx.user.tokenHash),
    reply: done,
  });

  routes.open('GET /interests', async () => ({ social: [...TOPICS.social], pro: [...TOPICS.pro] }));
  routes.read('GET /me', (ctx) => viewMe(ctx, ctx.user.id));
  routes.write('PATCH /me', {
    act: (ctx, { body }) => updateProfile(ctx, body),
    reply: (ctx) => viewMe(ctx, ctx.user.id),
  });
  routes.write('POST /me/code', {
    act: (ctx, { body }) => sendCode(ctx, ownCodeUse(ctx, body.purpose)),
    reply: async (ctx) => describeSentCode(ctx, ctx.user.contact),
  });
}
