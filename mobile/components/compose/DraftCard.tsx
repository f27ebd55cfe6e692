import { countOf } from '@vouch/contract/rules/text';
import { daysAfter } from '@vouch/contract/rules/time';
import { FEED_NAMES } from '@vouch/contract/rules/topics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { explainHold } from '@/components/asks/ask-words';
import { Badge, IconDisc } from '@/components/Badge';
import { Button, MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';
import { useAction } from '@/hooks/useWrite';
import { serverNow } from '@/lib/clock';
import { formatDateTime } from '@/lib/dates';
import { findDraftProblem, rewardOf } from '@/lib/posts/draft-rules';
import { publishDraft, usePublishing } from '@/lib/posts/publish-draft';
import { confirm } from '@/stores/dialog';
import { changeDraft, deleteDraft, type Draft } from '@/stores/drafts';
import { toast } from '@/stores/toast';
import { DRAFT_KINDS } from './kinds';
import { ProgressBar } from './ProgressBar';

async function askToDelete(id: string): Promise<void> {
  if (await confirm({ title: 'Delete this draft?', confirmLabel: 'Delete draft', isDestructive: true }))
    await deleteDraft(id);
}

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { id, kind, feed, text, files, ask, isQueued, problem, savedAtMs } = draft;
  const { currency } = useConfig();
  const sent = usePublishing((publishing) => publishing[id]);
  const isSending = sent !== undefined;
  const rewardCoins = rewardOf(draft);
  // A failure is written on the draft, which shows it.
  const publishNow = useAction(() => publishDraft(id), { inline: true, onSuccess: () => toast('Published') });
  const Publish = rewardCoins > 0 ? MoneyButton : Button;
  const publish = (): unknown =>
    rewardCoins > 0 ? publishNow.run() : changeDraft(id, { isQueued: true, problem: undefined });
  const facts = [
    FEED_NAMES[feed],
    kind !== 'clip' && files.length > 0 && countOf(files.length, 'photo'),
    formatDateTime(savedAtMs),
  ];

  return (
    <Card testID="draft">
      <View className="-mr-2 flex-row items-center gap-2.5">
        <IconDisc icon={DRAFT_KINDS[kind].icon} />
        <View className="flex-1">
          <Text weight="bold">{DRAFT_KINDS[kind].label}</Text>
          <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        <IconButton
          icon="trash-outline"
          label="Delete this draft"
          size={20}
          disabled={isSending}
          onPress={() => askToDelete(id)}
        />
      </View>
      {text !== '' && <Text numberOfLines={4}>{text}</Text>}
      {rewardCoins > 0 && ask?.body?.openDays && (
        <Notice
          tone="coin"
          icon="lock-closed-outline"
          title="If you publish it"
          text={explainHold(rewardCoins, ask.values.isJob, daysAfter(serverNow(), ask.body.openDays), currency)}
        />
      )}
      {isSending && files.length > 0 && <ProgressBar fraction={sent} />}
      {!isSending && isQueued && <Badge tone="info" icon="time-outline" label="Publishes when you are back online" />}
      {!isSending && !!problem && <Notice role="alert" tone="danger" icon="alert-circle-outline" text={problem} />}
      <View className="flex-row gap-2">
        <Button
          capsule
          variant="grey"
          label="Edit"
          className="flex-1"
          disabled={isSending}
          onPress={() => openScreen('Compose', { draftId: id })}
        />
        {(isSending || !isQueued) && !findDraftProblem(draft, files.length) && (
          <Publish capsule label="Publish" className="flex-1" isBusy={isSending} onPress={publish} />
        )}
      </View>
    </Card>
  );
}
