import type { Channel } from '@vouch/contract/rules/channels';
import { createTransport } from 'nodemailer';
import { callHook } from '../hooks';
import type { Settings } from '../settings';

export interface Message {
  /** A contact from `parseContact`. */
  to: string;
  /** For email only. It never holds a user's text. */
  subject: string;
  /** Plain text. */
  text: string;
  /** The one-time code inside the text, when there is one. */
  code?: string;
}

/** Throws when the message was not taken. `id` is the same on every attempt. */
export type Deliver = (message: Message, id: string) => Promise<void>;

/** A way to deliver for each channel that is set up. */
export type Courier = Partial<Record<Channel, Deliver>>;

const SMTP_TIMEOUT_MS = 15_000;

function emailDelivery(url: string, settings: Settings): Deliver {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const from = settings.MAIL_FROM ?? {
    name: settings.OPERATOR_NAME,
    address: `no-reply@${new URL(settings.PUBLIC_URL ?? 'http://localhost').hostname}`,
  };
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  };
}

function textDelivery(url: string, secret: string): Deliver {
  return async ({ to, text }, id) => {
    await callHook({ url, secret }, id, { type: 'text.send', to, text });
  };
}

export function createCourier(settings: Settings): Courier {
  const { SMTP_URL, TEXT_HOOK_URL, TEXT_HOOK_SECRET } = settings;
  return {
    email: SMTP_URL ? emailDelivery(SMTP_URL, settings) : undefined,
    phone: TEXT_HOOK_URL && TEXT_HOOK_SECRET ? textDelivery(TEXT_HOOK_URL, TEXT_HOOK_SECRET) : undefined,
  };
}
