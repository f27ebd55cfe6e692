import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CouponSheet } from '@/components/market/CouponSheet';
import { OwnCouponRow } from '@/components/market/OwnCouponRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';

export function CouponsScreen({ route }: ScreenProps<'Coupons'>): ReactElement {
  const coupons = usePaged('GET /coupons');
  const [draft, setDraft] = useState(route.params?.listingId ? route.params : undefined);
  return (
    <Screen
      title="Coupons"
      scroll={false}
      footer={<Button icon="add" label="New coupon" onPress={() => setDraft({})} />}
    >
      <PagedList
        list={coupons}
        renderItem={(coupon) => <OwnCouponRow coupon={coupon} />}
        skeleton={<RowSkeleton count={3} />}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No coupons yet"
            text="A coupon made here covers all your listings. For one listing, choose Add a coupon in its menu."
          />
        }
      />
      {draft && <CouponSheet listingId={draft.listingId} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
