import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AskFields } from '@/components/asks/AskFields';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { type Choice, ChoiceChips } from '@/components/Chip';
import { FieldMessage } from '@/components/Field';
import { Section } from '@/components/Group';
import { FEED_OPTIONS } from '@/components/posts/looks';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/tokens';
import type { DraftProblem } from '@/lib/posts/draft-rules';
import type { DraftKind } from '@/stores/drafts';
import { useMe } from '@/stores/session';
import { Attachments } from './Attachments';
import { ComposeBar } from './ComposeBar';
import { GroupChoice } from './GroupChoice';
import { DRAFT_KINDS } from './kinds';
import { TopicChoice } from './TopicChoice';
import { type ComposerStart, useComposer } from './useComposer';
import { VideoSlot } from './VideoSlot';

const KIND_OPTIONS = Object.entries(DRAFT_KINDS).map(([value, { label }]) => ({ value, label })) as Choice<DraftKind>[];

export function ComposeForm({ start }: { start: ComposerStart }): ReactElement {
  const me = useMe();
  const composer = useComposer(start);
  const { typed, change, attachments, problem, write } = composer;
  const isClip = typed.kind === 'clip';
  const errorOf = (field: DraftProblem['field']): string | undefined =>
    problem?.field === field ? problem.message : undefined;
  const isBlank = !composer.isUnsaved && typed.text === '' && attachments.length === 0;

  return (
    <Screen
      white
      closes
      title="Compose"
      hasUnsaved={composer.isUnsaved}
      action={
        <Button
          capsule
          variant="plain"
          label="Save"
          aria-label="Save draft"
          disabled={isBlank || write.isBusy}
          onPress={() => composer.submit('save')}
        />
      }
      footer={<ComposeBar composer={composer} />}
    >
      <View className="gap-4" style={{ pointerEvents: write.isBusy ? 'none' : 'auto' }}>
        <ChoiceChips
          scroll
          label="Type"
          options={KIND_OPTIONS}
          value={typed.kind}
          onChange={(kind) => change({ kind })}
        />
        <View className="gap-1">
          <View className="flex-row gap-2.5">
            <Avatar person={me} />
            <TextInput
              multiline
              scrollEnabled={false}
              aria-label="Text"
              aria-invalid={!!errorOf('text')}
              placeholder={DRAFT_KINDS[typed.kind].prompt}
              placeholderTextColor={colors.muted}
              textAlignVertical="top"
              readOnly={write.isBusy}
              value={typed.text}
              onChangeText={(text) => change({ text })}
              className="min-h-24 min-w-0 flex-1 pt-2 font-regular text-[17px] leading-6 web:outline-none web:[field-sizing:content]"
              style={{ color: colors.heading }}
            />
          </View>
          <FieldMessage error={errorOf('text')} />
        </View>
        <Attachments
          files={attachments}
          isClip={isClip}
          onChange={(files) => change(isClip ? { videos: files } : { photos: files })}
        />
        {isClip && attachments.length === 0 && <VideoSlot error={errorOf('mediaUrls')} onPicked={composer.attach} />}
        {typed.kind === 'group' && (
          <GroupChoice value={typed.groupId} onChange={(groupId) => change({ groupId })} error={errorOf('groupId')} />
        )}
        <Section title="Feed">
          <Capsules label="Feed" options={FEED_OPTIONS} value={typed.feed} onChange={(feed) => change({ feed })} />
        </Section>
        {typed.kind === 'ask' ? (
          <AskFields form={composer.ask} />
        ) : (
          <TopicChoice
            isForGroup={typed.kind === 'group'}
            feed={typed.feed}
            value={typed.topics}
            onChange={(topics) => change({ topics })}
          />
        )}
      </View>
    </Screen>
  );
}
