import type { Paths } from '@/app/navigation/area';

export type HomeParams = {
  Home: undefined;
  PostDetail: { id: string; show?: 'comments' };
  Compose: { kind?: 'post' | 'clip' | 'ask' | 'group'; groupId?: string; draftId?: string } | undefined;
  Drafts: undefined;
  RecordClip: undefined;
};

export const homePaths: Paths<HomeParams> = {
  Home: '',
  PostDetail: 'posts/:id',
  Compose: 'compose',
  Drafts: 'drafts',
  RecordClip: 'record',
};
