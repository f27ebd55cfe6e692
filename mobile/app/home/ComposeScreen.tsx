import { type ReactElement, useEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { ComposeForm } from '@/components/compose/ComposeForm';
import { DRAFT_KINDS } from '@/components/compose/kinds';
import type { ComposerStart } from '@/components/compose/useComposer';
import { Screen } from '@/components/Screen';
import { findKeptFile } from '@/lib/media/kept-files';
import { randomKey } from '@/lib/random-key';
import { accountId, readDraft } from '@/stores/drafts';
import { useFeedChoice } from '@/stores/feed';
import type { HomeParams } from './routes';

function startAfresh({ groupId, kind = groupId ? 'group' : 'post' }: HomeParams['Compose'] = {}): ComposerStart {
  const { feed } = useFeedChoice.getState();
  // The kind may come from a link.
  const content = { kind: Object.hasOwn(DRAFT_KINDS, kind) ? kind : 'post', feed, text: '', topics: [], groupId };
  return { id: randomKey(), content, attachments: [] };
}

async function startFromDraft(id: string): Promise<ComposerStart> {
  const draft = await readDraft(id);
  if (!draft) return startAfresh();
  const attachments = [];
  for (const { name } of draft.files) {
    const uri = await findKeptFile(accountId(), name);
    if (uri) attachments.push({ name, uri });
  }
  return { id, content: draft, attachments };
}

export function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>): ReactElement {
  const draftId = params?.draftId;
  const [start, setStart] = useState(() => (draftId ? undefined : startAfresh(params)));
  useEffect(() => {
    if (draftId) void startFromDraft(draftId).then(setStart);
  }, [draftId]);
  return start ? <ComposeForm key={start.id} start={start} /> : <Screen white closes title="Compose" />;
}
