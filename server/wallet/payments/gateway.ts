import { z } from 'zod';
import type { Context } from '../../platform/context';
import { callHook, type Hook } from '../../platform/hooks';
import { conflict, Refusal } from '../../platform/refusal';
import type { PaymentRow } from '../tables';

export const CALLBACK_PATH = '/hooks/card';
export const RETURN_PATH = '/after-checkout';

/** What this server sends to the operator's gateway. */
export const CheckoutRequest = z.object({
  type: z.literal('checkout.create'),
  paymentId: z.guid(),
  amountCents: z.int().positive(),
  currency: z.string(),
  description: z.string(),
  returnUrl: z.url(),
  callbackUrl: z.url(),
  expiresAt: z.iso.datetime(),
});
export type CheckoutRequest = z.output<typeof CheckoutRequest>;

const CheckoutReply = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }).max(2000) });

/** What the gateway sends back once it knows the result. */
export const CardResult = z.object({
  type: z.enum(['payment.succeeded', 'payment.failed']),
  paymentId: z.guid(),
  amountCents: z.int().positive(),
  currency: z.string().length(3).toUpperCase(),
});
export type CardResult = z.output<typeof CardResult>;

export function cardHookOf({ settings }: Pick<Context, 'settings'>): Hook | undefined {
  const { CARD_HOOK_URL: url, CARD_HOOK_SECRET: secret } = settings;
  return url && secret ? { url, secret } : undefined;
}

/** Gives the address of the gateway's page for this payment. The gateway learns nothing of who pays. */
export async function openCheckout(
  ctx: Context,
  { id, coins, orderId, expiresAt }: Pick<PaymentRow, 'id' | 'coins' | 'orderId' | 'expiresAt'>,
): Promise<string> {
  const hook = cardHookOf(ctx);
  if (!hook) throw conflict('method_not_offered', 'Card payments are not offered here.', 'method');
  const request: CheckoutRequest = {
    type: 'checkout.create',
    paymentId: id,
    amountCents: coins,
    currency: ctx.settings.CURRENCY,
    description: `${ctx.settings.OPERATOR_NAME} ${orderId ? 'order' : 'coins'}`,
    returnUrl: `${ctx.publicUrl()}${RETURN_PATH}/${id}`,
    callbackUrl: ctx.publicUrl() + CALLBACK_PATH,
    expiresAt: expiresAt.toISOString(),
  };
  try {
    return CheckoutReply.parse(JSON.parse(await callHook(hook, id, request))).checkoutUrl;
  } catch (error) {
    ctx.log.warn({ error }, 'The card gateway gave no checkout page');
    throw new Refusal(424, {
      code: 'gateway_unavailable',
      message: 'Card payments are not working just now. Nothing was charged. Try again in a moment.',
    });
  }
}
