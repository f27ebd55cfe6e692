import type { Feature } from '../platform/feature';
import { purgeSweep } from '../platform/sweeps';
import { personalData } from './personal-data';
import { reportableUsers } from './reportable-users';
import { moderationRoutes } from './routes';
import { reports } from './tables';
import { targetsOf } from './targets';

export function moderation(features: Feature[]): Feature {
  const targets = targetsOf([{ name: 'users', reportable: { user: reportableUsers } }, ...features]);
  return {
    name: 'moderation',
    routes: (routes) => moderationRoutes(routes, targets),
    sweeps: [purgeSweep('purge old reports', reports.id, reports.expiresAt)],
    personalData,
  };
}
