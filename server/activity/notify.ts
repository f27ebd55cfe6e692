import type { SubjectType } from '@vouch/contract/rules/activity';
import { sql } from 'drizzle-orm';
import { loadPeople } from '../accounts/people';
import type { Context } from '../platform/context';
import { preparedSql } from '../platform/database/queries';
import { newId } from '../platform/ids';
import { sendMessages } from '../platform/messages/outbox';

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

const insertItems = preparedSql<{ id: string; contact: string }>(sql`
  with notices as (
    select notice.*, (select contact from users where users.id = notice."userId") as contact
    from jsonb_to_recordset(${sql.placeholder('notices')}::text::jsonb)
      as notice (id uuid, "userId" uuid, "actorId" uuid, text text, "subjectType" text, "subjectId" uuid)
  ), inserted as (
    insert into activity_items (id, user_id, actor_id, text, subject_type, subject_id, created_at)
    select id, "userId", "actorId", text, "subjectType", "subjectId", ${sql.placeholder('now')} from notices where contact is not null
  )
  select id, contact from notices where contact is not null`);

/** Writes Activity items, which are also the push queue, in the transaction of their cause. Erased users get none. */
export async function notify(ctx: Context, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const items = notices.map((notice) => ({ ...notice, id: newId() }));
  const rows = await insertItems(ctx, { notices: JSON.stringify(items), now: ctx.now });
  const contacts = new Map(rows.map(({ id, contact }) => [id, contact]));

  const mailed = items.filter((item) => item.messageSubject);
  const person = await loadPeople(
    ctx,
    mailed.map((item) => item.actorId),
  );
  const messages = mailed.flatMap(({ id, text, actorId, messageSubject: subject, messagePath }) => {
    const to = contacts.get(id);
    const named = actorId ? withActorName(text, person(actorId).displayName) : text;
    const link = messagePath ? `\n${ctx.publicUrl()}${messagePath}` : '';
    return to && subject ? { to, subject, text: `${ctx.settings.OPERATOR_NAME}: ${named}${link}` } : [];
  });
  await sendMessages(ctx, messages);
}
