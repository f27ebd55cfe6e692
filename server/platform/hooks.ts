import { Webhook } from 'standardwebhooks';

/** An address of the operator's, and the secret that both ends sign with, as Standard Webhooks describes. */
export interface Hook {
  url: string;
  secret: string;
}

const HOOK_TIMEOUT_MS = 10_000;

/** `messageId` stays the same on a retry, so that the other end can drop repeats. Throws unless the reply is 2xx. */
export async function callHook(hook: Hook, messageId: string, payload: object): Promise<string> {
  const body = JSON.stringify(payload);
  // The other end compares this with its own clock, so it is real time even when the demo's clock has moved.
  const sentAt = new Date();
  const response = await fetch(hook.url, {
    method: 'POST',
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(HOOK_TIMEOUT_MS),
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(hook.secret).sign(messageId, sentAt, body),
    },
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The hook answered ${response.status}`);
  return reply;
}
