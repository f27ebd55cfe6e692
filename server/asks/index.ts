import type { Feature } from '../platform/feature';
import { escrowBacking } from './escrow';
import { inviteRoutes } from './invite-routes';
import { personalData } from './personal-data';
import { reportable } from './remove-ask';
import { askRoutes, referralRoutes } from './routes';
import { sweeps } from './sweeps';

export { quoteAsks } from './quote-asks';

export const asks: Feature = {
  name: 'asks',
  routes(routes) {
    askRoutes(routes);
    referralRoutes(routes);
    inviteRoutes(routes);
  },
  sweeps,
  backings: [escrowBacking],
  personalData,
  reportable,
};
