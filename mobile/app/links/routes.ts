import type { Paths } from '@/app/navigation/area';

export type LinkParams = {
  SharedLink: { id: string };
};

export const linkPaths: Paths<LinkParams> = {
  SharedLink: 's/:id',
};
