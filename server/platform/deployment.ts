import type { Context } from './context';
import { onlyRow } from './database/queries';
import { OperatorError } from './operator-error';
import { deployment } from './tables';

type Deployment = typeof deployment.$inferSelect;

export async function readDeployment(ctx: Pick<Context, 'db'>): Promise<Deployment> {
  return onlyRow(await ctx.db.select().from(deployment));
}

/** Marks a new database as demo or live, and refuses one that was made as the other or under another secret. */
export async function claimDatabase({ db, settings, secrets }: Context): Promise<{ isNew: boolean }> {
  const secretCheck = secrets.digest('secret check');
  const made = await db
    .insert(deployment)
    .values({ mode: settings.mode, currency: settings.CURRENCY, secretCheck })
    .onConflictDoNothing()
    .returning();
  const stored = await readDeployment({ db });
  if (stored.mode !== settings.mode) {
    throw new OperatorError(
      stored.mode === 'demo'
        ? 'This database holds the demo’s play money, so "vouch serve" will not use it. Give another --data folder or DATABASE_URL.'
        : 'This is a live database with real money, so the demo will not use it. Give another --data folder or DATABASE_URL.',
    );
  }
  if (stored.secretCheck !== secretCheck) {
    throw new OperatorError(
      'SECRET is not the one that this database was made with. Bank accounts and PINs cannot be read without it.',
    );
  }
  return { isNew: made.length > 0 };
}
