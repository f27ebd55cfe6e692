import { MAX_POST_TOPICS } from '@vouch/contract/rules/posts';
import { type Feed, TOPICS } from '@vouch/contract/rules/topics';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { Section } from '@/components/Group';

interface TopicChoiceProps {
  feed: Feed;
  isForGroup?: boolean;
  value: string[];
  onChange: (topics: string[]) => void;
}

export function TopicChoice({ feed, isForGroup, value, onChange }: TopicChoiceProps): ReactElement {
  const reach = isForGroup
    ? '. They never take a private group’s post outside it'
    : ' to reach people beyond your followers';
  return (
    <Section title="Topics" note={`Pick up to ${MAX_POST_TOPICS}${reach}.`}>
      <ChipRow label="Topics">
        {TOPICS[feed].map((topic) => {
          const isChosen = value.includes(topic);
          return (
            <Chip
              key={topic}
              label={topic}
              isChosen={isChosen}
              disabled={!isChosen && value.length >= MAX_POST_TOPICS}
              onPress={() => onChange(isChosen ? value.filter((other) => other !== topic) : [...value, topic])}
            />
          );
        })}
      </ChipRow>
    </Section>
  );
}
