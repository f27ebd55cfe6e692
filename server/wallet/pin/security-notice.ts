import { notify } from '../../activity/notify';
import type { Context } from '../../platform/context';

/** Also goes to the sign-in contact, which someone who holds only a stolen token cannot silence. */
export async function sendSecurityNotice(ctx: Context, userId: string, subject: string, news: string): Promise<void> {
  const text = `${news} If this was not you, sign out everywhere and contact support.`;
  await notify(ctx, [{ userId, text, subjectType: 'security', subjectId: userId, messageSubject: subject }]);
}
