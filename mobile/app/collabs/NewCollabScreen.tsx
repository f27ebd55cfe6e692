import {
  MAX_COLLAB_DAYS,
  PAYOUT_MODEL_NAMES,
  PAYOUT_MODELS,
  PAYOUT_RULES,
  RATE_UNITS,
} from '@vouch/contract/rules/collabs';
import { daysAfter } from '@vouch/contract/rules/time';
import type { ReactElement } from 'react';
import { CoinsField } from '@/components/AmountFields';
import { DaysField } from '@/components/DaysField';
import { Shortfall } from '@/components/Shortfall';
import { MoneyButton } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { ChoiceChips } from '@/components/Chip';
import { ListingChoice } from '@/components/collabs/ListingChoice';
import { useCollabForm } from '@/components/collabs/useCollabForm';
import { TopicChoice } from '@/components/compose/TopicChoice';
import { Field } from '@/components/Field';
import { Section } from '@/components/Group';
import { Notice, Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { FEED_OPTIONS } from '@/components/posts/looks';
import { useMoney } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { serverNow } from '@/lib/clock';
import { formatDate } from '@/lib/dates';

const MODELS = PAYOUT_MODELS.map((value) => ({ value, label: PAYOUT_MODEL_NAMES[value] }));

export function NewCollabScreen(): ReactElement {
  const money = useMoney();
  const availableCoins = useRead('GET /wallet').data?.available;
  const { form, rules, publish, model, feed, topics, pick, send } = useCollabForm();
  const budgetCoins = rules.budgetCoins(form.values.budgetCoins).value ?? 0;
  const openDays = rules.openDays(form.values.openDays).value;
  return (
    <Screen
      white
      title="New collaboration"
      hasUnsaved={form.isUnsaved}
      footer={
        <>
          <Problem error={form.error} onRetry={publish.retry} />
          <MoneyButton label="Publish" isBusy={publish.isBusy} onPress={send} />
        </>
      }
    >
      <Field multiline label="Brief" hint="What creators should post" {...form.field('brief')} />
      <Section title="How creators are paid" note={PAYOUT_RULES[model]}>
        <ChoiceChips label="Payout model" options={MODELS} value={model} onChange={(value) => pick({ model: value })} />
      </Section>
      {model === 'conversion' && <ListingChoice {...form.field('listingId')} />}
      <CoinsField label={`Coins ${RATE_UNITS[model]}`} {...form.field('rate')} />
      {model !== 'fixed' && (
        <CoinsField label="Most for a creator" hint="Reserved when you accept one" {...form.field('capCoins')} />
      )}
      <CoinsField label="Budget in coins" {...form.field('budgetCoins')} />
      <Shortfall neededCoins={budgetCoins} availableCoins={availableCoins} />
      <DaysField label="Days open" maxDays={MAX_COLLAB_DAYS} {...form.field('openDays')} />
      {budgetCoins > 0 && openDays !== undefined && (
        <Notice
          tone="coin"
          icon="lock-closed-outline"
          text={`This holds ${money.withWorth(budgetCoins)} in escrow now. What creators do not earn comes back after ${formatDate(daysAfter(serverNow(), openDays))}.`}
        />
      )}
      <Section title="Feed">
        <Capsules
          label="Feed"
          options={FEED_OPTIONS}
          value={feed}
          onChange={(value) => pick({ feed: value, topics: [] })}
        />
      </Section>
      <TopicChoice feed={feed} value={topics} onChange={(value) => pick({ topics: value })} />
    </Screen>
  );
}
