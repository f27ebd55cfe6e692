import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect } from 'vitest';
import { Client } from './client';

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startMailServer() {
  const mails: { to: string; raw: string }[] = [];
  const state = { isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, done) => done(state.isDown ? new Error(`No room for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, raw: (await text(stream)).replaceAll('=\r\n', '') });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Waits for the next code to a contact, and takes it out of the mailbox. */
  async function takeCode(contact: string) {
    const find = () => mails.findIndex(({ to, raw }) => to === contact && /\d{6} is your/.test(raw));
    await expect.poll(find, { timeout: 30_000 }).not.toBe(-1);
    return /(\d{6}) is your/.exec(mails.splice(find(), 1)[0].raw)![1];
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    state,
    takeCode,
    /** A client of a live server that reads its codes from this mailbox. */
    clientOf: (url: string) =>
      Object.assign(
        new (class extends Client {
          latestCode = (contact = this.contact) => takeCode(contact);
        })(url),
      ),
    stop: () => new Promise((resolve) => server.close(() => resolve(undefined))),
  };
}
