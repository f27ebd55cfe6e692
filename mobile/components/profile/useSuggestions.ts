import type { KnownPerson } from '@vouch/contract/api/people';
import { useState } from 'react';
import { type Paged, usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

/** Each follow changes the suggestions. They are held until a pull, so that no row moves under a thumb. */
export function useSuggestions(): Paged<KnownPerson> {
  const fresh = usePaged('GET /people/suggested');
  const lastFollowed = useRead('GET /people').data?.items;
  const [held, setHeld] = useState<KnownPerson[]>();
  if (!held && fresh.data && !fresh.isFetching) setHeld(fresh.items);
  return {
    ...fresh,
    items: (held ?? fresh.items).map((person) => lastFollowed?.find(({ id }) => id === person.id) ?? person),
    refresh: () => fresh.refresh().then(() => setHeld(undefined)),
  };
}
