import type { Feature } from './feature';
import { eraseIdempotencyKeys } from './http/idempotency';
import { deliverySweep } from './messages/outbox';
import { purgeSweep } from './sweeps';
import { deployment, idempotencyKeys, outbox, tallies } from './tables';

export const platform: Feature = {
  name: 'platform',
  routes(routes) {
    routes.open('GET /health', async (ctx) => {
      await ctx.db.execute('select 1');
      return { now: ctx.now };
    });
    routes.open('GET /config', async ({ settings, courier, publicUrl }) => ({
      isDemo: settings.mode === 'demo',
      currency: settings.CURRENCY,
      defaultCountry: settings.DEFAULT_COUNTRY,
      operatorName: settings.OPERATOR_NAME,
      publicUrl: publicUrl(),
      offers: {
        email: courier.email !== undefined,
        phone: courier.phone !== undefined,
        card: settings.CARD_HOOK_URL !== undefined,
        bankTransfer: settings.BANK_TRANSFER_DETAILS !== undefined,
      },
    }));
  },
  sweeps: [
    deliverySweep,
    purgeSweep('purge undeliverable messages', outbox.id, outbox.expiresAt),
    purgeSweep('purge idempotency keys', idempotencyKeys.id, idempotencyKeys.expiresAt),
    purgeSweep('purge tallies', tallies.name, tallies.endsAt),
  ],
  personalData: {
    // The outbox is erased by contact, which only the accounts feature knows.
    erasedTables: [idempotencyKeys, outbox],
    keptTables: [
      { table: deployment, reason: 'It describes the service and no person.' },
      { table: tallies, reason: 'It holds counts under keyed hashes, for a day at most.' },
    ],
    erase: eraseIdempotencyKeys,
  },
};
