import type { Paths } from '@/app/navigation/area';

export type CollabParams = {
  Collabs: undefined;
  Collab: { id: string };
  NewCollab: undefined;
  SubmitPost: { applicationId: string };
};

export const collabPaths: Paths<CollabParams> = {
  Collabs: 'collabs',
  Collab: 'collabs/:id',
  NewCollab: 'collabs/new',
  SubmitPost: 'applications/:applicationId/submit',
};
