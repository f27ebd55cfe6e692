import type { Feature } from '../platform/feature';
import { done } from '../platform/http/routes';
import { countUnread, listActivity, markRead, type QuoteSubjects } from './inbox';
import { activityData } from './personal-data';
import { registerPushToken, takePushMessages } from './push';

export function activity(quoteSubjects: QuoteSubjects): Feature {
  return {
    name: 'activity',
    routes(routes) {
      routes.read('GET /me/activity', (ctx, { query }) => listActivity(ctx, quoteSubjects, query.cursor));
      routes.read('GET /me/activity/unread', countUnread);
      routes.write('POST /me/activity/read', {
        act: (ctx, { body }) => markRead(ctx, body.upToId),
        reply: countUnread,
      });
      routes.write('PUT /me/push-token', { act: (ctx, { body }) => registerPushToken(ctx, body.token), reply: done });
      routes.read('GET /me/push-messages', (ctx, { query }) => takePushMessages(ctx, query.cursor));
    },
    personalData: activityData,
  };
}
