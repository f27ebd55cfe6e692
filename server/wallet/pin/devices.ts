import type { BodyOf } from '@vouch/contract/api';
import { PIN_LIMITS } from '@vouch/contract/rules/wallet';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { newId } from '../../platform/ids';
import { forbidden, notFound } from '../../platform/refusal';
import { walletDevices, walletPins } from '../tables';
import { type Confirmation, hashProof, requirePin } from './confirmation';
import { sendSecurityNotice } from './security-notice';

export async function enrolDevice(
  ctx: UserContext,
  { name, deviceSecret, pin }: BodyOf<'POST /wallet/devices'>,
  confirmation: Confirmation,
): Promise<string> {
  const userId = ctx.user.id;
  requirePin(confirmation);
  // A reset since the check revoked every secret, and this one must not slip in behind it.
  const [unchanged] = await ctx.db
    .select({ userId: walletPins.userId })
    .from(walletPins)
    .where(and(eq(walletPins.userId, userId), eq(walletPins.hash, hashProof(ctx, 'pin', pin))))
    .for('no key update');
  if (!unchanged) throw forbidden('wrong_pin', 'Your PIN has just changed. Enter the new one.', 'pin');

  const id = newId();
  const secretHash = hashProof(ctx, 'deviceSecret', deviceSecret);
  await ctx.db.insert(walletDevices).values({ id, userId, name, secretHash, createdAt: ctx.now });
  const surplus = ctx.db
    .select({ id: walletDevices.id })
    .from(walletDevices)
    .where(eq(walletDevices.userId, userId))
    .orderBy(desc(walletDevices.id))
    .offset(PIN_LIMITS.devices);
  await ctx.db.delete(walletDevices).where(inArray(walletDevices.id, surplus));
  await sendSecurityNotice(
    ctx,
    userId,
    'Biometrics were turned on',
    'A device can now confirm payments by biometrics.',
  );
  return id;
}

export async function revokeDevice(ctx: UserContext, id: string): Promise<void> {
  const revoked = await ctx.db
    .delete(walletDevices)
    .where(and(eq(walletDevices.id, id), eq(walletDevices.userId, ctx.user.id)))
    .returning();
  if (revoked.length === 0) throw notFound('device');
}
