import { MAX_REVIEW_CHARACTERS, type ReviewTarget } from '@vouch/contract/rules/market';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field, FieldMessage } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { anyText, requiredText } from '@/lib/field-rules';
import { RatingPicker } from './Stars';

export interface Reviewed {
  targetType: ReviewTarget;
  targetId: string;
}

const RULES = { rating: requiredText('Choose a number of stars.'), text: anyText(MAX_REVIEW_CHARACTERS) };

export function ReviewSheet({ target, onClose }: { target: Reviewed; onClose: () => void }): ReactElement {
  const write = useWrite('POST /reviews', { inline: true, onSuccess: onClose });
  const form = useForm(RULES, { write });
  const rating = form.field('rating');
  const send = form.submit((values) =>
    write.run({ body: { ...target, text: values.text, rating: Number(values.rating) } }),
  );
  return (
    <Sheet isOpen title="Write a review" hasUnsaved={form.isUnsaved} onClose={onClose}>
      <RatingPicker rating={Number(rating.value)} onChange={(stars) => rating.onChangeText(String(stars))} />
      <FieldMessage error={rating.error} />
      <Field
        multiline
        label="Your review"
        hint="Everyone can read it. People who follow you see it first."
        {...form.field('text')}
      />
      <Problem error={form.error} onRetry={write.retry} />
      <Button label="Post review" isBusy={write.isBusy} onPress={send} />
    </Sheet>
  );
}
