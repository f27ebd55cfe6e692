import { randomUUID } from 'node:crypto';
import type { CallName } from '@vouch/contract/api';
import { type RequestParts, requestLineOf } from '@vouch/contract/rules/requests';

export const TEST_PIN = '246810';

export type TestRequest = RequestParts & { key?: string };

/** Talks to a server over real HTTP, as one person or as nobody. */
export class Client {
  id = '';
  contact = '';
  token?: string;

  constructor(readonly url: string) {}

  /** Gives the raw response, for files and pages. */
  fetch(path: string, init: RequestInit = {}) {
    return fetch(this.url + path, {
      ...init,
      headers: { ...(this.token && { authorization: `Bearer ${this.token}` }), ...init.headers },
    });
  }

  /** Gives the status and body, whatever they are. */
  async attempt(name: CallName, request: TestRequest = {}): Promise<{ status: number; body: any }> {
    const { method, path } = requestLineOf(name, request);
    const isJson = request.body !== undefined && !(request.body instanceof FormData);
    const response = await this.fetch(path, {
      method,
      body: isJson ? JSON.stringify(request.body) : (request.body as FormData),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(request.key && { 'idempotency-key': request.key }),
      },
    });
    return {
      status: response.status,
      body: await (response.headers.get('content-type')?.includes('json') ? response.json() : response.text()),
    };
  }

  /** Gives the body, and throws on a refusal. */
  async call(name: CallName, request: TestRequest = {}) {
    const { status, body } = await this.attempt(name, request);
    if (status !== 200) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Gives `{status, code, message, …}`, and throws unless the call is refused. */
  async refused(name: CallName, request: TestRequest = {}) {
    const { status, body } = await this.attempt(name, request);
    if (status < 400 || status >= 500) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return { status, ...body };
  }

  /** What the demo would have sent, newest first. */
  async messages(contact = this.contact): Promise<{ subject: string; text: string; code?: string }[]> {
    return (await this.call('GET /demo/outbox', { query: { contact } })).items;
  }

  async latestCode(contact = this.contact) {
    return (await this.messages(contact)).find((message) => message.code)!.code!;
  }

  async freshCode(purpose: string) {
    await this.call('POST /me/code', { body: { purpose } });
    return this.latestCode();
  }

  async signIn(contact = this.contact) {
    await this.call('POST /auth/otp/request', {
      body: contact.includes('@') ? { email: contact } : { phone: contact },
    });
    const { token, user } = await this.call('POST /auth/otp/verify', {
      body: { contact, code: await this.latestCode(contact) },
    });
    return Object.assign(this, { token, id: user.id, contact: user.contact });
  }
}

interface NewUser {
  contact?: string;
  displayName?: string;
  type?: 'member' | 'business';
  interestsSocial?: string[];
  interestsPro?: string[];
  coins?: number;
}

/** A demo server seen from outside, for server tests and browser tests alike. */
export class Demo {
  readonly visitor: Client;
  private adminClient?: Promise<Client>;

  constructor(readonly url: string) {
    this.visitor = new Client(url);
  }

  async signUp({ contact = `${randomUUID().slice(0, 13)}@example.com`, coins, ...profile }: NewUser = {}) {
    const user = await new Client(this.url).signIn(contact);
    await user.call('PATCH /me', {
      body: {
        displayName: 'Sam Tester',
        interestsSocial: ['Home & repairs', 'Food', 'Travel'],
        interestsPro: ['Hiring', 'Technology', 'Design'],
        acceptTerms: true,
        ...profile,
      },
    });
    if (coins) await user.call('POST /demo/coins', { body: { coins } });
    return user;
  }

  /** Signs in again if the clock has moved past the token's life. */
  async admin() {
    const admin = await (this.adminClient ??= this.signUp({ contact: 'admin@demo.test', displayName: 'Olive Admin' }));
    return (await admin.attempt('GET /me')).status === 401 ? admin.signIn() : admin;
  }

  /** Moves the clock and runs every job that falls due. */
  async advance(seconds: number) {
    return new Date((await this.visitor.call('POST /demo/clock', { body: { advanceSeconds: seconds } })).now);
  }

  async books() {
    return (await this.admin()).call('GET /admin/books');
  }
}

/** The request of a call whose path names one thing by its id. */
export function about({ id }: { id: string }, body?: object) {
  return { params: { id }, body };
}
