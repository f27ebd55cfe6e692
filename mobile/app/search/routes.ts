import type { Paths } from '@/app/navigation/area';

export type SearchParams = {
  Search: undefined;
};

export const searchPaths: Paths<SearchParams> = {
  Search: 'search',
};
