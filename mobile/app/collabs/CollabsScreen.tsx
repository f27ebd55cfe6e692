import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { CollabCard } from '@/components/collabs/CollabCard';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';
import { useMe } from '@/stores/session';

const LISTS = [
  { value: 'own', label: 'Yours' },
  { value: 'matched', label: 'For you' },
  { value: 'open', label: 'All open' },
  { value: 'applied', label: 'Applied' },
] as const;
type List = (typeof LISTS)[number]['value'];

const EMPTY_WORDS: Record<List, { title: string; text: string }> = {
  own: { title: 'No collaborations yet', text: 'Pay creators for a post, for its views, or for the orders it brings.' },
  matched: { title: 'Nothing matches yet', text: 'Collaborations on the topics that interest you show here.' },
  open: { title: 'No open collaborations', text: 'When a business offers one, it shows here.' },
  applied: { title: 'No applications yet', text: 'Apply to a collaboration, and follow it here until it is paid.' },
};

export function CollabsScreen(): ReactElement {
  const isBusiness = useMe().type === 'business';
  const [list, setList] = useState<List>(isBusiness ? 'own' : 'matched');
  const collabs = usePaged('GET /collabs', { query: { list } });
  return (
    <Screen
      title="Collaborations"
      scroll={false}
      footer={isBusiness && <Button label="Create collaboration" onPress={() => openScreen('NewCollab')} />}
    >
      <PagedList
        list={collabs}
        header={
          <ChoiceChips scroll label="Show" options={LISTS.slice(isBusiness ? 0 : 1)} value={list} onChange={setList} />
        }
        renderItem={(collab) => <CollabCard collab={collab} />}
        empty={
          <EmptyState icon="sparkles-outline" {...EMPTY_WORDS[list]}>
            {(list === 'matched' || list === 'applied') && (
              <Button capsule label="See all open" onPress={() => setList('open')} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
