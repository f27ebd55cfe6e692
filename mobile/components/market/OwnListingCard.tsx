import type { Listing } from '@vouch/contract/api/listings';
import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useMenu } from '@/hooks/useMenu';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { ListingRow } from './ListingRow';

export function OwnListingCard({ listing }: { listing: Listing }): ReactElement {
  const { id, title, stock } = listing;
  const isPaused = listing.status === 'paused';
  const openMenu = useMenu();
  const change = useWrite('PATCH /listings/:id');
  const remove = useWrite('DELETE /listings/:id');
  const toggle = isPaused ? 'Resume' : 'Pause';

  async function askToDelete(): Promise<void> {
    const message = 'Its coupons go with it, and orders already made go on. Pause it instead to keep its reviews.';
    if (await confirm({ title: 'Delete this listing?', message, confirmLabel: 'Delete for good', isDestructive: true }))
      await remove.run({ params: { id } });
  }
  const showMenu = (): void =>
    openMenu(
      [
        { label: 'Add a coupon', icon: 'pricetag-outline', onPress: () => openScreen('Coupons', { listingId: id }) },
        { label: 'Delete listing', icon: 'trash-outline', isDestructive: true, onPress: askToDelete },
      ],
      title,
    );

  return (
    <Card>
      <ListingRow
        listing={listing}
        detail={stock === null ? 'No stock limit' : `${formatCount(stock)} left`}
        onPress={() => openScreen('Listing', { id })}
      />
      <View className="flex-row gap-2">
        <Button
          capsule
          className="flex-1"
          label="Edit"
          aria-label={`Edit ${title}`}
          onPress={() => openScreen('EditListing', { id })}
        />
        <Button
          capsule
          variant="grey"
          className="flex-1"
          label={toggle}
          aria-label={`${toggle} ${title}`}
          isBusy={change.isBusy}
          onPress={() => change.run({ params: { id }, body: { status: isPaused ? 'active' : 'paused' } })}
        />
        <IconButton icon="ellipsis-horizontal" label={`More about ${title}`} onPress={showMenu} />
      </View>
    </Card>
  );
}
