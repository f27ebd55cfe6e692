import type { Ask } from '@vouch/contract/api/asks';
import { formatCurrencyUnits } from '@vouch/contract/rules/coins';
import { MAX_POST_CHARACTERS } from '@vouch/contract/rules/posts';
import type { ReactElement } from 'react';
import { goBack, type ScreenProps } from '@/app/navigation/navigate';
import { TermsFields } from '@/components/asks/TermsFields';
import { useAskForm } from '@/components/asks/useAskForm';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { NotLoaded } from '@/components/Loaded';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FormSkeleton } from '@/components/Skeleton';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';

const TITLE = 'Edit your Ask';

function EditAskForm({ ask }: { ask: Ask }): ReactElement {
  const save = useWrite('PATCH /asks/:id', { inline: true, onSuccess: goBack });
  const form = useForm(
    { text: requiredText('Say what you need.', MAX_POST_CHARACTERS) },
    { initial: { text: ask.text }, write: save },
  );
  const budget = ask.budget === null ? '' : formatCurrencyUnits(Math.round(ask.budget * 100));
  const terms = useAskForm(ask.feed, { ...ask, budget, rewardCoins: '0', openDays: '1' });

  const send = form.submit(({ text }) => {
    const typed = terms.read(text);
    if (!typed) return;
    const { category, area, isJob, budget = null } = typed;
    void save.run({ params: { id: ask.id }, body: { text, category, area, isJob, budget } });
  });

  return (
    <Screen
      white
      title={TITLE}
      hasUnsaved={(form.isUnsaved || terms.isUnsaved) && !save.isBusy && !save.isDone}
      footer={
        <>
          <Problem error={form.error} onRetry={save.retry} />
          <Button label="Save" isBusy={save.isBusy} onPress={send} />
        </>
      }
    >
      <Field multiline label="What you need" hint="These terms lock at the first referral." {...form.field('text')} />
      <TermsFields form={terms} />
    </Screen>
  );
}

export function EditAskScreen({ route: { params } }: ScreenProps<'EditAsk'>): ReactElement {
  const query = useRead('GET /asks/:id', { params });
  if (query.data) return <EditAskForm ask={query.data} />;
  return (
    <Screen title={TITLE}>
      <NotLoaded query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
