import { MIN_INTERESTS } from '@vouch/contract/rules/accounts';
import type { Feed } from '@vouch/contract/rules/topics';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { InterestsPicker } from '@/components/InterestsPicker';
import { Problem } from '@/components/Notice';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { useMe } from '@/stores/session';

const FIELDS = { social: 'interestsSocial', pro: 'interestsPro' } as const;

export function InterestsStep({ feed, onDone }: { feed: Feed; onDone: () => void }): ReactElement {
  const [topics, setTopics] = useState(useMe()[FIELDS[feed]]);
  const save = useSaveProfile(onDone);
  const send = (): unknown => save.run({ body: { [FIELDS[feed]]: topics } });
  return (
    <>
      <InterestsPicker feed={feed} value={topics} onChange={setTopics} />
      <Problem error={save.error} onRetry={send} />
      <Button label="Continue" isBusy={save.isBusy} disabled={topics.length < MIN_INTERESTS} onPress={send} />
    </>
  );
}
