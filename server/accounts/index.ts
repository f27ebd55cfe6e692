import type { Feature } from '../platform/feature';
import { purgeSweep } from '../platform/sweeps';
import { peopleRoutes } from './people-routes';
import { accountData } from './personal-data';
import { accountRoutes } from './routes';
import { codeHolders, tokens } from './tables';

export const accounts: Feature = {
  name: 'accounts',
  routes(routes) {
    accountRoutes(routes);
    peopleRoutes(routes);
  },
  sweeps: [
    purgeSweep('purge lapsed tokens', tokens.hash, tokens.expiresAt),
    purgeSweep('purge old codes', codeHolders.id, codeHolders.expiresAt),
  ],
  personalData: accountData,
};
