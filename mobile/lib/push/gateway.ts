import type { ActivityItem } from '@vouch/contract/api/activity';

export type PushMessage = Pick<ActivityItem, 'text' | 'subjectType' | 'subjectId'>;

/** All that the app knows of push. A vendor's gateway takes the local one's place in `PushListener`. */
export interface PushGateway {
  /** Gives this device's registration token, for the server to store. */
  register(): Promise<string>;
  /** Returns the way to unsubscribe. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
