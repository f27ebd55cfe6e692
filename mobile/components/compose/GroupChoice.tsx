import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { FieldMessage } from '@/components/Field';
import { Section } from '@/components/Group';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Bone, Skeleton } from '@/components/Skeleton';
import { isMember } from '@/components/groups/membership';
import { usePaged } from '@/hooks/usePaged';

interface GroupChoiceProps {
  value?: string;
  onChange: (groupId: string) => void;
  error?: string;
}

export function GroupChoice({ value, onChange, error }: GroupChoiceProps): ReactElement {
  const mine = usePaged('GET /groups', { query: { mine: 'true' } });
  const joined = mine.items.filter(isMember);
  const chosen = joined.find(({ id }) => id === value);
  const audience =
    chosen && (chosen.isPrivate ? 'Only its members will see this.' : 'Anyone can see this group’s posts.');
  return (
    <Section title="Group">
      <Loaded
        query={mine}
        skeleton={
          <Skeleton>
            <Bone className="h-11 w-2/3" />
          </Skeleton>
        }
      >
        {() =>
          joined.length === 0 ? (
            <Notice text="You are in no group yet. What you typed stays here while you find one.">
              <Button capsule variant="outline" label="Find a group" onPress={() => openScreen('Groups')} />
            </Notice>
          ) : (
            <ChipRow role="radiogroup" label="Group">
              {joined.map(({ id, name, isPrivate }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  icon={isPrivate ? 'lock-closed-outline' : 'people-outline'}
                  isChosen={id === value}
                  onPress={() => onChange(id)}
                />
              ))}
            </ChipRow>
          )
        }
      </Loaded>
      {mine.hasMore && <Button variant="plain" label="Show more groups" onPress={mine.loadMore} />}
      <FieldMessage error={error} hint={audience} />
    </Section>
  );
}
