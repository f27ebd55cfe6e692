import { MIN_INTERESTS } from '@vouch/contract/rules/accounts';
import { FEED_NAMES, FEEDS } from '@vouch/contract/rules/topics';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { goBack } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { InterestsPicker } from '@/components/InterestsPicker';
import { Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSaveProfile } from '@/hooks/useSaveProfile';
import { useMe } from '@/stores/session';

export function InterestsScreen(): ReactElement {
  const me = useMe();
  const saved = { social: me.interestsSocial, pro: me.interestsPro };
  const [topics, setTopics] = useState(saved);
  const save = useSaveProfile(goBack);
  const send = (): unknown => save.run({ body: { interestsSocial: topics.social, interestsPro: topics.pro } });

  return (
    <Screen
      white
      title="Interests"
      hasUnsaved={!save.isBusy && !save.isDone && JSON.stringify(topics) !== JSON.stringify(saved)}
      footer={
        <>
          <Problem error={save.error} onRetry={send} />
          <Button
            label="Save"
            isBusy={save.isBusy}
            disabled={FEEDS.some((feed) => topics[feed].length < MIN_INTERESTS)}
            onPress={send}
          />
        </>
      }
    >
      {FEEDS.map((feed) => (
        <View key={feed} className="gap-1">
          <Text role="heading" variant="heading" weight="bold">
            {FEED_NAMES[feed]} feed
          </Text>
          <InterestsPicker
            feed={feed}
            value={topics[feed]}
            onChange={(picked) => setTopics({ ...topics, [feed]: picked })}
          />
        </View>
      ))}
    </Screen>
  );
}
