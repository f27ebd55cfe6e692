import type { RequestOf } from '@vouch/contract/api';
import type { Listing } from '@vouch/contract/api/listings';
import type { ListingType } from '@vouch/contract/rules/market';
import { type ReactElement, useState } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { PriceField } from '@/components/AmountFields';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import type { Choice } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Section } from '@/components/Group';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Checkbox } from '@/components/Toggles';
import { useConfig } from '@/hooks/useConfig';
import { useForm } from '@/hooks/useForm';
import { useImageUpload } from '@/hooks/useImageUpload';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { toast } from '@/stores/toast';
import { asTyped, LISTING_RULES } from './listing-fields';
import { PicturesField } from './PicturesField';

type Body = RequestOf<'POST /listings'>['body'];
type Picks = Pick<Listing, 'type' | 'acceptsCoins' | 'imageUrls'>;

const TYPES: Choice<ListingType>[] = [
  { value: 'product', label: 'Product', icon: 'cube-outline' },
  { value: 'service', label: 'Service', icon: 'construct-outline' },
];
const NEW_PICKS: Picks = { type: 'product', acceptsCoins: true, imageUrls: [] };

function saveListing(body: Body, listing?: Listing): Promise<Listing> {
  return listing ? call('PATCH /listings/:id', { params: { id: listing.id }, body }) : call('POST /listings', { body });
}

export function ListingForm({ listing }: { listing?: Listing }): ReactElement {
  const takesCards = useConfig().offers.card;
  const upload = useImageUpload();
  const [picks, setPicks] = useState<Partial<Picks>>();
  const { type, acceptsCoins, imageUrls } = { ...(listing ?? NEW_PICKS), ...picks };
  const pick = (changes: Partial<Picks>): void => setPicks((before) => ({ ...before, ...changes }));

  const save = useAction((body: Body) => saveListing(body, listing), {
    inline: true,
    onSuccess: () => {
      toast(listing ? 'Your listing was saved.' : 'Your listing is on sale.');
      goBack();
    },
  });
  const form = useForm(LISTING_RULES, { initial: listing && asTyped(listing), write: save });
  // Orders change the stock meanwhile, so it is sent only if the seller changed it. Deciding here makes Retry agree.
  const send = form.submit(({ stock, ...values }) =>
    save.run({ ...values, ...(stock !== listing?.stock && { stock }), type, acceptsCoins, imageUrls }),
  );

  async function addPicture(): Promise<void> {
    const url = await upload.pick();
    if (url) setPicks((before) => ({ ...before, imageUrls: [...(before?.imageUrls ?? imageUrls), url] }));
  }

  return (
    <Screen
      white
      title={listing ? 'Edit listing' : 'New listing'}
      hasUnsaved={form.isUnsaved || (!!picks && !save.isBusy && !save.isDone)}
      footer={
        <>
          <Problem error={form.error} onRetry={save.retry} />
          <Button
            label={listing ? 'Save' : 'Put on sale'}
            isBusy={save.isBusy}
            disabled={upload.isBusy}
            onPress={send}
          />
        </>
      }
    >
      <Capsules label="Type" options={TYPES} value={type} onChange={(chosen) => pick({ type: chosen })} />
      <PicturesField
        type={type}
        urls={imageUrls}
        isUploading={upload.isBusy}
        onAdd={addPicture}
        onRemove={(url) => pick({ imageUrls: imageUrls.filter((other) => other !== url) })}
      />
      <Field label="Title" {...form.field('title')} />
      <PriceField label="Price" hint="You are paid in coins" {...form.field('priceCents')} />
      <Field multiline label="Description" {...form.field('description')} />
      <Field label="Stock" inputMode="numeric" hint="Leave it empty for no limit" {...form.field('stock')} />
      {takesCards && (
        <Checkbox
          label="Buyers can pay with coins"
          value={acceptsCoins}
          onChange={(value) => pick({ acceptsCoins: value })}
        />
      )}
      <Section
        title="Reward word of mouth"
        note="Optional. Both come out of your proceeds, and only when an asker buys from a referral on their Ask."
      >
        <Field label="Cashback to the asker (%)" inputMode="numeric" {...form.field('cashbackPercent')} />
        <Field label="Commission to the referrer (%)" inputMode="numeric" {...form.field('commissionPercent')} />
      </Section>
    </Screen>
  );
}
