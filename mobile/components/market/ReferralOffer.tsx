import type { Listing } from '@vouch/contract/api/listings';
import { shareOf } from '@vouch/contract/rules/order-price';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { bestPriceCents } from './ListingFacts';
import { ListingPicker } from './ListingPicker';
import { ListingRow } from './ListingRow';

function OfferToBuy({ listing, referralId }: { listing: Listing; referralId: string }): ReactElement {
  const money = useMoney();
  const cashbackCoins = shareOf(bestPriceCents(listing), listing.cashbackPercent);
  return (
    <View className="gap-2">
      <ListingRow listing={listing} onPress={() => openScreen('Listing', { id: listing.id, referralId })} />
      {cashbackCoins > 0 && (
        <Text variant="small" color="coin-deep">
          Buy from here and get {money.withWorth(cashbackCoins)} back.
        </Text>
      )}
      <Button
        capsule
        variant="outline"
        icon="bag-outline"
        label="Buy"
        aria-label={`Buy ${listing.title}`}
        disabled={listing.stock === 0}
        onPress={() => openScreen('Checkout', { listingId: listing.id, referralId })}
      />
    </View>
  );
}

function OwnOffer({
  listing,
  referralId,
  canChange,
}: {
  listing?: Listing;
  referralId: string;
  canChange?: boolean;
}): ReactElement {
  const money = useMoney();
  const [isPicking, setIsPicking] = useState(false);
  const attach = useWrite('PUT /referrals/:id/listing');
  const commissionCoins = listing ? shareOf(bestPriceCents(listing), listing.commissionPercent) : 0;

  function choose(listingId: string | null): void {
    setIsPicking(false);
    void attach.run({ params: { id: referralId }, body: { listingId } });
  }

  return (
    <View className="gap-2">
      {listing && <ListingRow listing={listing} onPress={() => openScreen('Listing', { id: listing.id })} />}
      {commissionCoins > 0 && (
        <Text variant="small" color="coin-deep">
          You earn {money.withWorth(commissionCoins)} if the asker buys it from your referral.
        </Text>
      )}
      {canChange && (
        <Button
          capsule
          variant="outline"
          icon={listing ? 'close' : 'pricetag-outline'}
          label={listing ? 'Remove the listing' : 'Attach a listing'}
          isBusy={attach.isBusy}
          onPress={() => (listing ? choose(null) : setIsPicking(true))}
        />
      )}
      <Sheet title="Attach a listing" isOpen={isPicking} onClose={() => setIsPicking(false)}>
        <ListingPicker onPick={({ id }) => choose(id)} />
      </Sheet>
    </View>
  );
}

interface ReferralOfferProps {
  askId: string;
  referralId: string;
  role: 'owner' | 'referrer';
  /** For the referrer, while the referral is live and its Ask open. */
  canChange?: boolean;
}

/** The listing that a referral carries. All the referrals of one Ask share one read. */
export function ReferralOffer({ askId, referralId, role, canChange }: ReferralOfferProps): ReactElement | null {
  const offers = useRead('GET /asks/:id/offers', { params: { id: askId } });
  const listing = offers.data?.items.find((offer) => offer.referralId === referralId)?.listing;
  if (role === 'owner') return listing ? <OfferToBuy listing={listing} referralId={referralId} /> : null;
  return listing || canChange ? (
    <OwnOffer key={referralId} listing={listing} referralId={referralId} canChange={canChange} />
  ) : null;
}
