import type { IconName } from '@/components/Icon';
import type { DraftKind } from '@/stores/drafts';

export const DRAFT_KINDS: Record<DraftKind, { label: string; icon: IconName; prompt: string }> = {
  post: { label: 'Post', icon: 'create-outline', prompt: 'What would you like to share?' },
  clip: { label: 'Clip', icon: 'film-outline', prompt: 'Say something about your clip' },
  ask: { label: 'Ask', icon: 'megaphone-outline', prompt: 'Who or what do you need?' },
  group: { label: 'Group post', icon: 'people-outline', prompt: 'Write to the group' },
};
