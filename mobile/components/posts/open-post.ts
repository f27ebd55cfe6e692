import type { PostKind } from '@vouch/contract/rules/posts';
import { openScreen } from '@/app/navigation/navigate';

const SCREENS = { post: 'PostDetail', clip: 'PostDetail', ask: 'AskDetail', collab: 'Collab' } as const;

/** An Ask and a collaboration open where one can act on them. */
export function openPost({ id, kind }: { id: string; kind: PostKind }): void {
  openScreen(SCREENS[kind], { id });
}
