import { findContentProblem, MAX_POST_CHARACTERS } from '@vouch/contract/rules/posts';
import { anyText } from '@/lib/field-rules';
import type { DraftContent } from '@/stores/drafts';

export interface DraftProblem {
  field: 'text' | 'mediaUrls' | 'groupId' | 'ask';
  message: string;
}

/** What keeps a draft from being published, as far as the device can tell. */
export function findDraftProblem(
  { kind, text, groupId, ask }: DraftContent,
  fileCount: number,
): DraftProblem | undefined {
  const tooLong = anyText(MAX_POST_CHARACTERS)(text).problem;
  if (tooLong) return { field: 'text', message: tooLong };
  if (kind === 'ask') {
    if (text.trim() === '') return { field: 'text', message: 'Say what you need.' };
    return ask?.body ? undefined : { field: 'ask', message: 'Check the fields marked in red.' };
  }
  if (kind === 'group' && !groupId) return { field: 'groupId', message: 'Pick a group.' };
  if (kind === 'clip' && fileCount === 0) return { field: 'mediaUrls', message: 'Add a video.' };
  return findContentProblem(kind === 'clip' ? kind : 'post', text, fileCount);
}

/** The coins that publishing would hold. A draft that holds any is never sent without a tap. */
export function rewardOf({ ask }: DraftContent): number {
  return ask?.body?.rewardCoins ?? 0;
}
