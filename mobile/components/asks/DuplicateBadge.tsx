import type { Referral } from '@vouch/contract/api/referrals';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';

export function DuplicateBadge({ referral: { duplicate } }: { referral: Referral }): ReactElement | null {
  if (!duplicate) return null;
  return duplicate.isEarliest ? (
    <Badge tone="info" icon="ribbon-outline" label="Earliest referral of this person" />
  ) : (
    <Badge icon="copy-outline" label="Someone referred them earlier" />
  );
}
