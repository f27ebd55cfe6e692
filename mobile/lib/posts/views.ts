import type { Post } from '@vouch/contract/api/posts';
import { MAX_VIEWS_PER_CALL } from '@vouch/contract/rules/posts';
import { call } from '@/lib/api/client';
import { openAccount } from '@/lib/storage/account';
import { useSession } from '@/stores/session';

const GATHER_MS = 2000;

const seen = new Set<string>();
let unsent: string[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function sendViews(): void {
  const postIds = unsent;
  clearTimeout(timer);
  timer = undefined;
  unsent = [];
  // A view that was lost counts the next time that the post is seen.
  call('POST /views', { body: { postIds } }, { key: null }).catch(() => postIds.forEach((id) => seen.delete(id)));
}

/** Says that a post was on screen. Views go to the server in batches. */
export function noteView({ id, authorId }: Pick<Post, 'id' | 'authorId'>): void {
  const { me } = useSession.getState();
  if (me?.status !== 'active' || !authorId || authorId === me.id || seen.has(id)) return;
  seen.add(id);
  unsent.push(id);
  if (unsent.length === MAX_VIEWS_PER_CALL) sendViews();
  else timer ??= setTimeout(sendViews, GATHER_MS);
}

openAccount.subscribe(() => {
  clearTimeout(timer);
  timer = undefined;
  unsent = [];
  seen.clear();
});
