import type { Paths } from '@/app/navigation/area';

export type CollabParams = {
  Collabs: undefined;
  Collab: { id: string };
  NewCollab: undefined;
};

export const collabPaths: Paths<CollabParams> = {
  Collabs: 'collabs',
  Collab: 'collabs/:id',
  NewCollab: 'collabs/new',
};
