import type { CollabApplication, Collaboration } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Text } from '@/components/Text';
import { describeApplication } from './collab-words';
import { PostExcerpt } from './PostExcerpt';
import { Progress } from './Progress';

export interface ApplicationProps {
  collab: Collaboration;
  application: CollabApplication;
}

export function ApplicationState({ collab, application }: ApplicationProps): ReactElement {
  const { post, postId } = application;
  return (
    <>
      <Progress status={application.status} />
      <Text variant="small">{describeApplication(collab, application)}</Text>
      {post && postId && <PostExcerpt post={post} onPress={() => openScreen('PostDetail', { id: postId })} />}
    </>
  );
}
