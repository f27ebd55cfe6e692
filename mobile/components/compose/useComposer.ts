import { useNavigation } from '@react-navigation/native';
import { MAX_POST_IMAGES } from '@vouch/contract/rules/posts';
import { findTopic } from '@vouch/contract/rules/topics';
import { useEffect, useState } from 'react';
import { replaceScreen } from '@/app/navigation/navigate';
import { type AskForm, useAskForm } from '@/components/asks/useAskForm';
import { useAction, type Write } from '@/hooks/useWrite';
import type { ApiError } from '@/lib/api/errors';
import { haptics } from '@/lib/haptics';
import { type DraftProblem, findDraftProblem, rewardOf } from '@/lib/posts/draft-rules';
import { publishDraft } from '@/lib/posts/publish-draft';
import { refreshReads } from '@/lib/query/cache';
import { randomKey } from '@/lib/random-key';
import { useConnection } from '@/stores/connection';
import { type Attachment, type DraftContent, saveDraft } from '@/stores/drafts';
import { useFeedChoice } from '@/stores/feed';
import { toast } from '@/stores/toast';
import { useHoldFromSync } from './DraftSync';

export interface ComposerStart {
  id: string;
  content: DraftContent;
  attachments: Attachment[];
}

/** Everything typed and picked, also what the chosen kind does not use, so that changing the kind loses nothing. */
interface Typed extends Omit<DraftContent, 'ask'> {
  photos: Attachment[];
  videos: Attachment[];
}

type Intent = 'save' | 'publish';

export interface Composer {
  id: string;
  typed: Typed;
  change: (changes: Partial<Typed>) => void;
  attachments: Attachment[];
  attach: (uris: string[]) => void;
  ask: AskForm;
  problem?: DraftProblem;
  isUnsaved: boolean;
  submit: (intent: Intent) => void;
  write: Write<Submission, string | undefined>;
}

interface Submission {
  intent: Intent;
  content: DraftContent;
  attachments: Attachment[];
}

function toAttachment(uri: string): Attachment {
  // iOS plays a local video only if its name has the right ending.
  return { name: randomKey() + (/\.\w{2,4}$/.exec(uri)?.[0] ?? ''), uri };
}

/** Gives the post's id, or undefined if it stays a draft for now. */
async function saveAndPublish(
  id: string,
  { intent, content, attachments }: Submission,
  onSaved: () => void,
): Promise<string | undefined> {
  const isQueued = intent === 'publish' && rewardOf(content) === 0;
  await saveDraft(id, content, attachments, isQueued);
  onSaved();
  if (intent === 'save' || (isQueued && !useConnection.getState().isOnline)) return undefined;
  return publishDraft(id).catch((error: ApiError) => {
    if (error.isRefusal || !isQueued) throw error;
    return undefined;
  });
}

export function useComposer({ id, content: { ask: savedAsk, ...start }, attachments: saved }: ComposerStart): Composer {
  const navigation = useNavigation();
  const wasClip = start.kind === 'clip';
  const [typed, setTyped] = useState<Typed>({ ...start, photos: wasClip ? [] : saved, videos: wasClip ? saved : [] });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const ask = useAskForm(typed.feed, savedAsk?.values);
  const { kind, feed, text, photos, videos } = typed;
  const snapshot = JSON.stringify([text, photos, videos, ask.values]);
  const [savedSnapshot, setSavedSnapshot] = useState(snapshot);
  const [outcome, setOutcome] = useState<{ askId?: string }>();
  useHoldFromSync(id);

  // Leaving waits for a render, by which the screen has stopped guarding what was typed.
  useEffect(() => {
    if (!outcome || !navigation.isFocused()) return;
    if (outcome.askId) replaceScreen('AskDetail', { id: outcome.askId });
    else navigation.goBack();
  }, [outcome, navigation]);

  const attachments = { post: photos, group: photos, clip: videos, ask: [] }[kind];
  const topics = typed.topics.filter((topic) => findTopic(feed, topic));
  const plain: DraftContent = { kind, feed, text, topics, groupId: kind === 'group' ? typed.groupId : undefined };
  const problem = findDraftProblem(plain, attachments.length);

  const write = useAction(
    (submission: Submission) => saveAndPublish(id, submission, () => setSavedSnapshot(snapshot)),
    {
      inline: true,
      refresh: false,
      // The balance may be why it was refused.
      onError: () => void refreshReads(),
      onSuccess(postId, { intent, content }) {
        if (postId) {
          haptics.success();
          useFeedChoice.getState().setFeed(content.feed);
          void refreshReads();
        }
        toast(
          postId
            ? 'Published'
            : intent === 'save'
              ? 'Saved to your drafts'
              : 'Saved as a draft. It will be published when you are back online.',
        );
        setOutcome({ askId: content.kind === 'ask' ? postId : undefined });
      },
    },
  );

  function change(changes: Partial<Typed>): void {
    setTyped((before) => ({ ...before, ...changes }));
    if (write.error) write.reset();
  }

  function attach(uris: string[]): void {
    const added = uris.map(toAttachment);
    if (added.length > 0)
      change(kind === 'clip' ? { videos: added } : { photos: [...photos, ...added].slice(0, MAX_POST_IMAGES) });
  }

  function submit(intent: Intent): void {
    const content = kind === 'ask' ? { ...plain, ask: { values: ask.values, body: ask.read(text) } } : plain;
    const blocker = intent === 'publish' && findDraftProblem(content, attachments.length);
    setWasSubmitted(intent === 'publish');
    if (blocker) toast(blocker.message);
    else void write.run({ intent, content, attachments });
  }

  return {
    id,
    typed: { ...typed, topics },
    change,
    attachments,
    attach,
    ask,
    problem: wasSubmitted ? problem : undefined,
    isUnsaved: !write.isBusy && !outcome && snapshot !== savedSnapshot,
    submit,
    write,
  };
}
