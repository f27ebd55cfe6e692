import type { Feature } from '../platform/feature';
import { contactHashSweep } from './contact-hashes';
import { erasureSweep } from './erase-accounts';
import { addClaimPages } from './pages/claim';
import { addDeletionPages } from './pages/delete-account';
import { addLegalPages } from './pages/legal';
import { postponeErasuresAfterRestore } from './postpone-erasures';
import { privacyRoutes } from './routes';
import { deletions } from './tables';

/** Knows no feature's tables: each says for itself how it winds down, exports and erases. */
export function privacy(features: Feature[]): Feature {
  const parts = features.flatMap((feature) => feature.personalData ?? []);
  return {
    name: 'privacy',
    setUp: postponeErasuresAfterRestore,
    routes(routes) {
      privacyRoutes(routes, parts);
      addDeletionPages(routes, parts);
      addClaimPages(routes);
      addLegalPages(routes);
    },
    sweeps: [erasureSweep(parts), contactHashSweep(parts)],
    personalData: {
      erasedTables: [],
      keptTables: [{ table: deletions, reason: 'The receipt proves the deletion, and finds what is owed.' }],
    },
  };
}
