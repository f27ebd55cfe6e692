import type { Paths } from '@/app/navigation/area';

export type GroupParams = {
  Groups: undefined;
  Group: { id: string };
  NewGroup: undefined;
  GroupMembers: { id: string };
  GroupRequests: { id: string };
};

export const groupPaths: Paths<GroupParams> = {
  Groups: 'groups',
  Group: 'groups/:id',
  NewGroup: 'groups/new',
  GroupMembers: 'groups/:id/members',
  GroupRequests: 'groups/:id/requests',
};
