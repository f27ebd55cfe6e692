import type { Listing } from '@vouch/contract/api/listings';
import { formatCount } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useConfig } from '@/hooks/useConfig';
import { CouponTicket, ShareCouponButton } from './CouponTicket';
import { ListingBadges, ListingPrice } from './ListingFacts';
import { ListingPicture } from './ListingPicture';
import { AverageRating } from './Stars';

function Gallery({ listing: { imageUrls, type } }: { listing: Listing }): ReactElement {
  const [shown, setShown] = useState(0);
  return (
    <>
      <ListingPicture
        url={imageUrls[shown] ?? imageUrls[0]}
        type={type}
        className={imageUrls.length > 0 ? 'aspect-[5/4] w-full' : 'h-32 w-full'}
      />
      {imageUrls.length > 1 && (
        <View role="radiogroup" aria-label="Pictures" className="flex-row flex-wrap gap-1 px-2.5 pt-3">
          {imageUrls.map((url, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === shown}
              aria-label={`Picture ${index + 1}`}
              onPress={() => setShown(index)}
              className={`overflow-hidden rounded-control border-2 ${index === shown ? 'border-ink' : 'border-white'}`}
            >
              <ListingPicture url={url} type={type} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

export function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const { seller, coupon, stock, cashbackPercent, commissionPercent } = listing;
  const takesCards = useConfig().offers.card;
  const ways = [listing.acceptsCoins && 'Coins', takesCards && (listing.acceptsCoins ? 'card' : 'Card')]
    .filter(Boolean)
    .join(' or ');
  return (
    <View className="gap-2">
      <Card flush>
        <Gallery listing={listing} />
        <View className="gap-2 p-3">
          <Text role="heading" variant="title">
            {listing.title}
          </Text>
          <ListingPrice listing={listing} variant="title" />
          <AverageRating summary={listing} />
          <ListingBadges withoutCoupon listing={listing} />
          {!!listing.description && <Text selectable>{listing.description}</Text>}
          {coupon && (
            <CouponTicket coupon={coupon} detail="applied at checkout">
              <ShareCouponButton coupon={coupon} />
            </CouponTicket>
          )}
        </View>
      </Card>
      <Card>
        <PersonRow
          person={seller}
          onPress={() => openScreen('UserProfile', { id: seller.id })}
          right={
            <Button
              capsule
              variant="grey"
              label="Shop"
              aria-label={`${seller.displayName}’s shop`}
              onPress={() => openScreen('Shop', { sellerId: seller.id })}
            />
          }
        />
        <Fact label="Pay with" value={ways} />
        {!!stock && <Fact label="In stock" value={formatCount(stock)} />}
        {cashbackPercent > 0 && <Fact label="Asker’s cashback" value={`${cashbackPercent}%`} />}
        {commissionPercent > 0 && <Fact label="Referrer’s commission" value={`${commissionPercent}%`} />}
        {cashbackPercent + commissionPercent > 0 && (
          <Text variant="meta">The seller pays these when an asker buys from a referral on their Ask.</Text>
        )}
      </Card>
    </View>
  );
}
