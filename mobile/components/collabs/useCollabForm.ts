import { parseCoins } from '@vouch/contract/rules/coins';
import { DEFAULT_COLLAB_DAYS, MAX_COLLAB_DAYS, type PayoutModel } from '@vouch/contract/rules/collabs';
import { MAX_POST_CHARACTERS } from '@vouch/contract/rules/posts';
import { parseDays } from '@vouch/contract/rules/time';
import type { Feed } from '@vouch/contract/rules/topics';
import { useState } from 'react';
import { replaceScreen } from '@/app/navigation/navigate';
import { type Form, useForm } from '@/hooks/useForm';
import { useWrite, type WriteState } from '@/hooks/useWrite';
import { requiredText, type Rule, unused } from '@/lib/field-rules';

interface Picks {
  model: PayoutModel;
  feed: Feed;
  topics: string[];
}

type Rules = {
  brief: Rule<string>;
  rate: Rule<number>;
  capCoins: Rule<number | undefined>;
  budgetCoins: Rule<number>;
  listingId: Rule<string | undefined>;
  openDays: Rule<number>;
};

interface CollabForm extends Picks {
  form: Form<Rules>;
  rules: Rules;
  publish: WriteState;
  pick: (changes: Partial<Picks>) => void;
  send: () => void;
}

function rulesFor(model: PayoutModel): Rules {
  return {
    brief: requiredText('Say what creators should post.', MAX_POST_CHARACTERS),
    rate: parseCoins,
    capCoins: model === 'fixed' ? unused : parseCoins,
    budgetCoins: parseCoins,
    listingId: model === 'conversion' ? requiredText('Choose the listing whose orders pay.') : unused,
    openDays: (typed) => parseDays(typed, MAX_COLLAB_DAYS),
  };
}

export function useCollabForm(): CollabForm {
  const [picks, setPicks] = useState<Picks>({ model: 'fixed', feed: 'pro', topics: [] });
  const publish = useWrite('POST /collabs', { inline: true, onSuccess: ({ id }) => replaceScreen('Collab', { id }) });
  const rules = rulesFor(picks.model);
  const form = useForm(rules, { initial: { openDays: String(DEFAULT_COLLAB_DAYS) }, write: publish });
  return {
    ...picks,
    form,
    rules,
    publish,
    pick(changes) {
      setPicks({ ...picks, ...changes });
      // Retry would send the earlier choice.
      if (publish.error) publish.reset();
    },
    send: form.submit((values) => publish.run({ body: { ...values, ...picks } })),
  };
}
