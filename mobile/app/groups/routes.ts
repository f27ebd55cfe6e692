import type { Paths } from '@/app/navigation/area';

export type GroupParams = {
  Groups: undefined;
  Group: { id: string };
  NewGroup: undefined;
  GroupRequests: { id: string };
};

export const groupPaths: Paths<GroupParams> = {
  Groups: 'groups',
  Group: 'groups/:id',
  NewGroup: 'groups/new',
  GroupRequests: 'groups/:id/requests',
};
