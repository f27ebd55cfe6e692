import { type CallName, calls, type InputOf, type OutputOf } from '@vouch/contract/api';
import type { Call } from '@vouch/contract/api/call';
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import type { Readable } from 'node:stream';
import { type Caller, type Context, contextOf, type Services, type UserContext } from '../context';
import type { Check } from '../database/checks';
import { transact } from '../database/transact';
import { runWrites } from '../database/writes';
import { conflict, type Refusal } from '../refusal';
import { admitCaller, type Callers, keyIn } from './access';
import { asRefusal } from './errors';
import { actOnce, keysWrite } from './idempotency';
import { schemaOfCall } from './schema-of-call';
import { type SharedCommit, shareCommits } from './shared-commit';

export type Input<Name extends CallName> = InputOf<Name> & { request: FastifyRequest };

export interface WriteSteps<Name extends CallName, Prepared> {
  /** Runs before the transaction, for what is slow or must outlast a refusal: counting a wrong PIN, calling a hook. */
  prepare?(ctx: UserContext, input: Input<Name>): Promise<Prepared>;
  /** Runs in a transaction that also stores the idempotency key. Gives the id of what it made, if anything. */
  act(ctx: UserContext, input: Input<Name>, prepared: Prepared): Promise<string | void>;
  /** Runs after the commit, and again for each replay. */
  reply(ctx: UserContext, input: Input<Name>, resultId: string): Promise<OutputOf<Name>>;
}

type SharedWriteSteps<Name extends CallName, Plan> = SharedCommit<Plan> &
  Pick<WriteSteps<Name, never>, 'reply'> & {
    /** Checks one request, outside any transaction, and says what is to be done. */
    plan(ctx: UserContext, input: Input<Name>): Plan | Promise<Plan>;
  };

type OneTripSteps<Name extends CallName, Plan> = Extract<SharedCommit<Plan>, { outcomeOf: unknown }> &
  Pick<WriteSteps<Name, never>, 'reply'> & {
    /** These two run before the token is checked, so they read nothing and change nothing. */
    plan(ctx: UserContext, input: Input<Name>): Plan;
    checksOf(ctx: UserContext, plan: Plan): Check[];
  };

/** How a route learns who is calling. */
type Admission = 'open' | 'lookedUp' | 'recalled';

export interface Download {
  fileName: string;
  content: Readable;
}

/** The `reply` of a write that leaves nothing to show. */
export async function done(): Promise<{ done: true }> {
  return { done: true };
}

/** Binds actions to the contract's calls, which bring their own validation, access and documentation. */
export class Routes {
  constructor(
    /** For what is not a JSON call: public pages, media and callbacks. */
    readonly app: FastifyInstance,
    readonly services: Services,
    private readonly callers: Callers,
  ) {}

  /** For calls that need a plugin, whose hooks would otherwise run on every request. */
  apart(bind: (routes: Routes) => void): void {
    void this.app.register(async (scope) => bind(new Routes(scope, this.services, this.callers)));
  }

  /** A call that needs no token. It opens its own transaction if it writes. */
  open<Name extends CallName>(name: Name, handle: (ctx: Context, input: Input<Name>) => Promise<OutputOf<Name>>): void {
    this.add(name, 'open', (ctx, input) => handle(ctx, input));
  }

  read<Name extends CallName>(
    name: Name,
    handle: (ctx: UserContext, input: Input<Name>) => Promise<OutputOf<Name>>,
  ): void {
    this.add(name, 'lookedUp', (ctx, input) => handle(ctx, input));
  }

  download<Name extends CallName>(
    name: Name,
    handle: (ctx: UserContext, input: Input<Name>) => Promise<Download>,
  ): void {
    this.add(name, 'lookedUp', async (ctx, input, reply) => {
      const { fileName, content } = await handle(ctx, input);
      return reply
        .type(String(calls[name].reply))
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(content);
    });
  }

  write<Name extends CallName, Prepared = undefined>(name: Name, write: WriteSteps<Name, Prepared>): void {
    this.add(name, 'lookedUp', async (ctx, input) => {
      const resultId = await actOnce(ctx, input.request, async (key) => {
        const prepared = (await write.prepare?.(ctx, input)) as Prepared;
        return transact(ctx, async (inside) => {
          const madeId = (await write.act(inside, input, prepared)) ?? '';
          await runWrites(inside, [keysWrite([{ key, resultId: madeId }])]);
          return madeId;
        });
      });
      return write.reply(ctx, input, resultId);
    });
  }

  /** A write for a busy call: the requests that arrive together share one commit. */
  writeTogether<Name extends CallName, Plan>(name: Name, write: SharedWriteSteps<Name, Plan>): void {
    const commit = shareCommits(write);
    this.add(name, 'lookedUp', async (ctx, input) => {
      const resultId = await actOnce(ctx, input.request, async (key) => commit(ctx, await write.plan(ctx, input), key));
      return write.reply(ctx, input, resultId);
    });
  }

  /**
   * `writeTogether` in one statement, which checks the token too. So a caller whom this process has seen before costs no
   * lookup. Such a caller has no `contact`, and their `type` may be out of date.
   */
  writeInOneTrip<Name extends CallName, Plan>(name: Name, write: OneTripSteps<Name, Plan>): void {
    if (calls[name].access !== 'member') throw new Error(`${name} needs more of its caller than the check proves`);
    const commit = shareCommits<Plan>(write);
    this.add(name, 'recalled', async (ctx, input) => {
      const { request } = input;
      const admit = (): Promise<Caller> => this.admit(name, request);
      // `actOnce` answers this refusal with the key's result.
      const review = async (): Promise<Refusal | undefined> =>
        (await admit()).hasUsedKey ? conflict('idempotency_key_used', 'That request was already made.') : undefined;
      const callerCheck = this.callers.check(ctx.user, keyIn(request.headers), review);
      const resultId = await actOnce(
        ctx,
        request,
        (key) => {
          const plan = write.plan(ctx, input);
          return commit(ctx, plan, key, [callerCheck, ...write.checksOf(ctx, plan)]);
        },
        admit,
      );
      return write.reply(ctx, input, resultId);
    });
  }

  private admit(name: CallName, { headers }: FastifyRequest, isRecallEnough?: boolean): Promise<Caller> {
    return admitCaller(contextOf(this.services), this.callers, name, headers, isRecallEnough);
  }

  private add<Name extends CallName>(
    name: Name,
    admission: Admission,
    handle: (ctx: UserContext, input: Input<Name>, reply: FastifyReply) => Promise<unknown>,
  ): void {
    const call: Call = calls[name];
    if ((admission === 'open') !== (call.access === 'public'))
      throw new Error(`${name} is bound with the wrong kind of route for its access`);
    const [method, url] = name.split(' ') as [HTTPMethods, string];
    this.app.route({
      method,
      url,
      schema: schemaOfCall(url, call),
      config: { isCall: true },
      // Before the body is read, so that a stranger cannot make the server take one in.
      onRequest: async (request) => {
        if (admission === 'open') return;
        request.setDecorator('caller', await this.admit(name, request, admission === 'recalled'));
      },
      // Whatever else is wrong, a token that is no longer good is what its holder is told of.
      errorHandler:
        admission === 'recalled'
          ? async (error, request) => {
              if (request.getDecorator('caller') && asRefusal(error)) await this.admit(name, request);
              throw error;
            }
          : undefined,
      handler: (request, reply) => {
        const ctx: UserContext = { user: request.getDecorator('caller'), ...contextOf(this.services) };
        const { params, query, body } = request;
        return handle(ctx, { params, query, body, request } as Input<Name>, reply);
      },
    });
  }
}
