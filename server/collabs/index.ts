import { eq } from 'drizzle-orm';
import type { Feature } from '../platform/feature';
import { escrowBacking } from './budget';
import { takeDownCollabs } from './change-collab';
import { personalData } from './personal-data';
import { collabRoutes } from './routes';
import { sweeps } from './sweeps';
import { collabs as collabRows } from './tables';

export const collabs: Feature = {
  name: 'collabs',
  routes: collabRoutes,
  sweeps,
  backings: [escrowBacking],
  personalData,
  reportable: { post: { remove: (ctx, id) => takeDownCollabs(ctx, eq(collabRows.id, id)) } },
};
