import type { User } from '@vouch/contract/api/accounts';
import type { Profile } from '@vouch/contract/api/profile';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { EmptyState } from '@/components/EmptyState';
import { Reviews } from '@/components/market/Reviews';
import { PostList } from '@/components/posts/PostList';
import { usePaged } from '@/hooks/usePaged';
import { useMe } from '@/stores/session';
import { Identity } from './Identity';

const TABS = [
  { value: 'post', label: 'Posts' },
  { value: 'clip', label: 'Clips' },
  { value: 'reviews', label: 'Reviews' },
] as const;

interface ProfileContentProps {
  user: User;
  profile?: Profile;
  /** Goes between the bio and the tabs. */
  children: ReactNode;
}

function NothingPosted({ kind, isOwn }: { kind: 'post' | 'clip'; isOwn: boolean }): ReactElement {
  return (
    <EmptyState
      icon={kind === 'clip' ? 'videocam-outline' : 'chatbox-outline'}
      title={`No ${kind}s yet`}
      text={isOwn ? 'What you publish shows here.' : 'Follow them, and what they publish reaches your feeds.'}
    >
      {isOwn && <Button capsule label={`Make a ${kind}`} onPress={() => openScreen('Compose', { kind })} />}
    </EmptyState>
  );
}

/** A profile as one list, so that the page keeps its place when the tab changes. */
export function ProfileContent({ user, profile, children }: ProfileContentProps): ReactElement {
  const isOwn = useMe().id === user.id;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('post');
  const kind = tab === 'clip' ? tab : 'post';
  const posts = usePaged('GET /users/:id/posts', { params: { id: user.id }, query: { kind } });

  return (
    <PostList
      list={tab === 'reviews' ? { ...posts, items: [], hasMore: false } : posts}
      flushHeader
      header={
        <>
          <Identity user={user} profile={profile} />
          <View className="gap-2 px-3">
            {children}
            <View className="pt-2">
              <Capsules label="Show" options={TABS} value={tab} onChange={setTab} />
            </View>
          </View>
        </>
      }
      empty={
        tab === 'reviews' ? (
          <Reviews targetType={user.type === 'business' ? 'business' : 'user'} targetId={user.id} />
        ) : (
          <NothingPosted kind={kind} isOwn={isOwn} />
        )
      }
    />
  );
}
