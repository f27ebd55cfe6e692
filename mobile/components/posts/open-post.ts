import type { PostKind } from '@vouch/contract/rules/posts';
import { openScreen } from '@/app/navigation/navigate';
import { useConnection } from '@/stores/connection';

const SCREENS = { post: 'PostDetail', clip: 'PostDetail', ask: 'AskDetail', collab: 'Collab' } as const;

/** An Ask and a collaboration open where one can act on them. Offline, only a post's own screen has anything to show. */
export function openPost({ id, kind }: { id: string; kind: PostKind }): void {
  openScreen(useConnection.getState().isOnline ? SCREENS[kind] : 'PostDetail', { id });
}
