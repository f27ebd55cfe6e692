import { DELETED_USER_NAME } from '@vouch/contract/rules/accounts';
import type { SubjectType } from '@vouch/contract/rules/activity';
import { sql } from 'drizzle-orm';
import { loadAddressees } from '../accounts/people';
import type { Context } from '../platform/context';
import { defineWrite, runWrites, type Write } from '../platform/database/writes';
import { newId } from '../platform/ids';
import type { Message } from '../platform/messages/courier';
import { messagesWrite } from '../platform/messages/outbox';

export interface Notice {
  userId: string;
  /**
   * A sentence, with `{actor}` where the actor's name goes. It never quotes what another user typed, such as
   * a name, note, title or contact, because that copy would outlive their deletion.
   */
  text: string;
  actorId?: string;
  subjectType: SubjectType;
  subjectId: string;
  /** When given, the notice also goes to the sign-in contact, by email with this subject or by text. */
  messageSubject?: string;
  /** The message ends with a link to this path of the server. */
  messagePath?: string;
}

export function withActorName(text: string, actorName: string): string {
  return text.split('{actor}').join(actorName);
}

const insertItems = defineWrite<(Notice & { id: string })[]>(
  (notices, now) => sql`
    insert into activity_items (id, user_id, actor_id, text, subject_type, subject_id, created_at)
    select *, ${now} from jsonb_to_recordset(${notices})
      as notice (id uuid, "userId" uuid, "actorId" uuid, text text, "subjectType" text, "subjectId" uuid)
    where (select contact is not null from users where users.id = notice."userId") returning 1`,
);

/** A notice that goes to Activity alone. */
export type QuietNotice = Notice & { messageSubject?: never };

/** Activity items, which are also the push queue. Erased users get none. */
function activityWrite(notices: Notice[]): Write {
  return insertItems(notices.map((notice) => ({ id: newId(), ...notice })));
}

/** `noticeWrites` with nothing to read, since there is no message to address. */
export const quietNoticesWrite: (notices: QuietNotice[]) => Write = activityWrite;

async function messagesFor(ctx: Context, notices: Notice[]): Promise<Message[]> {
  const mailed = notices.filter(({ messageSubject }) => messageSubject);
  if (mailed.length === 0) return [];
  const addressees = await loadAddressees(
    ctx,
    mailed.flatMap(({ userId, actorId }) => [userId, actorId ?? userId]),
  );
  return mailed.flatMap(({ userId, text, actorId, messageSubject: subject, messagePath }) => {
    const to = addressees.get(userId)?.contact;
    const named = actorId ? withActorName(text, addressees.get(actorId)?.displayName ?? DELETED_USER_NAME) : text;
    const link = messagePath ? `\n${ctx.publicUrl()}${messagePath}` : '';
    return to && subject ? { to, subject, text: `${ctx.settings.OPERATOR_NAME}: ${named}${link}` } : [];
  });
}

/** The Activity items and messages that tell people of something, for the transaction of its cause. */
export async function noticeWrites(ctx: Context, notices: Notice[]): Promise<Write[]> {
  return [activityWrite(notices), messagesWrite(ctx, await messagesFor(ctx, notices))];
}

export async function notify(ctx: Context, notices: Notice[]): Promise<void> {
  await runWrites(ctx, await noticeWrites(ctx, notices));
}
