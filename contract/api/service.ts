import { z } from 'zod';
import type { Calls, Received } from './call';

/** What this deployment offers. The app shows only what is set up. */
export const Config = z.object({
  isDemo: z.boolean(),
  currency: z.string(),
  defaultCountry: z.string(),
  operatorName: z.string(),
  publicUrl: z.string(),
  offers: z.object({ email: z.boolean(), phone: z.boolean(), card: z.boolean(), bankTransfer: z.boolean() }),
});
export type Config = Received<typeof Config>;

export const serviceCalls = {
  'GET /health': {
    summary: 'Answer 200 when the server and its database are ready',
    access: 'public',
    reply: z.object({ now: z.date() }),
  },
  'GET /config': { summary: 'Read what this deployment offers', access: 'public', reply: Config },
} satisfies Calls;
