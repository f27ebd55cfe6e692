import { MIN_INTERESTS } from '@vouch/contract/rules/accounts';
import { type Feed, FEED_NAMES, TOPICS } from '@vouch/contract/rules/topics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from './Badge';
import { Chip, ChipRow } from './Chip';
import { Text } from './Text';

interface InterestsPickerProps {
  feed: Feed;
  value: string[];
  onChange: (topics: string[]) => void;
}

/** One feed's topics as chips, with a count towards the minimum. */
export function InterestsPicker({ feed, value, onChange }: InterestsPickerProps): ReactElement {
  const toggle = (topic: string): void =>
    onChange(value.includes(topic) ? value.filter((chosen) => chosen !== topic) : [...value, topic]);
  return (
    <View className="gap-2">
      <View aria-live="polite" className="flex-row items-center gap-2">
        <Text color="muted" className="flex-1">
          Pick at least {MIN_INTERESTS} interests.
        </Text>
        {value.length < MIN_INTERESTS ? (
          <Badge label={`${value.length} of ${MIN_INTERESTS}`} />
        ) : (
          <Badge tone="mint" icon="checkmark" label={`${value.length} picked`} />
        )}
      </View>
      <ChipRow label={`${FEED_NAMES[feed]} interests`}>
        {TOPICS[feed].map((topic) => (
          <Chip key={topic} label={topic} isChosen={value.includes(topic)} onPress={() => toggle(topic)} />
        ))}
      </ChipRow>
    </View>
  );
}
