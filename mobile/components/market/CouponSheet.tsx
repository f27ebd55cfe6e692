import { DEFAULT_COUPON_DAYS, MAX_COUPON_DAYS, parseCouponCode, parsePercent } from '@vouch/contract/rules/market';
import type { ReactElement } from 'react';
import { parseDays } from '@vouch/contract/rules/time';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import type { Rule } from '@/lib/field-rules';

const percentOff: Rule<number> = (typed) => parsePercent(typed, 1, 100);
const days: Rule<number> = (typed) => parseDays(typed, MAX_COUPON_DAYS);
const RULES = { code: parseCouponCode, percentOff, days };

/** Without a listing, the coupon covers all of the seller's. */
export function CouponSheet({ listingId, onClose }: { listingId?: string; onClose: () => void }): ReactElement {
  const write = useWrite('POST /coupons', { inline: true, onSuccess: onClose });
  const form = useForm(RULES, { initial: { days: String(DEFAULT_COUPON_DAYS) }, write });
  const send = form.submit((values) => write.run({ body: { ...values, listingId } }));
  return (
    <Sheet isOpen title="New coupon" hasUnsaved={form.isUnsaved} onClose={onClose}>
      <Text variant="small">
        Every buyer sees it on {listingId ? 'this listing' : 'all of your listings'}. The discount comes out of your
        proceeds.
      </Text>
      <Field label="Code" autoCapitalize="characters" autoCorrect={false} {...form.field('code')} />
      <Field label="Percent off" inputMode="numeric" {...form.field('percentOff')} />
      <Field label="Days that it lasts" inputMode="numeric" {...form.field('days')} />
      <Problem error={form.error} onRetry={write.retry} />
      <Button label="Create coupon" isBusy={write.isBusy} onPress={send} />
    </Sheet>
  );
}
