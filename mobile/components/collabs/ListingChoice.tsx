import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { FieldMessage } from '@/components/Field';
import { Section } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { RowSkeleton } from '@/components/Skeleton';
import type { FieldBinding } from '@/hooks/useForm';
import { usePaged } from '@/hooks/usePaged';

export function ListingChoice({ value, onChangeText, error }: FieldBinding): ReactElement {
  const listings = usePaged('GET /me/listings');
  const options = listings.items.flatMap(({ id, title, status }) =>
    status === 'active' ? { value: id, label: title } : [],
  );
  return (
    <Section title="The listing that creators promote">
      <Loaded query={listings} skeleton={<RowSkeleton count={1} />}>
        {() =>
          options.length > 0 ? (
            <ChoiceChips label="Listing" options={options} value={value} onChange={onChangeText} />
          ) : (
            <Button capsule variant="grey" icon="add" label="New listing" onPress={() => openScreen('EditListing')} />
          )
        }
      </Loaded>
      {listings.hasMore && <Button capsule variant="plain" label="More listings" onPress={listings.loadMore} />}
      <FieldMessage error={error} />
    </Section>
  );
}
