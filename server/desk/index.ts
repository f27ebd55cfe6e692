import type { Feature } from '../platform/feature';
import { batchRoutes } from './batches/routes';
import { queueRoutes } from './cashouts/routes';
import { deskRoutes } from './routes';
import { payoutFiles } from './tables';

export const desk: Feature = {
  name: 'desk',
  routes(routes) {
    deskRoutes(routes);
    queueRoutes(routes);
    batchRoutes(routes);
  },
  personalData: {
    erasedTables: [],
    keptTables: [{ table: payoutFiles, reason: 'Which cashouts went to the bank is a financial record.' }],
  },
};
